import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { QueryFallback, Screen } from '@/shared/components/ui';

import { useThread } from '../api/queries';
import type { ThreadIdentity } from '../api/types';
import { Conversation } from '../components/conversation';
import { ConversationSkeleton } from '../components/conversation-notices';
import { isChatSubject } from '../lib/subjects';
import { useOutboxStore } from '../lib/outbox-store';

/** `subject` and `transactionId` are present when the route starts a new thread. */
type ThreadParameters = { threadId: string; subject?: string; transactionId?: string };

export function ThreadScreen() {
  const { t } = useTranslation('chat');
  const { threadId, subject, transactionId } = useLocalSearchParams<ThreadParameters>();
  const outboxMessages = useOutboxStore(
    useShallow(({ messages }) => messages.filter((message) => message.thread.id === threadId)),
  );

  const newThread: ThreadIdentity | undefined = isChatSubject(subject)
    ? { id: threadId, subject, transactionId: transactionId ?? null }
    : undefined;
  const query = useThread(threadId, { isNew: newThread !== undefined });
  const identity = query.data ?? newThread;

  if (identity) return <Conversation identity={identity} storedThread={query.data} outboxMessages={outboxMessages} />;
  return (
    <Screen title={t('title')}>
      <QueryFallback query={query} skeleton={<ConversationSkeleton />} />
    </Screen>
  );
}
