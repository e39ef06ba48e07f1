import { useAccounts } from '@/shared/accounts';

/** The account with `accountId`, or the main account without one. Undefined until accounts load. */
export function useSourceAccount(accountId: string | undefined) {
  const query = useAccounts();
  const accounts = query.data ?? [];
  const account = accounts.find(({ id, kind }) => (accountId ? id === accountId : kind === 'main'));
  return { query, accounts, account };
}
