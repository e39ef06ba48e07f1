import { useEffect } from 'react';
import { io } from 'socket.io-client';

import { invalidateTopics, queryClient, type Topic, useIsOnline } from '@/shared/api';
import { getApiUrl, refreshAccessToken } from '@/shared/api/http-client';

import { getSession } from './session-store';

const REJECTED_CONNECTION_RETRY_MS = 3_000;

function openSocket(): () => void {
  const socket = io(getApiUrl(), {
    transports: ['websocket'],
    auth: (sendCredentials) => sendCredentials({ token: getSession()?.accessToken }),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasMissedEvents = false;

  // Socket.IO reconnects by itself unless the server refused or closed the connection, which it
  // does for an expired or revoked token.
  function handleConnectionLoss(): void {
    hasMissedEvents = true;
    if (socket.active) return;
    refreshAccessToken().catch(() => undefined);
    retryTimer = setTimeout(() => socket.connect(), REJECTED_CONNECTION_RETRY_MS);
  }

  socket.on('refetch', ({ topics }: { topics: Topic[] }) => void invalidateTopics(topics));
  socket.on('connect', () => hasMissedEvents && void queryClient.invalidateQueries());
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);

  return () => {
    clearTimeout(retryTimer);
    socket.removeAllListeners();
    socket.disconnect();
  };
}

/** Refetches the topics that the server names, while the calling component is mounted. */
export function useLiveUpdates(): void {
  const isOnline = useIsOnline();

  useEffect(() => (isOnline ? openSocket() : undefined), [isOnline]);
}
