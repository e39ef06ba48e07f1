import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateTopics } from '@/shared/api';
import {
  Avatar,
  DetailRow,
  EmptyState,
  ListRow,
  OfflineBanner,
  PaginatedList,
  QueryView,
  Screen,
  SectionHeader,
} from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';

import { type SupportPortfolio, type SupportShare, usePortfolio, useShares } from '../api/queries';
import { PortfolioChart } from '../components/portfolio-chart';
import { StatusBadge } from '../components/request-badges';
import { RequestSkeleton } from '../components/request-skeleton';

function PortfolioSummary({ portfolio }: { portfolio: SupportPortfolio }) {
  const { t } = useTranslation('support');
  const formatAmount = useMaskedMoneyFormat();
  return (
    <View className="gap-1">
      {portfolio.runningCents > 0 && <PortfolioChart months={portfolio.months} />}
      <View>
        <DetailRow label={t('portfolio.given')} value={formatAmount(portfolio.givenCents)} />
        <DetailRow label={t('returned')} value={formatAmount(portfolio.returnedCents)} />
        <DetailRow label={t('portfolio.expected')} value={formatAmount(portfolio.expectedReturnCents)} />
        <DetailRow
          label={t('portfolio.late')}
          value={formatAmount(portfolio.lateCents)}
          valueColor={portfolio.lateCents > 0 ? 'danger' : undefined}
        />
      </View>
      <SectionHeader title={t('portfolio.shares')} className="mt-2" />
    </View>
  );
}

function ShareRow({ share: { id, request, amountCents } }: { share: SupportShare }) {
  const formatAmount = useMaskedMoneyFormat();
  return (
    <ListRow
      leading={<Avatar name={request.requester.firstName} />}
      title={request.purpose}
      subtitle={`${request.requester.firstName} · ${formatAmount(amountCents)}`}
      detail={<StatusBadge status={request.status} />}
      onPress={() => router.push(`/support/shares/${id}`)}
    />
  );
}

export function PortfolioScreen() {
  const { t } = useTranslation('support');
  const portfolio = usePortfolio();
  const shares = useShares();

  const header = (
    <>
      <OfflineBanner query={shares} className="mb-3" />
      {Boolean(shares.items?.length) && (
        <QueryView query={portfolio} skeleton={<RequestSkeleton />} isCompact>
          {(data) => <PortfolioSummary portfolio={data} />}
        </QueryView>
      )}
    </>
  );
  return (
    <Screen title={t('portfolio.title')} layout="list">
      <PaginatedList
        query={shares}
        header={header}
        skeleton={<RequestSkeleton />}
        onRefresh={() => invalidateTopics(['support'])}
        renderItem={(share) => <ShareRow share={share} />}
        empty={
          <EmptyState
            icon={HeartHandshake}
            title={t('portfolio.empty')}
            description={t('give.introText')}
            action={{ label: t('give.browse'), onPress: () => router.dismissTo('/support?tab=give') }}
          />
        }
      />
    </Screen>
  );
}
