import { api, queryClient, type Schemas, useApiMutation } from '@/shared/api';
import { cardListQuery, type PaymentCard } from '@/shared/cards';

function updateCachedCards(update: (cards: PaymentCard[]) => PaymentCard[]): void {
  queryClient.setQueryData(cardListQuery.queryKey, (list) => list && { ...list, items: update(list.items) });
}

function cacheCard(card: PaymentCard): void {
  updateCachedCards((cards) =>
    cards.some(({ id }) => id === card.id)
      ? cards.map((cached) => (cached.id === card.id ? card : cached))
      : [...cards, card],
  );
}

/** Shows the returned card at once, before the list is refetched. */
function useCardMutation<Variables = void>(
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<PaymentCard>,
) {
  return useApiMutation({ mutationFn, invalidates: ['cards'], onSuccess: cacheCard });
}

export function useCreateCard() {
  return useCardMutation((body: Schemas['NewCardRequest'], idempotencyKey) =>
    api.post('/cards', { body, idempotencyKey }),
  );
}

export function useReplaceCard(cardId: string) {
  return useCardMutation((body: Schemas['DeliveryRequest'], idempotencyKey) =>
    api.post('/cards/{card_id}/replacement', { path: { card_id: cardId }, body, idempotencyKey }),
  );
}

export function useFreezeCard(cardId: string) {
  return useCardMutation(() => api.post('/cards/{card_id}/freeze', { path: { card_id: cardId } }));
}

export function useUnfreezeCard(cardId: string) {
  return useCardMutation((pin: string) =>
    api.post('/cards/{card_id}/unfreeze', { path: { card_id: cardId }, body: { pin } }),
  );
}

export function useSetMonthlyLimit(cardId: string) {
  return useCardMutation((monthlyLimitCents: number | null) =>
    api.put('/cards/{card_id}/limit', { path: { card_id: cardId }, body: { monthlyLimitCents } }),
  );
}

export function useActivateCard(cardId: string) {
  return useCardMutation((body: Schemas['CardActivationRequest']) =>
    api.post('/cards/{card_id}/activation', { path: { card_id: cardId }, body }),
  );
}

export function useCancelCard(cardId: string) {
  return useApiMutation({
    mutationFn: () => api.delete('/cards/{card_id}', { path: { card_id: cardId } }),
    invalidates: ['cards'],
    onSuccess: () => updateCachedCards((cards) => cards.filter(({ id }) => id !== cardId)),
  });
}
