import { useState } from 'react';

const PIN_LENGTH = 6;

/** Collects digits, and empties the input once `onComplete` has settled. */
export function usePinInput(onComplete: (pin: string) => Promise<void>) {
  const [pin, setPin] = useState('');

  function appendDigit(digit: string): void {
    const nextPin = pin + digit;
    if (nextPin.length > PIN_LENGTH) return;
    setPin(nextPin);
    if (nextPin.length === PIN_LENGTH) void onComplete(nextPin).finally(() => setPin(''));
  }

  return {
    digitCount: pin.length,
    isSubmitting: pin.length === PIN_LENGTH,
    appendDigit,
    removeDigit: () => setPin(pin.slice(0, -1)),
  };
}
