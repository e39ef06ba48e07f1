import { useQuery } from '@tanstack/react-query';

import { type KeyValueStorage, useServices } from '@/services';
import { api, OUTCOME_POLL_INTERVAL_MS, queryClient, type Schemas, useApiMutation, usePagedQuery } from '@/shared/api';
import { getSession } from '@/shared/session';

import { type ActiveCode, readActiveCode, writeActiveCode } from './active-code-storage';

export type WithdrawalCode = Schemas['WithdrawalCodeResponse'];
export type WithdrawalLimits = Schemas['WithdrawalLimitsResponse'];

interface CurrentWithdrawal {
  activeCode: ActiveCode | null;
  latestCode: WithdrawalCode | null;
}

const CURRENT_KEY = ['withdrawals', 'current'];

function toActiveCode({ withdrawalCode, code, serverTime }: Schemas['CurrentWithdrawalResponse']): ActiveCode | null {
  if (!withdrawalCode || !code) return null;
  const expiresAt = Date.parse(withdrawalCode.expiresAt);
  return {
    id: withdrawalCode.id,
    code,
    amountCents: withdrawalCode.amountCents,
    lifetimeSeconds: (expiresAt - Date.parse(withdrawalCode.createdAt)) / 1000,
    deadline: Date.now() + expiresAt - Date.parse(serverTime),
  };
}

async function fetchCurrentWithdrawal(secureStorage: KeyValueStorage): Promise<CurrentWithdrawal> {
  const response = await api.get('/withdrawals/current');
  const activeCode = toActiveCode(response);
  // A response that arrives after sign-out must not leave the digits on the phone.
  if (getSession()) await writeActiveCode(secureStorage, activeCode);
  return { activeCode, latestCode: response.withdrawalCode };
}

/** The digits never enter the stored query cache. Secure storage has them until the server responds. */
export function useCurrentWithdrawal() {
  const { secureStorage } = useServices();
  const query = useQuery({
    queryKey: CURRENT_KEY,
    queryFn: () => fetchCurrentWithdrawal(secureStorage),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.activeCode ? OUTCOME_POLL_INTERVAL_MS : false),
    meta: { isPersisted: false },
  });
  const storedQuery = useQuery({
    queryKey: [...CURRENT_KEY, 'stored'],
    queryFn: () => readActiveCode(secureStorage),
    enabled: query.data === undefined,
    meta: { isPersisted: false },
  });

  return {
    query,
    isLoading: query.isPending || storedQuery.isLoading,
    activeCode: query.data ? query.data.activeCode : (storedQuery.data ?? null),
    latestCode: query.data?.latestCode ?? null,
  };
}

/** Clears the cached response, so that the screen waits for the new code instead of offering another. */
export function resetCurrentWithdrawal(): Promise<void> {
  return queryClient.resetQueries({ queryKey: CURRENT_KEY });
}

export function useCancelWithdrawalCode(onCancelled: () => void) {
  const { secureStorage } = useServices();
  return useApiMutation({
    mutationFn: (withdrawalCodeId: string, idempotencyKey) =>
      api.post('/withdrawals/{withdrawal_code_id}/cancel', {
        path: { withdrawal_code_id: withdrawalCodeId },
        idempotencyKey,
      }),
    invalidates: ['withdrawals', 'accounts', 'transactions'],
    onSuccess: (latestCode) => {
      queryClient.setQueryData<CurrentWithdrawal>(CURRENT_KEY, { activeCode: null, latestCode });
      void writeActiveCode(secureStorage, null);
      onCancelled();
    },
  });
}

export function useWithdrawalLimits() {
  return useQuery({ queryKey: ['withdrawals', 'limits'], queryFn: () => api.get('/withdrawals/limits') });
}

export function useWithdrawalHistory() {
  return usePagedQuery({
    queryKey: ['withdrawals', 'history'],
    fetchPage: (cursor) => api.get('/withdrawals', { query: { cursor } }),
  });
}

export function useCashPointActivity(cashPointId: string) {
  return useQuery({
    queryKey: ['withdrawals', 'activity', cashPointId],
    queryFn: () => api.get('/cash-points/activity', { query: { cashPointId } }),
    meta: { isPersisted: false },
  });
}
