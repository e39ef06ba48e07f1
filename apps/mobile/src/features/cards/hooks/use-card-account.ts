import { type Account, useAccounts } from '@/shared/accounts';
import type { PaymentCard } from '@/shared/cards';

export function useCardAccount({ accountId }: PaymentCard): Account | undefined {
  return useAccounts().data?.find(({ id }) => id === accountId);
}
