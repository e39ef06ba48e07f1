export { BankAccountScreen as default } from '@/features/transfer/screens/bank-account-screen';
