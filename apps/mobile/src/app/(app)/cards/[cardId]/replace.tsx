export { ReplaceCardScreen as default } from '@/features/cards/screens/replace-card-screen';
