export { WithdrawalHistoryScreen as default } from '@/features/withdrawals/screens/withdrawal-history-screen';
