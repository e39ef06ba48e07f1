import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, OfflineBanner, PaginatedList, Screen } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { useMoneyRequests } from '../api/money-request-queries';
import { MoneyRequestRow } from '../components/money-request-row';

export function MoneyRequestListScreen() {
  const { t } = useTranslation('transfer', { keyPrefix: 'requests' });
  const moneyRequests = useMoneyRequests();
  const createAction = {
    label: t('new'),
    disabledReason: useMoneyRestriction({ ignore: ['pinLocked'] })?.message,
    onPress: () => router.push('/transfer/requests/new'),
  };

  return (
    <Screen title={t('title')} layout="list" actions={<IconButton icon={Plus} {...createAction} />}>
      <PaginatedList
        query={moneyRequests}
        header={<OfflineBanner query={moneyRequests} className="mb-2" />}
        renderItem={(moneyRequest) => <MoneyRequestRow moneyRequest={moneyRequest} />}
        empty={
          <EmptyState
            icon={HandCoins}
            title={t('empty.title')}
            description={t('empty.description')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
