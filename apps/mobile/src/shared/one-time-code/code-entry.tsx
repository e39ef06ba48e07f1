import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useApiMutation } from '@/shared/api';
import { Button, showToast, Text } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { formatCountdown, useCountdown } from '@/shared/lib/use-countdown';
import { useTheme } from '@/shared/theme';

import { CODE_LENGTH, CodeField } from './code-field';

interface CodeEntryProps {
  /** How long after mounting a new code can be requested. */
  resendAfterSeconds: number;
  /** Called with the sixth digit. A rejection is shown below the field. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<{ resendAfterSeconds: number }>;
}

const getDeadline = (durationSeconds: number) => Date.now() + durationSeconds * 1000;

export function CodeEntry({ resendAfterSeconds, onSubmit, onResend }: CodeEntryProps) {
  const { t } = useTranslation('oneTimeCode');
  const { colors } = useTheme();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(() => getDeadline(resendAfterSeconds));
  const remainingSeconds = useCountdown(resendAt);

  const verification = useApiMutation({
    mutationFn: (completeCode: string) => onSubmit(completeCode),
    onError() {
      playHaptic('error');
      setCode('');
    },
  });
  const resend = useApiMutation({
    mutationFn: onResend,
    onError: (error) => showToast(error.message, { kind: 'error' }),
    onSuccess(sentCode) {
      verification.reset();
      setResendAt(getDeadline(sentCode.resendAfterSeconds));
      showToast(t('resent'), { kind: 'success' });
    },
  });

  function changeCode(nextCode: string): void {
    if (verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
  }

  const hasError = verification.isError && code === '';
  return (
    <View className="gap-2">
      <CodeField label={t('label')} value={code} hasError={hasError} onChange={changeCode} />
      <View className="min-h-5">
        {verification.isPending && <ActivityIndicator aria-label={t('checking')} color={colors.primary} />}
        {hasError && (
          <Text variant="caption" color="danger" role="alert" aria-live="assertive" className="text-center">
            {verification.error?.message}
          </Text>
        )}
      </View>
      {remainingSeconds > 0 ? (
        <Text color="mutedText" isTabular className="py-3 text-center">
          {t('resendIn', { countdown: formatCountdown(remainingSeconds) })}
        </Text>
      ) : (
        <Button label={t('resend')} variant="text" isLoading={resend.isPending} onPress={() => resend.mutate()} />
      )}
    </View>
  );
}
