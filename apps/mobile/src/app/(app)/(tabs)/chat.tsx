export { ThreadListScreen as default } from '@/features/chat/screens/thread-list-screen';
