export { ScannerScreen as default } from '@/features/merchants/screens/scanner-screen';
