export { DevicesScreen as default } from '@/features/profile/screens/devices-screen';
