export { MerchantScreen as default } from '@/features/merchants/screens/merchant-screen';
