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

export type Charge = Schemas['ChargeResponse'];
export type ChargeDetail = Schemas['ChargeDetailResponse'];
export type ChargeStatus = Charge['status'];

const buildChargeKey = (chargeId: string) => ['pix', 'charge', chargeId];

export function useCharges(status: ChargeStatus | undefined) {
  return usePagedQuery({
    queryKey: ['pix', 'charges', status ?? 'all'],
    fetchPage: (cursor) => api.get('/pix/charges', { query: { status, cursor } }),
  });
}

export function useCharge(chargeId: string) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: buildChargeKey(chargeId),
    queryFn: () => api.get('/pix/charges/{charge_id}', { path: { charge_id: chargeId } }),
    refetchInterval: ({ state }) => isOnline && state.data?.status === 'open' && OUTCOME_POLL_INTERVAL_MS,
    retry: false,
  });
}

export function storeCharge(charge: ChargeDetail): void {
  queryClient.setQueryData(buildChargeKey(charge.id), charge);
}

/** Lets a charge open from the list at once, offline too. Its payments follow with the next fetch. */
export function storeListedCharge(charge: Charge): void {
  const queryKey = buildChargeKey(charge.id);
  const payments = queryClient.getQueryData<ChargeDetail>(queryKey)?.payments ?? [];
  queryClient.setQueryData<ChargeDetail>(queryKey, { ...charge, payments });
  void queryClient.invalidateQueries({ queryKey });
}

export function useCreateCharge() {
  return useApiMutation({
    mutationFn: (body: Schemas['CreateChargeRequest'], idempotencyKey) =>
      api.post('/pix/charges', { body, idempotencyKey }),
    invalidates: ['pix'],
  });
}

export function useCancelCharge() {
  return useApiMutation({
    mutationFn: (chargeId: string) => api.post('/pix/charges/{charge_id}/cancel', { path: { charge_id: chargeId } }),
    onSuccess: storeCharge,
    // A refusal means that the charge was paid or has expired meanwhile.
    onSettled: () => void invalidateTopics(['pix']),
  });
}
