import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/shared/components/ui';
import { useAmountMask } from '@/shared/lib/hide-balance';
import { useNotificationSummary } from '@/shared/notifications';
import { useSessionStore } from '@/shared/session';

import type { Notification } from '../api/queries';
import { getSubjectRoute } from '../lib/subjects';
import { useOpenNotification } from '../hooks/use-open-notification';

/** These screens are shown to a payer and confirm payments themselves. A toast would cover their QR code. */
const PAYER_FACING_ROUTES = /^\/receive(\/point-of-sale|\/charges\/(?!new$).+)?$/;

function isShownOnRoute(pathname: string, notification: Notification): boolean {
  if (pathname === '/registration/status') return notification.subjectType === 'profile';
  return pathname === '/notifications' || pathname === getSubjectRoute(notification);
}

/** Shows a toast for each notification that arrives while the app is open. */
export function NotificationToasts() {
  const { data: summary, isFetchedAfterMount } = useNotificationSummary();
  const openNotification = useOpenNotification();
  const maskAmounts = useAmountMask();
  const pathname = usePathname();
  const isAppLocked = useSessionStore((session) => session.isAppLocked);
  // Undefined until the first reply, which holds only what arrived while the app was closed.
  const latestId = useRef<string | null | undefined>(undefined);

  const announceNotification = useEffectEvent((notification: Notification) => {
    if (
      notification.isRead ||
      isShownOnRoute(pathname, notification) ||
      isAppLocked ||
      PAYER_FACING_ROUTES.test(pathname)
    )
      return;
    showToast(maskAmounts(notification.title), {
      description: maskAmounts(notification.body),
      onPress: () => openNotification(notification),
    });
  });

  useEffect(() => {
    if (!summary || !isFetchedAfterMount) return;
    const { latest } = summary;
    if (latest && latestId.current !== undefined && latestId.current !== latest.id) announceNotification(latest);
    latestId.current = latest?.id ?? null;
  }, [summary, isFetchedAfterMount]);

  return null;
}
