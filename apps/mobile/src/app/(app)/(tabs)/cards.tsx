export { CardsScreen as default } from '@/features/cards/screens/cards-screen';
