import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, OUTCOME_POLL_INTERVAL_MS, useApiMutation, useIsOnline, usePagedQuery } from '@/shared/api';

import { chatKeys, findCachedThread } from './cache';
import type { ChatThread } from './types';

export function isAwaitingReply(thread: ChatThread | undefined): boolean {
  return thread?.status === 'open' && thread.lastMessageSender === 'user';
}

export function useUnreadChatCount(): number {
  const query = useQuery({ queryKey: chatKeys.unread, queryFn: () => api.get('/chat/unread') });
  return query.data?.unreadCount ?? 0;
}

export function useThreads() {
  return usePagedQuery({
    queryKey: chatKeys.threads,
    fetchPage: (cursor) => api.get('/chat/threads', { query: { cursor } }),
  });
}

/** A thread with `isNew` is not fetched until its first message has been accepted. */
export function useThread(threadId: string, { isNew }: { isNew: boolean }) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: chatKeys.thread(threadId),
    queryFn: () => api.get('/chat/threads/{thread_id}', { path: { thread_id: threadId } }),
    initialData: () => findCachedThread(threadId),
    initialDataUpdatedAt: 0,
    enabled: ({ state }) => !isNew || state.data !== undefined,
    refetchInterval: ({ state }) => isOnline && isAwaitingReply(state.data) && OUTCOME_POLL_INTERVAL_MS,
  });
}

/** Newest first. `thread` is undefined until the server has stored it. */
export function useMessages(threadId: string, thread: ChatThread | undefined) {
  const isOnline = useIsOnline();
  const query = usePagedQuery({
    queryKey: chatKeys.messages(threadId),
    fetchPage: (cursor) =>
      api.get('/chat/threads/{thread_id}/messages', { path: { thread_id: threadId }, query: { cursor } }),
    enabled: thread !== undefined,
  });

  // The thread's poll finds a reply whose live event was lost.
  const newestSequenceNumber = query.items?.[0]?.sequenceNumber;
  const isOutdated = newestSequenceNumber !== undefined && newestSequenceNumber < (thread?.lastSequenceNumber ?? 0);
  const { refetch } = query;
  useEffect(() => {
    if (isOnline && isOutdated) void refetch({ cancelRefetch: false });
  }, [isOnline, isOutdated, refetch]);

  return query;
}

export function useMarkThreadRead(threadId: string) {
  return useApiMutation({
    mutationFn: (sequenceNumber: number) =>
      api.post('/chat/threads/{thread_id}/read', { path: { thread_id: threadId }, body: { sequenceNumber } }),
    invalidates: ['chat', 'notifications'],
  });
}
