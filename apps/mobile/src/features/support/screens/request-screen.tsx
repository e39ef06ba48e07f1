import { router, useLocalSearchParams } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/shared/api';
import { Button, EmptyState, OfflineBanner, QueryView, Screen } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { type SupportRequestDetail, useSupportRequest } from '../api/queries';
import { OwnRequest } from '../components/own-request';
import { RequestSkeleton } from '../components/request-skeleton';
import { SupporterRequest } from '../components/supporter-request';

function FundButton({ detail: { request, maximumShareCents } }: { detail: SupportRequestDetail }) {
  const { t } = useTranslation('support');
  const restriction = useMoneyRestriction();
  return (
    <Button
      label={t('fund.title', { name: request.requester.firstName })}
      disabledReason={restriction?.message ?? (maximumShareCents === 0 ? t('fund.allowanceUsed') : null)}
      onPress={() => router.push(`/support/fund/${request.id}`)}
    />
  );
}

export function RequestScreen() {
  const { t } = useTranslation('support');
  const query = useSupportRequest(useLocalSearchParams<{ id: string }>().id);

  if (hasErrorCode(query.error, 'support_request_unavailable')) {
    return (
      <Screen title={t('request.title')}>
        <EmptyState
          icon={HeartHandshake}
          title={t('request.unavailable')}
          description={t('request.unavailableHint')}
          action={{ label: t('give.browse'), onPress: () => router.dismissTo('/support?tab=give') }}
        />
      </Screen>
    );
  }

  const detail = query.data;
  const canFund = detail?.request.status === 'open' && !detail.repayment;
  return (
    <Screen
      title={detail?.repayment ? t('own.title') : t('request.title')}
      className="gap-3"
      onRefresh={query.refetch}
      footer={canFund && <FundButton detail={detail} />}
    >
      <OfflineBanner query={query} />
      <QueryView query={query} skeleton={<RequestSkeleton />}>
        {(data) =>
          data.repayment ? <OwnRequest detail={data} repayment={data.repayment} /> : <SupporterRequest detail={data} />
        }
      </QueryView>
    </Screen>
  );
}
