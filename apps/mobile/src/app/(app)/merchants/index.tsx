export { DirectoryScreen as default } from '@/features/merchants/screens/directory-screen';
