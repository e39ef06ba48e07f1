export { CardsByAccountScreen as default } from '@/features/cards/screens/cards-by-account-screen';
