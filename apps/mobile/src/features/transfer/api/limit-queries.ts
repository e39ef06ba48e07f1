import { queryOptions } from '@tanstack/react-query';

import { api, queryClient, type Schemas, useApiMutation } from '@/shared/api';

export type Limit = Schemas['LimitResponse'];

// Limits also change with the time of day, which no live event reports.
export const limitListQuery = queryOptions({ queryKey: ['limits'], queryFn: () => api.get('/limits'), staleTime: 0 });

export function useChangeLimit() {
  return useApiMutation({
    mutationFn: (body: Schemas['LimitChangeRequest']) => api.patch('/limits', { body }),
    onSuccess: (limits) => queryClient.setQueryData(limitListQuery.queryKey, limits),
  });
}
