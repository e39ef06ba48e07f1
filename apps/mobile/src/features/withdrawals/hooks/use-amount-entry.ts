import { useState } from 'react';

import { appendReaisDigit, removeReaisDigit } from '../lib/withdrawal-amount';

export function useAmountEntry() {
  const [entry, setEntry] = useState({ amountCents: 0, isPreset: false });

  return {
    amountCents: entry.amountCents,
    selectPreset: (amountCents: number) => setEntry({ amountCents, isPreset: true }),
    // A digit typed after a preset starts a new amount.
    appendDigit: (digit: string) =>
      setEntry(({ amountCents, isPreset }) => ({
        amountCents: appendReaisDigit(isPreset ? 0 : amountCents, digit),
        isPreset: false,
      })),
    removeDigit: () => setEntry(({ amountCents }) => ({ amountCents: removeReaisDigit(amountCents), isPreset: false })),
  };
}
