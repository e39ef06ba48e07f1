export { NewMoneyRequestScreen as default } from '@/features/transfer/screens/new-money-request-screen';
