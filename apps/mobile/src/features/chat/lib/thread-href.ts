import { randomUUID } from 'expo-crypto';
import type { Href } from 'expo-router';

import type { ChatSubject } from '../api/types';
import type { ThreadSummary } from './thread-summaries';

export function buildThreadHref(thread: ThreadSummary): Href {
  const { id: threadId, subject, transactionId } = thread;
  const isStored = thread.lastSequenceNumber > 0;
  return isStored ? `/chat/${threadId}` : buildNewThreadHref(subject, transactionId, threadId);
}

/** The route of a thread that the server has not stored. It carries what the first message will send. */
export function buildNewThreadHref(
  subject: ChatSubject,
  transactionId: string | null = null,
  threadId = randomUUID(),
): Href {
  return { pathname: '/chat/[threadId]', params: { threadId, subject, ...(transactionId && { transactionId }) } };
}
