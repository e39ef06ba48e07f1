export { MoneyRequestListScreen as default } from '@/features/transfer/screens/money-request-list-screen';
