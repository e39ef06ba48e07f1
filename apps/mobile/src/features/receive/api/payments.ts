import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, OUTCOME_POLL_INTERVAL_MS, type Schemas, useIsOnline } from '@/shared/api';

export type ReceivedPayment = Schemas['ReceivedPaymentResponse'];
export type PixActivity = Schemas['PixActivityResponse'];
export type RefundTerms = Schemas['RefundTermsResponse'];

/** The latest payments and today's totals. The socket refreshes them, and polling covers a lost event. */
export function usePixActivity() {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['pix', 'activity'],
    queryFn: () => api.get('/pix/activity'),
    staleTime: 0,
    refetchInterval: isOnline && isFocused && OUTCOME_POLL_INTERVAL_MS,
    // The next poll is the retry, and the first failure must show that payments cannot be confirmed.
    retry: false,
  });
}

export function useRefundTerms(transactionId: string) {
  return useQuery({
    queryKey: ['transactions', 'refund-terms', transactionId],
    queryFn: () => api.get('/pix/payments/{transaction_id}/refund-terms', { path: { transaction_id: transactionId } }),
    // Terms that change during a refund would reset the screen under its review sheet.
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
