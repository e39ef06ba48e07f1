import { useQuery } from '@tanstack/react-query';

import type { Account } from '@/shared/accounts';
import { api } from '@/shared/api';

/** Whether money has ever reached `account`. Only an empty account needs a request. */
export function useHasTransactions(account: Account | undefined): boolean {
  const { data } = useQuery({
    queryKey: ['transactions', 'latest', account?.id],
    queryFn: () => api.get('/transactions', { query: { accountId: account?.id, limit: 1 } }),
    enabled: account?.balanceCents === 0,
  });
  return Boolean(account?.balanceCents || data?.items.length);
}
