import { router } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, OfflineBanner, PaginatedList, Screen } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { type SupportRequest, useOwnRequests } from '../api/queries';
import { StatusBadge } from '../components/request-badges';
import { openRequest } from '../lib/navigation';

function HistoryRow({ request }: { request: SupportRequest }) {
  const { formatDate } = useDateFormat();
  const formatAmount = useMaskedMoneyFormat();
  return (
    <ListRow
      icon={HandHeart}
      title={request.purpose}
      subtitle={`${formatAmount(request.amountCents)} · ${formatDate(request.createdAt)}`}
      detail={<StatusBadge status={request.status} />}
      onPress={() => openRequest(request.id)}
    />
  );
}

export function RequestHistoryScreen() {
  const { t } = useTranslation('support');
  const requests = useOwnRequests();

  return (
    <Screen title={t('history.title')} layout="list">
      <PaginatedList
        query={requests}
        header={<OfflineBanner query={requests} />}
        renderItem={(request) => <HistoryRow request={request} />}
        empty={
          <EmptyState
            icon={HandHeart}
            title={t('history.empty')}
            description={t('history.emptyHint')}
            action={{ label: t('ask.title'), onPress: () => router.dismissTo('/support?tab=ask') }}
          />
        }
      />
    </Screen>
  );
}
