import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, type Schemas } from '@/shared/api';

export type PaymentCard = Schemas['CardResponse'];

export const cardListQuery = queryOptions({ queryKey: ['cards'], queryFn: () => api.get('/cards') });

/** The user's cards that are not cancelled, oldest first. */
export function useCards() {
  return useQuery({ ...cardListQuery, select: ({ items }) => items });
}
