import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PhoneVerification } from '../components/phone-verification';

export function SignInScreen() {
  const { t } = useTranslation('auth');

  return (
    <PhoneVerification
      title={t('signIn.title')}
      onVerified={({ isRegistered }) => router.replace(isRegistered ? '/sign-in/pin' : '/registration')}
    />
  );
}
