import { useQuery } from '@tanstack/react-query';

import type { Account } from '@/shared/accounts';
import { api, queryClient, type Schemas, useApiMutation } from '@/shared/api';

export type SalaryAccount = Schemas['SalaryAccountResponse'];

const SALARY_QUERY_KEY = ['pix', 'salary-account'];

export function useSalaryAccount() {
  return useQuery({ queryKey: SALARY_QUERY_KEY, queryFn: () => api.get('/salary-account') });
}

export function useSetAutomaticTransfer() {
  return useApiMutation({
    mutationFn: (isAutomaticTransferEnabled: boolean) =>
      api.patch('/salary-account', { body: { isAutomaticTransferEnabled } }),
    onSuccess: (salaryAccount) => queryClient.setQueryData(SALARY_QUERY_KEY, salaryAccount),
  });
}

export function useMoveWholeBalance() {
  return useApiMutation({
    mutationFn: ({ source, destinationAccountId }: { source: Account; destinationAccountId: string }, idempotencyKey) =>
      api.post('/accounts/transfers', {
        body: { sourceAccountId: source.id, destinationAccountId, amountCents: source.availableCents },
        idempotencyKey,
      }),
    invalidates: ['accounts', 'transactions'],
  });
}
