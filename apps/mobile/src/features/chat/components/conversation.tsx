import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';

import { useIsOnline } from '@/shared/api';
import { Banner, Screen } from '@/shared/components/ui';

import { useMessages } from '../api/queries';
import type { ChatThread, ThreadIdentity } from '../api/types';
import { useReadReceipt } from '../hooks/use-read-receipt';
import { buildConversationMessages, type ConversationMessage } from '../lib/conversation-messages';
import { enqueueMessage, type OutboxMessage } from '../lib/outbox-store';
import { AttachedTransaction } from './attached-transaction';
import { Composer } from './composer';
import { ConversationIntro, ConversationSkeleton, SafetyNotice, ThreadStatusNotice } from './conversation-notices';
import { MessageList } from './message-list';

/** What lies above the oldest loaded message: more to load, a failure to load it, or the start of the thread. */
function HistoryStatus({ query }: { query: ReturnType<typeof useMessages> }) {
  const { t } = useTranslation('chat');
  const hasFailed = query.isFetchNextPageError || query.isLoadingError;

  if (query.isLoading || query.isFetchingNextPage) return <ConversationSkeleton />;
  if (hasFailed) {
    const retry = query.data ? query.loadMore : () => void query.refetch();
    return <Banner tone="neutral" message={t('thread.historyUnavailable')} onPress={retry} />;
  }
  return query.hasNextPage ? null : <SafetyNotice />;
}

interface ConversationProps {
  identity: ThreadIdentity;
  /** Undefined until the server has accepted the first message. */
  storedThread: ChatThread | undefined;
  outboxMessages: OutboxMessage[];
}

export function Conversation({ identity, storedThread, outboxMessages }: ConversationProps) {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<ConversationMessage>>(null);
  const query = useMessages(identity.id, storedThread);
  const messages = useMemo(
    () => buildConversationMessages(query.items ?? [], outboxMessages),
    [query.items, outboxMessages],
  );
  useReadReceipt(identity.id, storedThread?.unreadCount ?? 0, query.items?.[0]?.sequenceNumber);

  const { id, subject, transactionId } = identity;
  const isEmpty = !storedThread && messages.length === 0;
  // An empty thread gets a new id each time it is opened, so its draft is found by what it is about.
  const draftKey = isEmpty ? `${subject}:${transactionId}` : id;

  function sendMessage(text: string): void {
    enqueueMessage({ id, subject, transactionId }, text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      title={t(`subjects.${subject}`)}
      layout="list"
      footer={<Composer draftKey={draftKey} onSend={sendMessage} />}
    >
      <View className="px-5">
        {!isOnline && <Banner icon={WifiOff} message={t('thread.offlineNotice')} className="mb-1" />}
        {transactionId ? <AttachedTransaction transactionId={transactionId} /> : null}
      </View>
      {isEmpty ? (
        <ConversationIntro thread={identity} />
      ) : (
        <MessageList
          ref={listRef}
          messages={messages}
          top={<HistoryStatus query={query} />}
          bottom={storedThread && messages[0]?.status === 'sent' ? <ThreadStatusNotice thread={storedThread} /> : null}
          onTopReached={query.loadMore}
        />
      )}
    </Screen>
  );
}
