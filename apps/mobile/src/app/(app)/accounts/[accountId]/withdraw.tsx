export { WithdrawScreen as default } from '@/features/sub-accounts/screens/movement-screen';
