export { NewThreadScreen as default } from '@/features/chat/screens/new-thread-screen';
