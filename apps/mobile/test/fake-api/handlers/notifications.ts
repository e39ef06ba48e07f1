import type { Schemas } from '@/shared/api';

import { createId, defineHandler, defineState, getItemOrRefuse } from '../define';

type Notification = Schemas['NotificationResponse'];

/** Newest first. */
export const inbox = defineState(() => ({ notifications: [] as Notification[] }));

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: createId(),
    title: 'Você recebeu R$ 30,00',
    body: 'Transferência de Carla Souza.',
    subjectType: 'transaction',
    subjectId: createId(),
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export const handlers = [
  defineHandler('get', '/notifications', () => ({ items: inbox.notifications, nextCursor: null })),
  defineHandler('get', '/notifications/summary', () => ({
    unreadCount: inbox.notifications.filter(({ isRead }) => !isRead).length,
    latest: inbox.notifications[0] ?? null,
  })),
  defineHandler('post', '/notifications/{notification_id}/read', ({ path }): undefined => {
    getItemOrRefuse(inbox.notifications, path.notification_id).isRead = true;
  }),
  defineHandler('post', '/notifications/read', (): undefined => {
    inbox.notifications = inbox.notifications.map((notification) => ({ ...notification, isRead: true }));
  }),
];
