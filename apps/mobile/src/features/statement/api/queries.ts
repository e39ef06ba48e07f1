import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';
import { api, useApiMutation, usePagedQuery } from '@/shared/api';

import { buildStatementQuery, countSheetFilters, type StatementFilters } from '../lib/filters';

// Keys hold the period's name rather than its dates, so that yesterday's cache is found offline.
// Only the unfiltered statement is worth storing.
function buildCacheOptions(name: string, filters: StatementFilters) {
  const isPersisted = filters.search === '' && countSheetFilters(filters) === 0;
  return { queryKey: ['transactions', name, filters], meta: { isPersisted } };
}

export function useStatement(filters: StatementFilters) {
  return usePagedQuery({
    ...buildCacheOptions('statement', filters),
    fetchPage: (cursor) => api.get('/transactions', { query: { ...buildStatementQuery(filters), cursor } }),
  });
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
