import { router, useLocalSearchParams } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ListSkeleton,
  OfflineBanner,
  PaginatedList,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import { useMerchant, useMerchantPayments } from '../api/queries';
import { FavoriteButton } from '../components/favorite-button';
import { MerchantPaymentRow } from '../components/merchant-payment-row';
import { MerchantSummary } from '../components/merchant-summary';

function MerchantSkeleton() {
  return (
    <SkeletonGroup className="gap-6">
      <View className="flex-row items-center gap-4">
        <Skeleton className="h-16 w-16 rounded-full" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-5 w-3/4 rounded-full" />
          <Skeleton className="h-3.5 w-1/2 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-20 rounded-card" />
    </SkeletonGroup>
  );
}

function MerchantFallback({ query }: { query: ReturnType<typeof useMerchant> }) {
  const { t } = useTranslation('merchants');
  if (!query.error?.isRefusal) return <QueryFallback query={query} skeleton={<MerchantSkeleton />} />;

  return (
    <EmptyState
      icon={Store}
      title={t('merchant.notFoundTitle')}
      description={query.error.message}
      action={{ label: t('checkout.openDirectory'), onPress: () => router.dismissTo('/merchants') }}
    />
  );
}

export function MerchantScreen() {
  const { t } = useTranslation('merchants');
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useMerchant(code);
  const paymentsQuery = useMerchantPayments(code);
  const restriction = useMoneyRestriction();
  const detail = query.data;

  if (!detail) {
    return (
      <Screen title={t('merchant.title')}>
        <MerchantFallback query={query} />
      </Screen>
    );
  }

  const unavailableReason = detail.merchant.isAccredited ? null : t('merchant.cannotBePaid');

  return (
    <Screen
      title={t('merchant.title')}
      layout="list"
      actions={<FavoriteButton code={code} isFavorite={detail.isFavorite} />}
      footer={
        <Button
          label={t('merchant.pay')}
          disabledReason={unavailableReason ?? restriction?.message}
          onPress={() => router.push(`/m/${detail.merchant.code}`)}
        />
      }
    >
      <PaginatedList
        query={paymentsQuery}
        header={
          <View className="gap-3">
            <OfflineBanner query={query} />
            {unavailableReason && <Banner message={unavailableReason} />}
            <MerchantSummary detail={detail} />
          </View>
        }
        renderItem={(payment) => <MerchantPaymentRow payment={payment} />}
        skeleton={<ListSkeleton rowCount={3} />}
        empty={
          <EmptyState
            isCompact
            icon={Receipt}
            title={t('payments.emptyTitle')}
            description={t('payments.emptyDescription')}
          />
        }
        onRefresh={() => Promise.all([query.refetch(), paymentsQuery.refetch()])}
      />
    </Screen>
  );
}
