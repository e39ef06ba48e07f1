export { EditSubAccountScreen as default } from '@/features/sub-accounts/screens/edit-sub-account-screen';
