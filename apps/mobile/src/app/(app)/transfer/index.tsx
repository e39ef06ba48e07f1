export { TransferScreen as default } from '@/features/transfer/screens/transfer-screen';
