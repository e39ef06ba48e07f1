import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';
import { api, useApiMutation, useIsOnline, usePagedQuery } from '@/shared/api';
import { useTransactions } from '@/shared/transactions';

import { buildStatementQuery, isFiltered, type StatementFilters } from '../lib/filters';

// Keys hold the period's name rather than its dates, so that yesterday's cache is found offline.
// Only the unfiltered statement is worth storing.
function buildCacheOptions(name: string, filters: StatementFilters) {
  return { queryKey: ['transactions', name, filters], meta: { isPersisted: !isFiltered(filters) } };
}

/** Offline, the unfiltered history falls back to the page that Home cached. */
export function useStatement(filters: StatementFilters) {
  const isOnline = useIsOnline();
  const latestTransactions = useTransactions();
  const statement = usePagedQuery({
    ...buildCacheOptions('statement', filters),
    fetchPage: (cursor) => api.get('/transactions', { query: { ...buildStatementQuery(filters), cursor } }),
  });

  const canFallBack = !isOnline && filters.period === 'all' && !isFiltered(filters);
  return canFallBack && latestTransactions.dataUpdatedAt > statement.dataUpdatedAt ? latestTransactions : statement;
}

export function useStatementSummary(filters: StatementFilters) {
  return useQuery({
    ...buildCacheOptions('summary', filters),
    queryFn: () => api.get('/transactions/summary', { query: buildStatementQuery(filters) }),
    placeholderData: keepPreviousData,
  });
}

export function useShareStatement() {
  const { sharing } = useServices();
  return useApiMutation({
    async mutationFn(filters: StatementFilters) {
      const file = await api.get('/transactions/export', { query: buildStatementQuery(filters) });
      await sharing.shareFile({ ...file, mimeType: 'text/csv' });
    },
  });
}

export function useEmailStatement() {
  return useApiMutation({
    mutationFn: (filters: StatementFilters, idempotencyKey) =>
      api.post('/transactions/export/email', { body: buildStatementQuery(filters), idempotencyKey }),
  });
}
