import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { type ApiError, queryClient } from '@/shared/api';
import { playHaptic } from '@/shared/lib/haptics';

import { type Payment, type PaymentOutcome, type PaymentResult, sendPayment } from './payment-request';
import {
  findUnresolvedPayment,
  removeUnresolvedPayment,
  saveUnresolvedPayment,
  useUnresolvedPayments,
} from './unresolved-payments';
import { useOutcomePolling } from './use-outcome-polling';

export interface PaymentCallbacks {
  /** Replaces the default of opening the receipt. The payment may still be pending at a partner. */
  onPaid?: (result: PaymentResult) => void;
  /** Return true to close the sheet instead of showing the refusal. */
  onRefusal?: (error: ApiError) => boolean | undefined;
}

type PaymentState =
  /** `isRetry`: an earlier request with the same key got no response. */
  { step: 'review'; isRetry: boolean } | { step: 'processing' } | { step: 'refused'; error: ApiError };

/** Replaces the screens of the payment, so that going back does not offer to pay again. */
export function openReceipt({ transactionId }: Pick<PaymentResult, 'transactionId'>): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(`/receipt/${transactionId}`);
}

/** Runs one payment under one idempotency key, which an unresolved identical payment hands on. */
export function usePayment(
  payment: Payment,
  { onPaid = openReceipt, onRefusal, onClose }: PaymentCallbacks & { onClose: () => void },
) {
  const [resumedKey] = useState(() => findUnresolvedPayment(payment.request)?.idempotencyKey);
  const [idempotencyKey] = useState(() => resumedKey ?? randomUUID());
  const [state, setState] = useState<PaymentState>(
    resumedKey ? { step: 'processing' } : { step: 'review', isRetry: false },
  );
  const [isSending, setIsSending] = useState(false);

  useEffect(() => {
    useUnresolvedPayments.setState({ openKey: idempotencyKey });
    return () => useUnresolvedPayments.setState({ openKey: null });
  }, [idempotencyKey]);

  function applyOutcome(outcome: PaymentOutcome): void {
    if (outcome.status === 'unknown') return setState({ step: 'processing' });
    if (outcome.status === 'notFound') return setState({ step: 'review', isRetry: true });

    void removeUnresolvedPayment(idempotencyKey);
    void queryClient.invalidateQueries();
    if (outcome.status === 'accepted') {
      playHaptic(outcome.result.status === 'failed' ? 'error' : 'success');
      onClose();
      return onPaid(outcome.result);
    }
    playHaptic('error');
    if (onRefusal?.(outcome.error)) onClose();
    else setState({ step: 'refused', error: outcome.error });
  }

  /** Rejects when the user can try again with the same key, as after a wrong PIN. */
  async function submitPin(pin: string): Promise<void> {
    setIsSending(true);
    const attempt = await saveUnresolvedPayment(idempotencyKey, payment)
      .then(() => sendPayment(payment.request, pin, idempotencyKey))
      .finally(() => setIsSending(false));
    if (attempt.status !== 'notAttempted') return applyOutcome(attempt);

    const mayBeInFlight = state.step === 'review' && state.isRetry;
    if (!mayBeInFlight) await removeUnresolvedPayment(idempotencyKey);
    throw attempt.error;
  }

  useOutcomePolling(state.step === 'processing' ? idempotencyKey : null, applyOutcome);

  return { state, isSending, submitPin };
}
