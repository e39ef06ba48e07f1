export { RegistrationStatusScreen as default } from '@/features/auth/screens/registration-status-screen';
