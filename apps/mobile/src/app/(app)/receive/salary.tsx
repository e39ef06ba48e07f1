export { SalaryScreen as default } from '@/features/receive/screens/salary-screen';
