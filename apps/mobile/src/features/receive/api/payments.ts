import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, OUTCOME_POLL_INTERVAL_MS, queryClient, type Schemas, useIsOnline } from '@/shared/api';

export type ReceivedPayment = Schemas['ReceivedPaymentResponse'];
export type PixActivity = Schemas['PixActivityResponse'] & { recentPayments: ReceivedPayment[] };
export type RefundTerms = Schemas['RefundTermsResponse'];

const ACTIVITY_QUERY_KEY = ['pix', 'activity'];

/** The server omits a list that the cache already holds, which keeps a day of polling cheap on mobile data. */
async function fetchActivity(): Promise<PixActivity> {
  const cached = queryClient.getQueryData<PixActivity>(ACTIVITY_QUERY_KEY);
  const activity = await api.get('/pix/activity', { query: { revision: cached?.revision } });
  return { ...activity, recentPayments: activity.recentPayments ?? cached?.recentPayments ?? [] };
}

/** The latest payments and today's totals. The socket refreshes them, and polling covers a lost event. */
export function usePixActivity() {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ACTIVITY_QUERY_KEY,
    queryFn: fetchActivity,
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
