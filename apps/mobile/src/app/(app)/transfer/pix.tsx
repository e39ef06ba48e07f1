export { SendScreen as default } from '@/features/transfer/screens/send-screen';
