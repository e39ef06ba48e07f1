export { SubAccountScreen as default } from '@/features/sub-accounts/screens/sub-account-screen';
