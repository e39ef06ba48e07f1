import { router } from 'expo-router';

import { useMarkRead, type Notification } from '../api/queries';
import { getSubjectRoute } from '../lib/subjects';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (notification: Notification) => void {
  const { mutate: markRead } = useMarkRead();
  return (notification) => {
    if (!notification.isRead) markRead(notification.id);
    router.navigate(getSubjectRoute(notification));
  };
}
