import { useEffect, useEffectEvent } from 'react';

import { OUTCOME_POLL_INTERVAL_MS } from '@/shared/api';

import { lookUpPayment, type PaymentOutcome } from './payment-request';

/** Looks `idempotencyKey` up at once and then periodically, until it becomes null. */
export function useOutcomePolling(idempotencyKey: string | null, onOutcome: (outcome: PaymentOutcome) => void): void {
  const reportOutcome = useEffectEvent(onOutcome);

  useEffect(() => {
    if (!idempotencyKey) return;
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function pollOutcome(key: string): Promise<void> {
      const outcome = await lookUpPayment(key);
      if (!isActive) return;
      timer = setTimeout(() => void pollOutcome(key), OUTCOME_POLL_INTERVAL_MS);
      reportOutcome(outcome);
    }

    void pollOutcome(idempotencyKey);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [idempotencyKey]);
}
