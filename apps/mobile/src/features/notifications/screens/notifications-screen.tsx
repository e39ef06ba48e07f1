import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api';
import {
  DayHeading,
  EmptyState,
  IconButton,
  navigateBack,
  OfflineBanner,
  PaginatedList,
  Screen,
  showToast,
} from '@/shared/components/ui';
import { useNotificationSummary } from '@/shared/notifications';

import { useMarkAllRead, useNotifications } from '../api/queries';
import { NotificationRow } from '../components/notification-row';
import { useOpenNotification } from '../hooks/use-open-notification';

function MarkAllReadButton() {
  const { t } = useTranslation('notifications');
  const { data: summary } = useNotificationSummary();
  const { mutate } = useMarkAllRead();
  if (!summary?.unreadCount) return null;

  const showError = (error: unknown) => showToast(getErrorMessage(error), { kind: 'error' });
  return (
    <IconButton icon={CheckCheck} label={t('markAllRead')} onPress={() => mutate(undefined, { onError: showError })} />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const notifications = useNotifications();
  const openNotification = useOpenNotification();

  return (
    <Screen title={t('title')} layout="list" actions={<MarkAllReadButton />}>
      <PaginatedList
        query={notifications}
        header={<OfflineBanner query={notifications} />}
        renderItem={(notification, previousNotification) => (
          <View>
            <DayHeading date={notification.createdAt} previousDate={previousNotification?.createdAt} />
            <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
          </View>
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            description={t('empty.description')}
            action={{ label: t('empty.action'), variant: 'secondary', onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
