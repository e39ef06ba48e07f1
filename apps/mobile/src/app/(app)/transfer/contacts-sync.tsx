export { ContactsSyncScreen as default } from '@/features/transfer/screens/contacts-sync-screen';
