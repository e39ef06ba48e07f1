export { RequestHistoryScreen as default } from '@/features/support/screens/request-history-screen';
