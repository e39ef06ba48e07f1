export { ResubmissionScreen as default } from '@/features/auth/screens/resubmission-screen';
