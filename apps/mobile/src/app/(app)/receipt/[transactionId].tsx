export { ReceiptScreen as default } from '@/features/receipt/screens/receipt-screen';
