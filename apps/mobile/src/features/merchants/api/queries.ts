import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, hasErrorCode, queryClient, useApiMutation, usePagedQuery } from '@/shared/api';

import type { MerchantCategory, MerchantLinkParams, PaymentTarget } from './types';

const NON_PAYMENT_ERROR_CODES = ['payment_code_foreign_link', 'payment_code_unrecognized', 'boleto_invalid_length'];

function buildMerchantQuery(code: string) {
  return queryOptions({
    queryKey: ['merchants', 'detail', code],
    queryFn: () => api.get('/merchants/{code}', { path: { code } }),
  });
}

export function useMerchant(code: string) {
  return useQuery(buildMerchantQuery(code));
}

export function useDirectory(search: string, category: MerchantCategory | undefined) {
  return usePagedQuery({
    queryKey: ['merchants', 'directory', search, category],
    fetchPage: (cursor) => api.get('/merchants', { query: { search, category, cursor } }),
    meta: { isPersisted: search === '' },
  });
}

export function useMerchantPayments(code: string) {
  return usePagedQuery({
    queryKey: ['merchants', 'payments', code],
    fetchPage: (cursor) => api.get('/merchants/{code}/payments', { path: { code }, query: { cursor } }),
  });
}

export function useCheckout({ code, amount, order }: MerchantLinkParams) {
  return useQuery({
    queryKey: ['merchants', 'checkout', code, amount, order],
    queryFn: () => api.get('/merchants/{code}/checkout', { path: { code }, query: { amount, order } }),
    // Read once per visit. A refetch during the payment would report its own order as already paid.
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useSetFavorite(code: string) {
  return useApiMutation({
    mutationFn: (isFavorite: boolean) =>
      isFavorite
        ? api.put('/merchants/{code}/favorite', { path: { code } })
        : api.delete('/merchants/{code}/favorite', { path: { code } }),
    onSuccess: (_result, isFavorite) => {
      queryClient.setQueryData(buildMerchantQuery(code).queryKey, (detail) => detail && { ...detail, isFavorite });
    },
    invalidates: ['merchants'],
  });
}

/** Resolves the first text that is a payment code. A bill's picture also has others, such as its invoice's QR code. */
export async function resolvePaymentCode([text = '', ...otherTexts]: string[]): Promise<PaymentTarget> {
  try {
    const { target } = await api.post('/payment-codes/resolve', { body: { text } });
    return target;
  } catch (error) {
    if (otherTexts.length > 0 && hasErrorCode(error, ...NON_PAYMENT_ERROR_CODES)) return resolvePaymentCode(otherTexts);
    throw error;
  }
}
