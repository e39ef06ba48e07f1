export { FundScreen as default } from '@/features/support/screens/fund-screen';
