import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/shared/api';
import { Banner, Button, Card, LargeAmount, OfflineBanner, QueryView, Screen, Text } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';

import { useShare } from '../api/queries';
import { AmountProgress } from '../components/amount-progress';
import { InstallmentList } from '../components/installment-list';
import { StatusBadge } from '../components/request-badges';
import { RequestSkeleton } from '../components/request-skeleton';
import { RequesterHeader } from '../components/requester-header';
import { ReturnComparison } from '../components/return-comparison';
import { isSolidarity } from '../hooks/use-request-text';
import { sumInstallments } from '../lib/installments';
import { openRequest } from '../lib/navigation';

function ShareDetail({ share, estimate, schedule }: Schemas['SupportShareDetailResponse']) {
  const { t } = useTranslation('support');
  const formatAmount = useMaskedMoneyFormat();
  const { request } = share;
  const name = request.requester.firstName;

  return (
    <>
      <RequesterHeader request={request} />
      <Card className="gap-3">
        <View>
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="caption" className="shrink">
              {isSolidarity(request) ? t('solidarityNoReturn') : t('share.given')}
            </Text>
            <StatusBadge status={request.status} />
          </View>
          <LargeAmount cents={share.amountCents} size="small" isBalance />
        </View>
        {request.status !== 'cancelled' && !isSolidarity(request) && <ReturnComparison {...estimate} />}
      </Card>
      {request.status === 'open' && (
        <>
          <Banner tone="neutral" message={t('share.openNotice', { name })} />
          <Button label={t('share.seeRequest')} variant="secondary" onPress={() => openRequest(request.id)} />
        </>
      )}
      {request.status === 'cancelled' && <Banner tone="neutral" message={t('share.refundedNotice')} />}
      {request.status === 'late' && <Banner tone="danger" message={t('share.lateNotice', { name })} />}
      {schedule.length > 0 && (
        <>
          <AmountProgress
            label={t('returned')}
            currentCents={share.returnedCents}
            totalCents={sumInstallments(schedule)}
            caption={t('share.returnedCaption')}
            formatAmount={formatAmount}
          />
          <InstallmentList schedule={schedule} />
        </>
      )}
    </>
  );
}

export function ShareScreen() {
  const { t } = useTranslation('support');
  const query = useShare(useLocalSearchParams<{ id: string }>().id);

  return (
    <Screen title={t('share.title')} className="gap-3" onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryView query={query} skeleton={<RequestSkeleton />}>
        {(detail) => <ShareDetail {...detail} />}
      </QueryView>
    </Screen>
  );
}
