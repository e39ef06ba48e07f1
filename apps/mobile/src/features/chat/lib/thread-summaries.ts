import type { ChatThread } from '../api/types';
import type { OutboxMessage } from './outbox-store';

export interface ThreadSummary extends ChatThread {
  /** Set while the thread has a message in the outbox. */
  outboxStatus?: 'queued' | 'refused';
}

/** Returns the threads with outbox messages first, newest first, and then the others in the server's order. */
export function buildThreadSummaries(threads: ChatThread[], outboxMessages: OutboxMessage[]): ThreadSummary[] {
  let summaries: ThreadSummary[] = threads;
  for (const message of outboxMessages) {
    const previous = summaries.find(({ id }) => id === message.thread.id);
    const isRefused = message.refusalMessage !== null || previous?.outboxStatus === 'refused';
    const summary: ThreadSummary = {
      unreadCount: 0,
      lastSequenceNumber: 0,
      ...previous,
      ...message.thread,
      status: 'open',
      lastMessageAt: message.createdAt,
      lastMessageSender: 'user',
      lastMessageText: message.text,
      outboxStatus: isRefused ? 'refused' : 'queued',
    };
    summaries = [summary, ...summaries.filter((other) => other !== previous)];
  }
  return summaries;
}
