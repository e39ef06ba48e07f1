import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { api } from '@/shared/api';

import { type ApplicationFields, ApplicationForm } from '../components/application-form';
import { PhoneVerification } from '../components/phone-verification';
import { useVerifiedRequest } from '../hooks/use-verified-request';
import { startSession } from '../lib/start-session';

export function RegistrationScreen() {
  const { t } = useTranslation('auth');
  const { deviceName } = useServices();
  const { verification, sendVerified } = useVerifiedRequest();
  const isRecycledNumber = useLocalSearchParams().isRecycledNumber === 'true';
  const title = t('registration.title');
  if (verification?.isRegistered && !isRecycledNumber) return <Redirect href="/sign-in/pin" />;

  const register = (fields: ApplicationFields) =>
    sendVerified(async (verificationToken) => {
      const form = { ...fields, verificationToken, deviceName, isRecycledNumber };
      await startSession(await api.post('/registration', { form }));
    });

  return (
    <ApplicationForm
      title={title}
      interruption={!verification && <PhoneVerification title={title} />}
      onSubmit={register}
      onDiscard={() => router.dismissTo('/welcome')}
    />
  );
}
