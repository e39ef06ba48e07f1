export { LimitsScreen as default } from '@/features/transfer/screens/limits-screen';
