export { SignInPinScreen as default } from '@/features/auth/screens/sign-in-pin-screen';
