import { useQuery } from '@tanstack/react-query';

import { api, type Schemas } from '@/shared/api';

export type Recipient = Schemas['RecipientResponse'];
type RecipientLookup = Schemas['RecipientLookupRequest'];
export type Institution = Schemas['InstitutionResponse'];

const INSTITUTIONS_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function lookUpRecipient(lookup: RecipientLookup): Promise<Recipient> {
  return api.post('/recipients/lookup', { body: lookup });
}

/** A lookup pays once and is rate-limited, so it is neither reused nor refetched in the background. */
export function useRecipientLookup(lookup: RecipientLookup) {
  return useQuery({
    queryKey: ['contacts', 'lookup', lookup],
    queryFn: () => lookUpRecipient(lookup),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useRecentRecipients() {
  return useQuery({ queryKey: ['contacts', 'recent'], queryFn: () => api.get('/recipients/recent') });
}

export function useInstitutions() {
  return useQuery({
    queryKey: ['pix', 'institutions'],
    queryFn: () => api.get('/pix/institutions'),
    staleTime: INSTITUTIONS_STALE_TIME_MS,
  });
}
