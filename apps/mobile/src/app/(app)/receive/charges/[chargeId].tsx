export { ChargeScreen as default } from '@/features/receive/screens/charge-screen';
