import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient, type Schemas } from '@/shared/api';

import type { ChatThread } from './types';

export const chatKeys = {
  unread: ['chat', 'unread'],
  threads: ['chat', 'threads'],
  thread: (threadId: string) => ['chat', 'thread', threadId],
  messages: (threadId: string) => ['chat', 'messages', threadId],
};

type Pages<Item> = InfiniteData<{ items: Item[]; nextCursor: string | null }>;

/** Removes any copy of `item` from a cached list and inserts it at the start. */
function moveToFront<Item extends { id: string }>(queryKey: QueryKey, item: Item): void {
  queryClient.setQueryData<Pages<Item>>(queryKey, (data) => {
    if (!data) return { pages: [{ items: [item], nextCursor: null }], pageParams: [null] };

    const pages = data.pages.map((page, index) => {
      const otherItems = page.items.filter(({ id }) => id !== item.id);
      return { ...page, items: index === 0 ? [item, ...otherItems] : otherItems };
    });
    return { ...data, pages };
  });
}

export function findCachedThread(threadId: string): ChatThread | undefined {
  const pages = queryClient.getQueryData<Pages<ChatThread>>(chatKeys.threads)?.pages ?? [];
  return pages.flatMap((page) => page.items).find((thread) => thread.id === threadId);
}

/** Shows an accepted message at once, so that it does not disappear between the outbox and the next refetch. */
export function cacheSentMessage({ message, thread }: Schemas['SendChatMessageResponse']): void {
  moveToFront(chatKeys.messages(thread.id), message);
  moveToFront(chatKeys.threads, thread);
  queryClient.setQueryData(chatKeys.thread(thread.id), thread);
}
