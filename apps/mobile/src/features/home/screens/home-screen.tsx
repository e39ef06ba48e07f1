import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccounts } from '@/shared/accounts';
import { invalidateTopics } from '@/shared/api';
import { Avatar, IconButton, OfflineBanner, Screen, Touchable } from '@/shared/components/ui';
import { useHideBalanceStore } from '@/shared/lib/hide-balance';
import { getFirstName } from '@/shared/lib/names';
import { useNotificationSummary } from '@/shared/notifications';
import { useCurrentUser } from '@/shared/session';

import { Balance } from '../components/balance';
import { QuickActions } from '../components/quick-actions';
import { RecentTransactions } from '../components/recent-transactions';
import { StatusBanner } from '../components/status-banner';
import { SubAccounts } from '../components/sub-accounts';

function getTimeOfDay(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function HeaderActions() {
  const { t } = useTranslation('home');
  const { isBalanceHidden, toggleBalance } = useHideBalanceStore();
  const { data: summary } = useNotificationSummary();

  return (
    <>
      <IconButton
        icon={isBalanceHidden ? EyeOff : Eye}
        label={t(isBalanceHidden ? 'balance.show' : 'balance.hide')}
        isRepeatable
        onPress={toggleBalance}
      />
      <IconButton
        icon={Bell}
        label={t('notifications')}
        badgeCount={summary?.unreadCount}
        onPress={() => router.push('/notifications')}
      />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { name } = useCurrentUser();
  const accounts = useAccounts();

  return (
    <Screen
      isTab
      title={t(`greeting.${getTimeOfDay()}`, { name: getFirstName(name) })}
      leading={
        <Touchable aria-label={t('profile')} hitSlop={4} onPress={() => router.navigate('/profile')}>
          <Avatar name={name} tone="primary" size={40} />
        </Touchable>
      }
      actions={<HeaderActions />}
      onRefresh={() => invalidateTopics(['me', 'accounts', 'transactions', 'notifications', 'cards'])}
      className="gap-3"
    >
      <OfflineBanner query={accounts} />
      <StatusBanner />
      <View className="gap-4">
        <Balance />
        <QuickActions />
      </View>
      <SubAccounts />
      <RecentTransactions />
    </Screen>
  );
}
