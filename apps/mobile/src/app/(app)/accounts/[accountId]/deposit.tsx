export { DepositScreen as default } from '@/features/sub-accounts/screens/movement-screen';
