import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/ui';

import { ConversationSkeleton } from '../components/conversation-notices';
import { useThreadSummaries } from '../hooks/use-thread-summaries';
import { isChatSubject } from '../lib/subjects';
import { buildNewThreadHref, buildThreadHref } from '../lib/thread-href';

/** The entry from other features. It continues the open thread about the same transaction, or starts a new one. */
export function NewThreadScreen() {
  const { t } = useTranslation('chat');
  const parameters = useLocalSearchParams<{ subject?: string; transactionId?: string }>();
  const { items: threads, isPending } = useThreadSummaries();

  const openThread = useEffectEvent(() => {
    const transactionId = parameters.transactionId || null;
    const defaultSubject = transactionId ? 'transaction' : 'other';
    const subject = isChatSubject(parameters.subject) ? parameters.subject : defaultSubject;
    const existingThread = threads.find(
      (thread) => thread.status === 'open' && thread.subject === subject && thread.transactionId === transactionId,
    );
    router.replace(existingThread ? buildThreadHref(existingThread) : buildNewThreadHref(subject, transactionId));
  });

  useEffect(() => {
    if (!isPending) openThread();
  }, [isPending]);

  return (
    <Screen title={t('title')}>
      <ConversationSkeleton />
    </Screen>
  );
}
