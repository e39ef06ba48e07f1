export { ChangePinScreen as default } from '@/features/profile/screens/change-pin-screen';
