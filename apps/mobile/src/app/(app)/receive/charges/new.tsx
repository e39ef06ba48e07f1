export { NewChargeScreen as default } from '@/features/receive/screens/new-charge-screen';
