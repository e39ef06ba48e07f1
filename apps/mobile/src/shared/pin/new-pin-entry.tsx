import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/shared/api';
import { playHaptic } from '@/shared/lib/haptics';

import { PinPad } from './pin-pad';
import { findPinWeakness } from './pin-policy';

interface NewPinEntryProps {
  /** As "1990-04-23". */
  birthDate?: string;
  /** Receives the confirmed PIN. A rejection is shown below the dots. */
  onSubmit: (pin: string) => Promise<unknown> | void;
}

/** Asks for a new PIN twice. */
export function NewPinEntry({ birthDate, onSubmit }: NewPinEntryProps) {
  const { t } = useTranslation('pin');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  function restartWithError(message: string): void {
    playHaptic('error');
    setFirstPin(null);
    setError(message);
  }

  async function acceptFirstPin(pin: string): Promise<void> {
    const weakness = findPinWeakness(pin, birthDate);
    if (weakness) return restartWithError(t(`weakness.${weakness}`));
    setError(null);
    setFirstPin(pin);
  }

  async function confirmPin(pin: string): Promise<void> {
    if (pin !== firstPin) return restartWithError(t('mismatch'));
    try {
      await onSubmit(pin);
    } catch (cause) {
      const { isRefusal, message } = toApiError(cause);
      if (isRefusal) restartWithError(message);
      else setError(message);
    }
  }

  return (
    <PinPad
      isFullHeight
      prompt={t(firstPin ? 'repeatPrompt' : 'newPrompt')}
      error={error}
      onComplete={firstPin ? confirmPin : acceptFirstPin}
    />
  );
}
