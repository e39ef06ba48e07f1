export { NewSubAccountScreen as default } from '@/features/sub-accounts/screens/new-sub-account-screen';
