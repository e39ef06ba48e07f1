export { RequestScreen as default } from '@/features/support/screens/request-screen';
