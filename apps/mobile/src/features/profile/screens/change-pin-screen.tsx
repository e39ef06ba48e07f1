import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/api';
import { StepScreen } from '@/shared/components/step-screen';
import { showToast } from '@/shared/components/ui';
import { useBackInterception } from '@/shared/lib/use-back-interception';
import { useIsBeforeDeadline } from '@/shared/lib/use-countdown';
import { NewPinEntry, PinEntry } from '@/shared/pin';
import { useCurrentUser, usePinLockedUntil } from '@/shared/session';

export function ChangePinScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'changePin' });
  const { birthDate } = useCurrentUser();
  const isPinLocked = useIsBeforeDeadline(usePinLockedUntil());
  const [newPin, setNewPin] = useState('');
  useBackInterception(newPin !== '' && !isPinLocked, () => setNewPin(''));

  async function changePin(pin: string): Promise<void> {
    await api.post('/me/pin', { body: { pin, newPin } });
    showToast(t('changed'), { kind: 'success' });
    router.dismissTo('/profile');
  }

  if (newPin || isPinLocked) {
    return (
      <StepScreen title={t('title')} progress={1} heading={t('currentHeading')} description={t('currentDescription')}>
        <PinEntry isFullHeight onSubmit={changePin} />
      </StepScreen>
    );
  }
  return (
    <StepScreen title={t('title')} progress={0.5} heading={t('newHeading')} description={t('newDescription')}>
      <NewPinEntry birthDate={birthDate} onSubmit={setNewPin} />
    </StepScreen>
  );
}
