import { useTranslation } from 'react-i18next';

import { api, useApiMutation, usePagedQuery, type Schemas } from '@/shared/api';

export type Notification = Schemas['NotificationResponse'];

export function useNotifications() {
  const { i18n } = useTranslation();
  return usePagedQuery({
    // The server translates the list.
    queryKey: ['notifications', 'list', i18n.language],
    fetchPage: (cursor) => api.get('/notifications', { query: { cursor } }),
  });
}

export function useMarkRead() {
  return useApiMutation({
    mutationFn: (id: string) => api.post('/notifications/{notification_id}/read', { path: { notification_id: id } }),
    invalidates: ['notifications'],
  });
}

export function useMarkAllRead() {
  return useApiMutation({ mutationFn: () => api.post('/notifications/read'), invalidates: ['notifications'] });
}
