import { type Account, accountListQuery } from '@/shared/accounts';
import { api, queryClient, type Schemas, useApiMutation } from '@/shared/api';

/** Shows the returned account at once, before the list is refetched. */
function cacheAccount(account: Account): void {
  queryClient.setQueryData(accountListQuery.queryKey, (list) => {
    if (!list) return list;
    const isKnown = list.items.some(({ id }) => id === account.id);
    const items = isKnown
      ? list.items.map((item) => (item.id === account.id ? account : item))
      : [...list.items, account];
    return { ...list, items };
  });
}

export function useCreateSubAccount() {
  return useApiMutation({
    mutationFn: (body: Schemas['NewSubAccountRequest'], idempotencyKey) =>
      api.post('/accounts', { body, idempotencyKey }),
    invalidates: ['accounts', 'cards'],
    onSuccess: cacheAccount,
  });
}

export function useUpdateSubAccount(accountId: string) {
  return useApiMutation({
    mutationFn: (body: Schemas['SubAccountRequest']) =>
      api.put('/accounts/{account_id}', { path: { account_id: accountId }, body }),
    invalidates: ['accounts'],
    onSuccess: cacheAccount,
  });
}

export function useDeleteSubAccount(accountId: string, onDeleted: () => void) {
  return useApiMutation({
    mutationFn: () => api.delete('/accounts/{account_id}', { path: { account_id: accountId } }),
    invalidates: ['accounts', 'cards'],
    // Runs even when a live event has already unmounted the account's screen.
    onSuccess: onDeleted,
  });
}

export function useMoveMoney() {
  return useApiMutation({
    mutationFn: (body: Schemas['MovementRequest'], idempotencyKey) =>
      api.post('/accounts/transfers', { body, idempotencyKey }),
    invalidates: ['accounts', 'transactions'],
  });
}
