import { useEffect } from 'react';

import { api, invalidateTopics, toApiError, useIsOnline } from '@/shared/api';
import { setUnsentMessageCount, useCurrentUser } from '@/shared/session';

import { cacheSentMessage } from '../api/cache';
import { markMessageRefused, type OutboxMessage, removeMessage, restoreOutbox, useOutboxStore } from './outbox-store';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;
const RATE_LIMITED_STATUS = 429;

/** Sends `message` until the server accepts or refuses it, and returns a function that stops the attempts. */
function startDelivery({ clientMessageId, thread, text }: OutboxMessage): () => void {
  const body = {
    clientMessageId,
    text,
    threadId: thread.id,
    subject: thread.subject,
    transactionId: thread.transactionId,
  };
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function attemptDelivery(retryDelayMs: number): Promise<void> {
    try {
      const response = await api.post('/chat', { body });
      if (isStopped) return;
      cacheSentMessage(response);
      removeMessage(clientMessageId);
      void invalidateTopics(['chat']);
    } catch (cause) {
      if (isStopped) return;
      const error = toApiError(cause);
      if (error.isRefusal && error.status !== RATE_LIMITED_STATUS) markMessageRefused(clientMessageId, error.message);
      else retryTimer = setTimeout(attemptDelivery, retryDelayMs, Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS));
    }
  }

  void attemptDelivery(INITIAL_RETRY_DELAY_MS);
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };
}

/** Sends the outbox one message at a time, which keeps its order. Mounted once, while a user is signed in. */
export function ChatOutboxSender(): null {
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const unsentCount = useOutboxStore(({ messages }) => messages.length);
  const nextMessage = useOutboxStore(({ messages }) => messages.find((message) => message.refusalMessage === null));

  useEffect(() => void restoreOutbox(userId), [userId]);
  useEffect(() => setUnsentMessageCount(unsentCount), [unsentCount]);
  useEffect(() => (isOnline && nextMessage ? startDelivery(nextMessage) : undefined), [isOnline, nextMessage]);
  return null;
}
