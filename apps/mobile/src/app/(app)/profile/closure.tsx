export { ClosureScreen as default } from '@/features/profile/screens/closure-screen';
