import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/shared/api';
import { showToast } from '@/shared/components/ui';
import { useCurrentUser, useSessionStore } from '@/shared/session';

import type { Payment } from '../payment-request';
import {
  removeUnresolvedPayment,
  restoreUnresolvedPayments,
  type UnresolvedPayment,
  useUnresolvedPayments,
} from '../unresolved-payments';
import { useOutcomePolling } from '../use-outcome-polling';
import { openReceipt } from '../use-payment';
import { PaymentSheet } from './payment-sheet';

/** After this long, a request that the server has not recorded can no longer arrive. */
const MAX_IN_FLIGHT_DURATION_MS = 5 * 60 * 1000;

function BackgroundPayment({ idempotencyKey, payment, sentAt }: UnresolvedPayment) {
  const { t } = useTranslation('payment');

  useOutcomePolling(idempotencyKey, (outcome) => {
    if (outcome.status === 'unknown') return;
    if (outcome.status === 'notFound' && Date.now() - sentAt < MAX_IN_FLIGHT_DURATION_MS) return;

    void removeUnresolvedPayment(idempotencyKey);
    void queryClient.invalidateQueries();
    if (outcome.status === 'accepted' && outcome.result.status !== 'failed') {
      const onPress = () => openReceipt(outcome.result);
      showToast(t('background.accepted'), { kind: 'success', description: payment.description, onPress });
    } else {
      showToast(t('background.notMade'), { kind: 'error', description: payment.description });
    }
  });

  return null;
}

/** Reopens a payment that a restart interrupted, and follows those whose sheet the user closed. */
export function PaymentResolver() {
  const { id: userId } = useCurrentUser();
  const { payments, openKey } = useUnresolvedPayments();
  const isAppLocked = useSessionStore((state) => state.isAppLocked);
  // Undefined until the stored payments have been read.
  const [interruptedPayment, setInterruptedPayment] = useState<Payment | null>();

  useEffect(() => {
    void restoreUnresolvedPayments(userId).then((stored) => setInterruptedPayment(stored.at(-1)?.payment ?? null));
  }, [userId]);

  if (interruptedPayment === undefined || isAppLocked) return null;
  if (interruptedPayment) {
    return <PaymentSheet payment={interruptedPayment} onClose={() => setInterruptedPayment(null)} />;
  }
  return payments
    .filter(({ idempotencyKey }) => idempotencyKey !== openKey)
    .map((payment) => <BackgroundPayment key={payment.idempotencyKey} {...payment} />);
}
