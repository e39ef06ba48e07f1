import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services';
import { api } from '@/shared/api';
import { StepScreen } from '@/shared/components/step-screen';
import { Button, ConfirmationSheet } from '@/shared/components/ui';
import { formatPhone } from '@/shared/lib/masks';
import { PinEntry } from '@/shared/pin';

import { useVerifiedRequest } from '../hooks/use-verified-request';
import { startSession } from '../lib/start-session';
import { SignInScreen } from './sign-in-screen';

export function SignInPinScreen() {
  const { t } = useTranslation('auth');
  const { deviceName } = useServices();
  const { verification, sendVerified } = useVerifiedRequest();
  const [isRecycledSheetOpen, setIsRecycledSheetOpen] = useState(false);
  if (!verification) return <SignInScreen />;

  const signIn = (pin: string) =>
    sendVerified(async (verificationToken) =>
      startSession(await api.post('/auth/pin', { body: { verificationToken, pin, deviceName } })),
    );

  return (
    <StepScreen
      title={t('signIn.title')}
      heading={t('signIn.pinHeading')}
      description={t('signIn.pinDescription', { phone: formatPhone(verification.phone) })}
    >
      <View className="grow">
        <PinEntry isFullHeight onSubmit={signIn} />
        <Button label={t('recycledNumber.action')} variant="text" onPress={() => setIsRecycledSheetOpen(true)} />
      </View>
      <ConfirmationSheet
        isOpen={isRecycledSheetOpen}
        title={t('recycledNumber.title')}
        description={t('recycledNumber.description')}
        confirmLabel={t('recycledNumber.confirm')}
        onClose={() => setIsRecycledSheetOpen(false)}
        onConfirm={() => router.replace('/registration?isRecycledNumber=true')}
      />
    </StepScreen>
  );
}
