export { RefundScreen as default } from '@/features/receive/screens/refund-screen';
