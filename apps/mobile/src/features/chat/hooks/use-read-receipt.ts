import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/shared/api';
import { useSessionStore } from '@/shared/session';

import { useMarkThreadRead } from '../api/queries';

const subscribeToForeground = (listener: () => void) => focusManager.subscribe(listener);

/** Marks the thread as read up to its newest loaded message, while the user can see it. */
export function useReadReceipt(threadId: string, unreadCount: number, newestSequenceNumber: number | undefined): void {
  const { mutate: markRead } = useMarkThreadRead(threadId);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const isAppLocked = useSessionStore((state) => state.isAppLocked);
  const shouldMarkRead = unreadCount > 0 && isOnline && isFocused && isInForeground && !isAppLocked;

  useEffect(() => {
    if (shouldMarkRead && newestSequenceNumber !== undefined) markRead(newestSequenceNumber);
  }, [shouldMarkRead, newestSequenceNumber, markRead]);
}
