export { AddressScreen as default } from '@/features/profile/screens/address-screen';
