export { PersonalDataScreen as default } from '@/features/profile/screens/personal-data-screen';
