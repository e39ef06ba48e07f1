import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, queryClient } from '@/shared/api';
import { DiscardSheet } from '@/shared/components/discard-sheet';
import { Button, ListRow, Screen } from '@/shared/components/ui';
import { formatPhone } from '@/shared/lib/masks';
import { getSession } from '@/shared/session';
import { currentUserQuery } from '@/shared/session/current-user';

import { CpfField, FieldsStep, NewPinStep } from '../components/form-steps';
import { PhoneVerification } from '../components/phone-verification';
import { PhotoStep } from '../components/photo-step';
import { StatusMessage } from '../components/status-message';
import { type FormStep, useFormSteps } from '../hooks/use-form-steps';
import { useVerifiedRequest } from '../hooks/use-verified-request';
import { identitySchema, type IdentityValues } from '../lib/schemas';
import { setVerification } from '../lib/verification-store';

const STEPS: FormStep<IdentityValues, 'recoveryCpf' | 'documentPhoto' | 'selfie' | 'pin'>[] = [
  { name: 'recoveryCpf', fields: ['cpf'] },
  { name: 'documentPhoto', fields: ['documentPhoto'] },
  { name: 'selfie', fields: ['selfie'] },
  { name: 'pin', fields: [] },
];

function RecoveryIntroduction({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation('auth');

  return (
    <Screen title={t('recovery.title')} footer={<Button label={t('recovery.start')} onPress={onStart} />}>
      <StatusMessage icon={LifeBuoy} heading={t('recovery.heading')} description={t('recovery.description')}>
        <View>
          <ListRow icon={Smartphone} title={t('recovery.steps.phone')} />
          <ListRow icon={Camera} title={t('recovery.steps.identity')} />
          <ListRow icon={KeyRound} title={t('recovery.steps.pin')} hasDivider={false} />
        </View>
      </StatusMessage>
    </Screen>
  );
}

function RecoveryForm({ onSent, onDiscard }: { onSent: (phone: string) => void; onDiscard: () => void }) {
  const { t } = useTranslation('auth');
  const { verification, sendVerified } = useVerifiedRequest();
  const form = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: { cpf: '', documentPhoto: null, selfie: null },
    mode: 'onTouched',
  });
  const { stepName, progress, advanceStep, showFieldRefusal, discardSheet } = useFormSteps(form, STEPS, !!verification);
  const title = t('recovery.title');

  if (!verification) {
    const signedInPhone = queryClient.getQueryData(currentUserQuery.queryKey)?.phone;
    return (
      <PhoneVerification title={title} description={t('recovery.phoneDescription')} initialPhone={signedInPhone} />
    );
  }

  const submitPin = (pin: string) =>
    sendVerified(async (verificationToken) => {
      const { cpf, documentPhoto, selfie } = identitySchema.parse(form.getValues());
      const photos = { documentPhoto: documentPhoto.file, selfie: selfie.file };
      await api.post('/recovery', { form: { verificationToken, cpf, pin, ...photos } });
      onSent(verification.phone);
    }).catch(showFieldRefusal);

  const stepProps = { title, progress, onContinue: advanceStep };
  return (
    <FormProvider {...form}>
      {stepName === 'recoveryCpf' && (
        <FieldsStep name={stepName} {...stepProps}>
          <CpfField />
        </FieldsStep>
      )}
      {(stepName === 'documentPhoto' || stepName === 'selfie') && (
        <PhotoStep key={stepName} name={stepName} {...stepProps} />
      )}
      {stepName === 'pin' && <NewPinStep title={title} progress={progress} onSubmit={submitPin} />}
      <DiscardSheet {...discardSheet} onDiscard={onDiscard} />
    </FormProvider>
  );
}

function RecoveryConfirmation({ phone }: { phone: string }) {
  const { t } = useTranslation(['auth', 'common']);

  return (
    <Screen navigation="none" footer={<Button label={t('common:actions.done')} onPress={leaveRecovery} />}>
      <StatusMessage
        icon={MessageSquareText}
        heading={t('recovery.sentHeading')}
        description={t('recovery.sentDescription', { phone: formatPhone(phone) })}
      />
    </Screen>
  );
}

function leaveRecovery(): void {
  router.dismissTo(getSession() ? '/' : '/welcome');
}

/** One flow for a forgotten PIN and a changed number. It is open to signed-in and signed-out users. */
export function RecoveryScreen() {
  const [hasStarted, setHasStarted] = useState(false);
  const [sentPhone, setSentPhone] = useState<string | null>(null);

  function showConfirmation(phone: string): void {
    setSentPhone(phone);
    setVerification(null);
  }

  if (sentPhone) return <RecoveryConfirmation phone={sentPhone} />;
  if (!hasStarted) return <RecoveryIntroduction onStart={() => setHasStarted(true)} />;
  return <RecoveryForm onSent={showConfirmation} onDiscard={leaveRecovery} />;
}
