import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { api, hasErrorCode, useApiMutation } from '@/shared/api';
import { StepScreen } from '@/shared/components/step-screen';
import { Button, FormTextField } from '@/shared/components/ui';
import { formatPhone } from '@/shared/lib/masks';
import { useBackInterception } from '@/shared/lib/use-back-interception';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { CodeEntry } from '@/shared/one-time-code';

import { phoneSchema } from '../lib/schemas';
import { setVerification, type Verification } from '../lib/verification-store';

interface PhoneVerificationProps {
  title: string;
  description?: string;
  initialPhone?: string;
  onVerified?: (verification: Verification) => void;
}

interface SentCode {
  phone: string;
  resendAfterSeconds: number;
}

async function requestCode(phone: string): Promise<SentCode> {
  try {
    return await api.post('/auth/code', { body: { phone } });
  } catch (error) {
    // The code sent moments ago to the same number is still valid.
    if (!hasErrorCode(error, 'code_resend_too_soon')) throw error;
    return { phone, resendAfterSeconds: error.getNumberDetail('retryAfterSeconds') ?? 0 };
  }
}

function CodeStep({ title, sentCode, onVerified }: PhoneVerificationProps & { sentCode: SentCode }) {
  const { t } = useTranslation('auth');
  const { phone } = sentCode;

  async function verifyCode(code: string): Promise<void> {
    const verification = { ...(await api.post('/auth/verify', { body: { phone, code } })), phone };
    Keyboard.dismiss();
    setVerification(verification);
    onVerified?.(verification);
  }

  return (
    <StepScreen
      title={title}
      heading={t('code.heading')}
      description={t('code.description', { phone: formatPhone(phone) })}
    >
      <CodeEntry
        resendAfterSeconds={sentCode.resendAfterSeconds}
        onSubmit={verifyCode}
        onResend={() => api.post('/auth/code', { body: { phone } })}
      />
    </StepScreen>
  );
}

/** Asks for a phone number and its SMS code, and stores the resulting verification. */
export function PhoneVerification(props: PhoneVerificationProps) {
  const { t } = useTranslation('auth');
  const offlineReason = useOfflineReason();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const form = useForm({
    resolver: zodResolver(phoneSchema),
    defaultValues: { phone: formatPhone(props.initialPhone ?? '') },
  });
  const codeRequest = useApiMutation({
    mutationFn: requestCode,
    onSuccess: setSentCode,
    onError: ({ message }) => form.setError('phone', { message }),
  });
  useBackInterception(sentCode !== null, () => setSentCode(null));

  if (sentCode) return <CodeStep {...props} sentCode={sentCode} />;

  const submitPhone = () => void form.handleSubmit(({ phone }) => codeRequest.mutate(phone))();
  return (
    <StepScreen
      title={props.title}
      heading={t('phone.heading')}
      description={props.description ?? t('phone.description')}
      footer={
        <Button
          label={t('phone.submit')}
          isLoading={codeRequest.isPending}
          disabledReason={offlineReason}
          onPress={submitPhone}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone.label')}
        prefix="+55"
        placeholder="(00) 00000-0000"
        mask={formatPhone}
        autoFocus
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submitPhone}
      />
    </StepScreen>
  );
}
