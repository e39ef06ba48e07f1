export { WithdrawScreen as default } from '@/features/withdrawals/screens/withdraw-screen';
