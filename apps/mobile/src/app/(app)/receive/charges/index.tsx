export { ChargeListScreen as default } from '@/features/receive/screens/charge-list-screen';
