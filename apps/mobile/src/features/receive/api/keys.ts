import { useQuery } from '@tanstack/react-query';

import { api, OUTCOME_POLL_INTERVAL_MS, queryClient, type Schemas, useApiMutation } from '@/shared/api';

export type PixKeyList = Schemas['PixKeyList'];
export type PixKey = Schemas['PixKeyResponse'];
export type PixKeyOption = Schemas['PixKeyOption'];

/** A key that the partner has registered, so that it has a value and a reusable code. */
export type ActiveKey = PixKey & { value: string; displayValue: string; brCode: string };

const KEYS_QUERY_KEY = ['pix', 'keys'];

export function isActiveKey(key: PixKey): key is ActiveKey {
  return key.isActive;
}

export function findDefaultKey(keyList: PixKeyList | undefined): ActiveKey | undefined {
  return keyList?.items.filter(isActiveKey).find(({ isDefault }) => isDefault);
}

export function usePixKeys() {
  return useQuery({
    queryKey: KEYS_QUERY_KEY,
    queryFn: () => api.get('/pix/keys'),
    refetchInterval: ({ state }) => state.data?.items.some((key) => !key.isActive) && OUTCOME_POLL_INTERVAL_MS,
  });
}

function storeKeyList(keyList: PixKeyList): void {
  queryClient.setQueryData(KEYS_QUERY_KEY, keyList);
}

export function useAddKey() {
  return useApiMutation({
    mutationFn: (type: PixKeyOption['type'], idempotencyKey) =>
      api.post('/pix/keys', { body: { type }, idempotencyKey }),
    onSuccess: storeKeyList,
  });
}

export function useSetDefaultKey() {
  return useApiMutation({
    mutationFn: (keyId: string) => api.post('/pix/keys/{key_id}/default', { path: { key_id: keyId } }),
    onSuccess: storeKeyList,
  });
}

export async function deleteKey(keyId: string, pin: string): Promise<void> {
  storeKeyList(await api.post('/pix/keys/{key_id}/delete', { path: { key_id: keyId }, body: { pin } }));
}
