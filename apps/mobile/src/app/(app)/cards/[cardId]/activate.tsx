export { ActivateCardScreen as default } from '@/features/cards/screens/activate-card-screen';
