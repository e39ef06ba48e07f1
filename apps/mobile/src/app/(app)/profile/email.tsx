export { EmailScreen as default } from '@/features/profile/screens/email-screen';
