export { KeysScreen as default } from '@/features/receive/screens/keys-screen';
