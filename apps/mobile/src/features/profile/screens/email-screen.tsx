import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api, useApiMutation } from '@/shared/api';
import { StepScreen } from '@/shared/components/step-screen';
import { Button, ConfirmationSheet, EmptyState, FormTextField, Screen, showToast } from '@/shared/components/ui';
import { useBackInterception } from '@/shared/lib/use-back-interception';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { CodeEntry } from '@/shared/one-time-code';
import { setCurrentUser, useCurrentUser } from '@/shared/session';

const MAX_EMAIL_LENGTH = 254;

const requestCode = async (email: string) => ({ email, ...(await api.post('/me/email', { body: { email } })) });

function EmailForm({ onVerified }: { onVerified: () => void }) {
  const { t } = useTranslation('profile', { keyPrefix: 'email' });
  const offlineReason = useOfflineReason();
  const schema = z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.email(t('invalid'))),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '' } });
  const codeRequest = useApiMutation({
    mutationFn: requestCode,
    onError: ({ message }) => form.setError('email', { message }),
  });
  useBackInterception(codeRequest.isSuccess, codeRequest.reset);

  async function verifyCode(code: string): Promise<void> {
    setCurrentUser(await api.post('/me/email/verify', { body: { code } }));
    showToast(t('verified'), { kind: 'success' });
    onVerified();
  }

  if (codeRequest.isSuccess) {
    const { email, resendAfterSeconds } = codeRequest.data;
    return (
      <StepScreen title={t('title')} heading={t('codeHeading')} description={t('codeDescription', { email })}>
        <CodeEntry resendAfterSeconds={resendAfterSeconds} onSubmit={verifyCode} onResend={() => requestCode(email)} />
      </StepScreen>
    );
  }

  const submitEmail = () => void form.handleSubmit(({ email }) => codeRequest.mutate(email))();
  return (
    <StepScreen
      title={t('title')}
      heading={t('heading')}
      description={t('description')}
      footer={
        <Button
          label={t('submit')}
          isLoading={codeRequest.isPending}
          disabledReason={offlineReason}
          onPress={submitEmail}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('label')}
        maxLength={MAX_EMAIL_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        inputMode="email"
        onSubmitEditing={submitEmail}
      />
    </StepScreen>
  );
}

function VerifiedEmail({ email, onChange }: { email: string; onChange: () => void }) {
  const { t } = useTranslation('profile', { keyPrefix: 'email' });
  const offlineReason = useOfflineReason();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useApiMutation({
    mutationFn: () => api.delete('/me/email'),
    onSuccess(user) {
      setCurrentUser(user);
      showToast(t('removed'), { kind: 'success' });
    },
  });

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button label={t('change')} variant="secondary" onPress={onChange} />
          <Button label={t('remove')} variant="dangerText" onPress={() => setIsConfirmingRemoval(true)} />
        </>
      }
    >
      <EmptyState icon={MailCheck} title={email} description={t('purpose')} />
      <ConfirmationSheet
        isOpen={isConfirmingRemoval}
        title={t('removeTitle')}
        description={t('removeDescription')}
        confirmLabel={t('removeConfirm')}
        isDestructive
        isLoading={removal.isPending}
        disabledReason={offlineReason}
        error={removal.error?.message}
        onClose={() => setIsConfirmingRemoval(false)}
        onConfirm={() => removal.mutate()}
      />
    </Screen>
  );
}

export function EmailScreen() {
  const { email } = useCurrentUser();
  const [isChanging, setIsChanging] = useState(false);

  if (email && !isChanging) return <VerifiedEmail email={email} onChange={() => setIsChanging(true)} />;
  return <EmailForm onVerified={() => setIsChanging(false)} />;
}
