export { PointOfSaleScreen as default } from '@/features/receive/screens/point-of-sale-screen';
