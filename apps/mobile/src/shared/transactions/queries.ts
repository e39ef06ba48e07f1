import { api, usePagedQuery, type QueryParameters, type Schemas } from '@/shared/api';

export type Transaction = Schemas['TransactionResponse'];
export type TransactionType = Transaction['type'];
type TransactionQuery = NonNullable<QueryParameters<'get', '/transactions'>>;

export function useTransactions(query: TransactionQuery = {}) {
  return usePagedQuery({
    queryKey: ['transactions', 'list', query],
    fetchPage: (cursor) => api.get('/transactions', { query: { ...query, cursor } }),
  });
}
