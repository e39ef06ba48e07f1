import { api, type Schemas, usePagedQuery } from '@/shared/api';

export type CardPurchase = Schemas['CardPurchaseResponse'];

export function useCardPurchases(cardId: string) {
  return usePagedQuery({
    queryKey: ['cards', cardId, 'purchases'],
    fetchPage: (cursor) => api.get('/cards/{card_id}/purchases', { path: { card_id: cardId }, query: { cursor } }),
  });
}
