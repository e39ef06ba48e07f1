export { MoneyRequestScreen as default } from '@/features/transfer/screens/money-request-screen';
