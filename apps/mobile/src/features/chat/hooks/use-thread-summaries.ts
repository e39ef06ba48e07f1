import { useMemo } from 'react';

import { useThreads } from '../api/queries';
import { buildThreadSummaries } from '../lib/thread-summaries';
import { useOutboxStore } from '../lib/outbox-store';

/** The thread list's query, with the outbox merged into its items. */
export function useThreadSummaries() {
  const query = useThreads();
  const outboxMessages = useOutboxStore(({ messages }) => messages);
  const items = useMemo(() => buildThreadSummaries(query.items ?? [], outboxMessages), [query.items, outboxMessages]);
  return { ...query, items };
}
