import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, hasErrorCode, type Schemas } from '@/shared/api';
import { Button, IconCircle, ListRow, ListSkeleton, QueryView, Screen, showToast, Text } from '@/shared/components/ui';
import { useAmountMask } from '@/shared/lib/hide-balance';
import { useOfflineReason } from '@/shared/lib/use-offline-reason';
import { PinSheet } from '@/shared/pin';
import { clearSession } from '@/shared/session';

function Blockers({ blockers }: Schemas['ClosureResponse']) {
  const { t } = useTranslation('profile', { keyPrefix: 'closure' });
  const maskAmounts = useAmountMask();

  return (
    <View>
      <Text variant="title" role="heading" className="mb-3">
        {t('blockedHeading')}
      </Text>
      {blockers.map(({ code, message }) => (
        <View key={code} className="flex-row items-center gap-3 border-b border-border py-3">
          <IconCircle icon={CircleAlert} tone="warning" />
          <Text className="flex-1">{maskAmounts(message)}</Text>
        </View>
      ))}
    </View>
  );
}

function Consequences() {
  const { t } = useTranslation('profile', { keyPrefix: 'closure' });

  return (
    <View>
      <Text variant="title" role="heading" className="mb-3">
        {t('heading')}
      </Text>
      <ListRow icon={KeyRound} {...t('consequences.keys', { returnObjects: true })} />
      <ListRow icon={CreditCard} {...t('consequences.cards', { returnObjects: true })} />
      <ListRow icon={Archive} hasDivider={false} {...t('consequences.records', { returnObjects: true })} />
    </View>
  );
}

export function ClosureScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'closure' });
  const offlineReason = useOfflineReason();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  // The blockers follow the balances, so the query is refetched with them and never stored.
  const query = useQuery({
    queryKey: ['accounts', 'closure'],
    queryFn: () => api.get('/me/closure'),
    gcTime: 0,
    meta: { isPersisted: false },
  });

  async function closeAccount(pin: string): Promise<void> {
    try {
      await api.post('/me/closure', { body: { pin } });
      await clearSession();
      showToast(t('closed'), { kind: 'success' });
    } catch (error) {
      if (!hasErrorCode(error, 'account_not_closable')) throw error;
      await query.refetch();
      setIsPinSheetOpen(false);
    }
  }

  const closeButton = query.data && (
    <Button
      label={t('submit')}
      variant="danger"
      disabledReason={query.data.blockers.length > 0 ? t('blockedReason') : offlineReason}
      onPress={() => setIsPinSheetOpen(true)}
    />
  );

  return (
    <Screen title={t('title')} onRefresh={query.refetch} footer={closeButton}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ blockers }) => (blockers.length > 0 ? <Blockers blockers={blockers} /> : <Consequences />)}
      </QueryView>
      <PinSheet
        isOpen={isPinSheetOpen}
        title={t('pinTitle')}
        description={t('pinDescription')}
        onClose={() => setIsPinSheetOpen(false)}
        onSubmit={closeAccount}
      />
    </Screen>
  );
}
