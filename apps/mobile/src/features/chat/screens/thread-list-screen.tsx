import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, IconButton, OfflineBanner, PaginatedList, Screen, Sheet } from '@/shared/components/ui';

import type { ChatSubject } from '../api/types';
import { SubjectList } from '../components/subject-list';
import { ThreadRow } from '../components/thread-row';
import { useThreadSummaries } from '../hooks/use-thread-summaries';
import { buildNewThreadHref } from '../lib/thread-href';

export function ThreadListScreen() {
  const { t } = useTranslation('chat');
  const query = useThreadSummaries();
  const [isChoosingSubject, setIsChoosingSubject] = useState(false);

  function startThread(subject: ChatSubject): void {
    setIsChoosingSubject(false);
    router.push(buildNewThreadHref(subject));
  }

  return (
    <Screen
      isTab
      title={t('title')}
      layout="list"
      actions={
        <IconButton
          icon={Plus}
          variant="secondary"
          className="mr-2"
          label={t('newThread')}
          onPress={() => setIsChoosingSubject(true)}
        />
      }
    >
      <PaginatedList
        query={query}
        header={<OfflineBanner query={query} className="mb-1" />}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <View>
            <EmptyState isCompact icon={MessageCircle} title={t('empty.title')} description={t('empty.description')} />
            <SubjectList onSelect={startThread} />
          </View>
        }
      />
      <Sheet isOpen={isChoosingSubject} title={t('chooseSubject')} onClose={() => setIsChoosingSubject(false)}>
        <SubjectList onSelect={startThread} />
      </Sheet>
    </Screen>
  );
}
