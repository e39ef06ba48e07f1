export { CheckoutScreen as default } from '@/features/merchants/screens/checkout-screen';
