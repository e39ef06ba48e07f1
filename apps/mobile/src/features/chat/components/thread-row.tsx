import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, IconCircle, Text, Touchable } from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { SUBJECT_ICONS } from '../lib/subjects';
import { buildThreadHref } from '../lib/thread-href';
import type { ThreadSummary } from '../lib/thread-summaries';

function ThreadBadge({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation('chat');

  if (thread.outboxStatus === 'refused') return <Badge tone="danger" label={t('message.refused')} />;
  if (thread.outboxStatus === 'queued') return <Badge tone="warning" label={t('message.queued')} />;
  if (thread.unreadCount > 0) {
    return (
      <View
        aria-label={t('thread.unread', { count: thread.unreadCount })}
        className="min-w-[22px] items-center rounded-full bg-primary px-1.5 py-0.5"
      >
        <Text variant="caption" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {thread.unreadCount}
        </Text>
      </View>
    );
  }
  return thread.status === 'resolved' ? <Badge tone="neutral" label={t('thread.resolved')} /> : null;
}

export function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation('chat');
  const { formatTimeOrDay } = useDateFormat();
  const isUnread = thread.unreadCount > 0;
  const text = thread.lastMessageText.replace(/\s+/g, ' ');

  return (
    <Touchable onPress={() => router.push(buildThreadHref(thread))}>
      <View className="flex-row items-center gap-3 border-b border-border py-3">
        <IconCircle icon={SUBJECT_ICONS[thread.subject]} tone={thread.status === 'open' ? 'primary' : 'neutral'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="label" weight={isUnread ? 'bold' : 'semibold'} numberOfLines={2} className="flex-1">
              {t(`subjects.${thread.subject}`)}
            </Text>
            <Text variant="caption" color={isUnread ? 'primary' : 'mutedText'} maxFontSizeMultiplier={1.2}>
              {formatTimeOrDay(thread.lastMessageAt)}
            </Text>
          </View>
          <View className="min-h-[22px] flex-row items-center gap-2">
            <Text variant="caption" color={isUnread ? 'text' : 'mutedText'} numberOfLines={1} className="flex-1">
              {thread.lastMessageSender === 'user' ? t('thread.ownPreview', { text }) : text}
            </Text>
            <ThreadBadge thread={thread} />
          </View>
        </View>
      </View>
    </Touchable>
  );
}
