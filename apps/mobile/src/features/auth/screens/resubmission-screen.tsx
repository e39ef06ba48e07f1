import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/api';
import { setCurrentUser, useCurrentUser } from '@/shared/session';

import { type ApplicationFields, ApplicationForm } from '../components/application-form';

const showStatus = () => router.dismissTo('/registration/status');

async function resubmit(form: ApplicationFields): Promise<void> {
  setCurrentUser(await api.post('/registration/resubmission', { form }));
  showStatus();
}

export function ResubmissionScreen() {
  const { t } = useTranslation('auth');

  return (
    <ApplicationForm
      title={t('registration.resubmissionTitle')}
      user={useCurrentUser()}
      onSubmit={resubmit}
      onDiscard={showStatus}
    />
  );
}
