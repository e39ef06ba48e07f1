import { api, type Schemas, useApiMutation } from '@/shared/api';

export type BillQuote = Schemas['BillQuoteResponse'];

/** Each lookup creates a quote with a short life, so it is a mutation and is never cached. */
export function useBillLookup() {
  return useApiMutation({
    mutationFn: (line: string, idempotencyKey) => api.post('/bills/lookup', { body: { line }, idempotencyKey }),
  });
}
