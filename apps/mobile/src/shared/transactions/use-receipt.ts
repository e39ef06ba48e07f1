import { useQuery } from '@tanstack/react-query';

import { api, OUTCOME_POLL_INTERVAL_MS, type Schemas } from '@/shared/api';

export type Receipt = Schemas['ReceiptResponse'];

export function useReceipt(transactionId: string) {
  return useQuery({
    queryKey: ['transactions', 'receipt', transactionId],
    queryFn: () => api.get('/transactions/{transaction_id}/receipt', { path: { transaction_id: transactionId } }),
    refetchInterval: ({ state }) => (state.data?.transaction.status === 'pending' ? OUTCOME_POLL_INTERVAL_MS : false),
  });
}
