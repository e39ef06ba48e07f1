import { useQuery } from '@tanstack/react-query';

import { api } from '@/shared/api';

/** The unread count and the newest notification. */
export function useNotificationSummary() {
  return useQuery({
    queryKey: ['notifications', 'summary'],
    queryFn: () => api.get('/notifications/summary'),
  });
}
