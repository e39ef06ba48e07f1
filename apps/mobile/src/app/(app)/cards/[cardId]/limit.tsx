export { CardLimitScreen as default } from '@/features/cards/screens/card-limit-screen';
