import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, OUTCOME_POLL_INTERVAL_MS, type Schemas } from '@/shared/api';

export type PaymentCard = Schemas['CardResponse'];

/** A virtual card is `requested` only until the issuer responds. */
export function isBeingIssued({ kind, status }: PaymentCard): boolean {
  return kind === 'virtual' && status === 'requested';
}

export const cardListQuery = queryOptions({
  queryKey: ['cards'],
  queryFn: () => api.get('/cards'),
  refetchInterval: ({ state }) => (state.data?.items.some(isBeingIssued) ? OUTCOME_POLL_INTERVAL_MS : false),
});

/** The user's cards that are not cancelled, oldest first. */
export function useCards() {
  return useQuery({ ...cardListQuery, select: ({ items }) => items });
}
