export { CashPointMapScreen as default } from '@/features/withdrawals/screens/cash-point-map-screen';
