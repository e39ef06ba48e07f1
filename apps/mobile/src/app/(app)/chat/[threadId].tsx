export { ThreadScreen as default } from '@/features/chat/screens/thread-screen';
