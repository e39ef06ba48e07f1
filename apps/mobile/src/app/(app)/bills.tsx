export { BillScreen as default } from '@/features/bills/screens/bill-screen';
