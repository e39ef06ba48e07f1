import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsOnline } from '@/shared/api';

import { type ReceivedPayment, usePixActivity } from '../api/payments';

export interface IncomingPayment extends ReceivedPayment {
  /** `settledAt` on this device's clock, in epoch milliseconds. */
  settledAtDeviceTime: number;
}

/**
 * Calls `onPayments`, newest first, with each payment that the server confirms after the screen opened, once.
 * Payments that arrived while the device was offline come together on reconnection.
 */
export function useIncomingPayments(onPayments: (payments: IncomingPayment[]) => void) {
  const { data: activity, dataUpdatedAt, isError } = usePixActivity();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [openedAt] = useState(Date.now);
  const seenIds = useRef<Set<string>>(null);

  // A screen below another one stays mounted, and the one on top reports the payment.
  const reportPayments = useEffectEvent((payments: IncomingPayment[]) => {
    if (isFocused && payments.length > 0) onPayments(payments);
  });

  useEffect(() => {
    if (!activity || dataUpdatedAt < openedAt) return;
    // The device's clock may be wrong, so server times are compared through the time of the reply.
    const toDeviceTime = (serverTime: string) =>
      Date.parse(serverTime) - Date.parse(activity.serverTime) + dataUpdatedAt;
    const previousIds = seenIds.current;
    seenIds.current = new Set(activity.recentPayments.map(({ transactionId }) => transactionId));

    const newPayments = activity.recentPayments.filter(({ transactionId, creditedAt }) =>
      previousIds ? !previousIds.has(transactionId) : toDeviceTime(creditedAt) > openedAt,
    );
    reportPayments(
      newPayments.map((payment) => ({ ...payment, settledAtDeviceTime: toDeviceTime(payment.settledAt) })),
    );
  }, [activity, dataUpdatedAt, openedAt]);

  return { activity, canConfirm: isOnline && !isError };
}
