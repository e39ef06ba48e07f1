import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas, useApiMutation, usePagedQuery } from '@/shared/api';

export type Contact = Schemas['ContactResponse'];

export const contactSyncQuery = queryOptions({
  queryKey: ['contacts', 'sync'],
  queryFn: () => api.get('/contacts/sync'),
});

export function useContacts(search: string) {
  return usePagedQuery({
    queryKey: ['contacts', 'list', search],
    fetchPage: (cursor) => api.get('/contacts', { query: { cursor, search } }),
    meta: { isPersisted: search === '' },
  });
}

export function useDisableContactSync() {
  return useApiMutation({ mutationFn: () => api.delete('/contacts/sync'), invalidates: ['contacts'] });
}
