import { clsx } from 'clsx';
import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ApiError, toApiError, useIsOnline } from '@/shared/api';
import { Banner, Button, IconCircle, Text } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { formatCountdown, useCountdown, useIsBeforeDeadline } from '@/shared/lib/use-countdown';
import { getSession, usePinLockedUntil } from '@/shared/session';
import { updateSession } from '@/shared/session/session-store';

import { PinPad, type PinPadProps } from './pin-pad';

interface PinEntryProps extends Pick<PinPadProps, 'prompt' | 'isFullHeight'> {
  /** A rejection is shown below the dots. */
  onSubmit: (pin: string) => Promise<unknown>;
  /** Called before the recovery flow opens, for example to close a sheet. */
  onForgotPin?: () => void;
}

function PinLockNotice({ lockedUntil }: { lockedUntil: string }) {
  const { t } = useTranslation('pin');
  const remainingSeconds = useCountdown(lockedUntil);

  return (
    <View className="grow items-center justify-center gap-1 py-4">
      <IconCircle icon={LockKeyhole} tone="danger" size={56} />
      <Text variant="heading" role="alert" className="mt-2 text-center">
        {t('locked.title')}
      </Text>
      <Text variant="label" role="timer" isTabular className="text-center">
        {t('locked.countdown', { countdown: formatCountdown(remainingSeconds) })}
      </Text>
      <Text variant="caption" className="text-center">
        {t('locked.description')}
      </Text>
    </View>
  );
}

/** Asks for the current PIN, and shows the attempts remaining and the lock's countdown. */
export function PinEntry({ onSubmit, onForgotPin, ...padProps }: PinEntryProps) {
  const { t } = useTranslation('pin');
  const isOnline = useIsOnline();
  const [error, setError] = useState<ApiError | null>(null);
  const sessionLockedUntil = usePinLockedUntil();
  const lockedUntil = getSession() ? sessionLockedUntil : error?.getStringDetail('lockedUntil');
  const isLocked = useIsBeforeDeadline(lockedUntil);

  async function submitPin(pin: string): Promise<void> {
    try {
      setError(null);
      await onSubmit(pin);
    } catch (cause) {
      const apiError = toApiError(cause);
      playHaptic('error');
      setError(apiError);
      if (apiError.code === 'pin_locked') {
        await updateSession({ pinLockedUntil: apiError.getStringDetail('lockedUntil') });
      }
    }
  }

  function getErrorText(): string | undefined {
    if (error?.code === 'pin_locked') return undefined;
    const count = error?.code === 'wrong_pin' ? error.getNumberDetail('attemptsRemaining') : undefined;
    return count === undefined ? error?.message : t('wrongPin', { count });
  }

  function openRecovery(): void {
    onForgotPin?.();
    router.push('/recovery');
  }

  function renderInput() {
    if (lockedUntil && isLocked) return <PinLockNotice lockedUntil={lockedUntil} />;
    if (!isOnline) return <Banner icon={WifiOff} message={t('offline')} className="my-4" />;
    return <PinPad {...padProps} error={getErrorText()} onComplete={submitPin} />;
  }

  return (
    <View className={clsx(padProps.isFullHeight && 'grow')}>
      {renderInput()}
      <Button label={t('forgot')} variant="text" onPress={openRecovery} />
    </View>
  );
}
