import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, Screen } from '@/shared/components/ui';
import { playHaptic } from '@/shared/lib/haptics';
import { useIsBeforeDeadline } from '@/shared/lib/use-countdown';

import { useCharge } from '../api/charges';
import type { ReceivedPayment } from '../api/payments';
import { EndedChargeView, OpenChargeView } from '../components/charge-views';
import { CodeSkeleton } from '../components/code-card';
import { PaidScreen } from '../components/paid-screen';
import { useIncomingPayments } from '../hooks/use-incoming-payments';

export function ChargeScreen() {
  const { t } = useTranslation('receive');
  const { chargeId } = useLocalSearchParams<{ chargeId: string }>();
  const query = useCharge(chargeId);
  const charge = query.data;
  const isBeforeExpiry = useIsBeforeDeadline(charge?.expiresAt ?? null);

  const [incomingPayments, setIncomingPayments] = useState<ReceivedPayment[]>([]);
  const { canConfirm } = useIncomingPayments((newPayments) => {
    const chargePayments = newPayments.filter((payment) => payment.chargeId === chargeId);
    if (chargePayments.length === 0) return;
    playHaptic('success');
    setIncomingPayments((previousPayments) => [...chargePayments, ...previousPayments]);
  });

  if (!charge) {
    return (
      <Screen title={t('charge.title')}>
        <QueryFallback query={query} skeleton={<CodeSkeleton />} />
      </Screen>
    );
  }

  const isSingleUse = charge.amountCents !== null;
  const [payment, ...otherPayments] = isSingleUse && charge.payments.length > 0 ? charge.payments : incomingPayments;
  if (payment) {
    return (
      <PaidScreen
        title={charge.description ?? t('charge.title')}
        payment={payment}
        otherPayments={otherPayments}
        nextLabel={t(isSingleUse ? 'newCharge.title' : 'payment.receiveAnother')}
        onNext={() => (isSingleUse ? router.replace('/receive/charges/new') : setIncomingPayments([]))}
      />
    );
  }

  if (charge.status !== 'open') return <EndedChargeView charge={charge} status={charge.status} />;
  // The server decides the expiry. The device's clock does so only while the server is out of reach.
  if (isSingleUse && !canConfirm && !isBeforeExpiry) return <EndedChargeView charge={charge} status="expired" />;
  return <OpenChargeView charge={charge} canConfirm={canConfirm} />;
}
