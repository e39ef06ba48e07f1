export { ShareScreen as default } from '@/features/support/screens/share-screen';
