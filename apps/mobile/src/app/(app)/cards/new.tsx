export { NewCardScreen as default } from '@/features/cards/screens/new-card-screen';
