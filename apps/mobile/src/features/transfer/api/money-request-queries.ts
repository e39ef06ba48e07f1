import { useQuery } from '@tanstack/react-query';

import {
  api,
  invalidateTopics,
  OUTCOME_POLL_INTERVAL_MS,
  queryClient,
  type Schemas,
  useApiMutation,
  useIsOnline,
  usePagedQuery,
} from '@/shared/api';

export type MoneyRequest = Schemas['MoneyRequestResponse'];
export type MoneyRequestDetail = Schemas['MoneyRequestDetailResponse'];

const getDetailKey = (id: string) => ['contacts', 'money-request', id];

function storeDetail(moneyRequest: MoneyRequestDetail): void {
  queryClient.setQueryData(getDetailKey(moneyRequest.id), moneyRequest);
}

export function useMoneyRequests() {
  return usePagedQuery({
    queryKey: ['contacts', 'money-requests'],
    fetchPage: (cursor) => api.get('/money-requests', { query: { cursor } }),
  });
}

/** The open requests that the user is asked to pay. */
export function useAwaitingMoneyRequests() {
  return useQuery({
    queryKey: ['contacts', 'awaiting-money-requests'],
    queryFn: () => api.get('/money-requests', { query: { awaiting: true } }),
  });
}

export function useMoneyRequest(id: string) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () => api.get('/money-requests/{money_request_id}', { path: { money_request_id: id } }),
    refetchInterval: ({ state }) => isOnline && state.data?.status === 'open' && OUTCOME_POLL_INTERVAL_MS,
  });
}

export function useCreateMoneyRequest() {
  return useApiMutation({
    mutationFn: (body: Schemas['MoneyRequestCreation'], idempotencyKey) =>
      api.post('/money-requests', { body, idempotencyKey }),
    invalidates: ['contacts'],
    onSuccess: storeDetail,
  });
}

/** The payer declines a request, and the requester cancels it. */
export function useCloseMoneyRequest({ id, isIncoming }: MoneyRequest) {
  const options = { path: { money_request_id: id } };
  return useApiMutation({
    mutationFn: () =>
      isIncoming
        ? api.post('/money-requests/{money_request_id}/decline', options)
        : api.post('/money-requests/{money_request_id}/cancel', options),
    onSuccess: storeDetail,
    // A refusal means that the other party resolved it first.
    onSettled: () => void invalidateTopics(['contacts']),
  });
}
