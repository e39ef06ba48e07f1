import { queryOptions } from '@tanstack/react-query';

import { api, queryClient, type Schemas, useApiMutation } from '@/shared/api';

export type Limit = Schemas['LimitResponse'];

export const limitListQuery = queryOptions({ queryKey: ['limits'], queryFn: () => api.get('/limits') });

export function useChangeLimit() {
  return useApiMutation({
    mutationFn: (body: Schemas['LimitChangeRequest']) => api.patch('/limits', { body }),
    onSuccess: (limits) => queryClient.setQueryData(limitListQuery.queryKey, limits),
  });
}
