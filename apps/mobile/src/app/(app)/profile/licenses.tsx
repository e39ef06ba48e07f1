export { LicensesScreen as default } from '@/features/profile/screens/licenses-screen';
