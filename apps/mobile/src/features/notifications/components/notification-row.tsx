import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Text } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';
import { useAmountMask } from '@/shared/lib/hide-balance';

import type { Notification } from '../api/queries';
import { SUBJECTS } from '../lib/subjects';

export function NotificationRow({ notification, onPress }: { notification: Notification; onPress: () => void }) {
  const { t } = useTranslation('notifications');
  const maskAmounts = useAmountMask();
  const { title, body, subjectType, isRead, createdAt } = notification;

  return (
    <ListRow
      title={maskAmounts(title)}
      subtitle={maskAmounts(body)}
      icon={SUBJECTS[subjectType].icon}
      tone={isRead ? 'neutral' : 'primary'}
      trailing={
        <View className="items-end gap-1.5 self-start pt-1">
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {formatTime(createdAt)}
          </Text>
          {!isRead && <View role="img" aria-label={t('unread')} className="h-2.5 w-2.5 rounded-full bg-primary" />}
        </View>
      }
      onPress={onPress}
    />
  );
}
