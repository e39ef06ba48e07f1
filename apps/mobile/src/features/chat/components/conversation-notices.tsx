import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState, Icon, Skeleton, SkeletonGroup, Text } from '@/shared/components/ui';

import { isAwaitingReply } from '../api/queries';
import type { ChatThread, ThreadIdentity } from '../api/types';
import { SUBJECT_ICONS } from '../lib/subjects';

export function SafetyNotice() {
  const { t } = useTranslation('chat');

  return (
    <View className="flex-row items-center justify-center gap-1.5 pt-3">
      <Icon icon={ShieldCheck} color="mutedText" size={14} />
      <Text variant="caption" className="shrink">
        {t('intro.safety')}
      </Text>
    </View>
  );
}

export function ConversationIntro({ thread }: { thread: ThreadIdentity }) {
  const { t } = useTranslation('chat');
  const attachmentKey = thread.subject === 'cash_not_dispensed' ? 'intro.cash' : 'intro.transaction';

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-5">
      <EmptyState
        icon={SUBJECT_ICONS[thread.subject]}
        title={t('intro.title')}
        description={t(thread.transactionId ? attachmentKey : 'intro.general')}
      />
      <SafetyNotice />
    </ScrollView>
  );
}

export function ThreadStatusNotice({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  if (thread.status === 'open' && !isAwaitingReply(thread)) return null;

  return (
    <Text variant="caption" aria-live="polite" className="pt-4 text-center">
      {t(thread.status === 'resolved' ? 'thread.resolvedNotice' : 'thread.waitingNotice')}
    </Text>
  );
}

export function ConversationSkeleton() {
  return (
    <SkeletonGroup className="gap-3 py-3">
      <Skeleton className="h-16 w-3/5 self-end rounded-[20px]" />
      <Skeleton className="h-24 w-4/5 rounded-[20px]" />
      <Skeleton className="h-12 w-2/5 self-end rounded-[20px]" />
    </SkeletonGroup>
  );
}
