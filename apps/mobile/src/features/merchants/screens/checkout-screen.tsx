import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/shared/api';
import { EmptyState, ListSkeleton, QueryFallback, Screen, Skeleton, SkeletonGroup } from '@/shared/components/ui';

import { useCheckout } from '../api/queries';
import type { MerchantLinkParams } from '../api/types';
import { MerchantPaymentFlow } from '../components/merchant-payment-flow';

function CheckoutSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <SkeletonGroup className="items-center gap-3 pt-28">
        <Skeleton className="h-12 w-44 rounded-field" />
        <Skeleton className="h-3 w-36 rounded-full" />
      </SkeletonGroup>
    </>
  );
}

function CheckoutRefusal({ error }: { error: ApiError }) {
  const { t } = useTranslation('merchants');
  const isOrderPaid = error.code === 'order_already_paid';
  const transactionId = error.getStringDetail('transactionId');
  const action = transactionId
    ? { label: t('checkout.openReceipt'), onPress: () => router.replace(`/receipt/${transactionId}`) }
    : { label: t('checkout.openDirectory'), onPress: () => router.replace('/merchants') };

  return (
    <EmptyState
      icon={isOrderPaid ? CircleCheck : Store}
      title={t(isOrderPaid ? 'checkout.orderPaidTitle' : 'checkout.refusedTitle')}
      description={error.message}
      action={action}
    />
  );
}

/** Where a merchant's link leads. Nothing in the link can go further than this review. */
export function CheckoutScreen() {
  const { t } = useTranslation('merchants');
  const { code, amount, order } = useLocalSearchParams<MerchantLinkParams>();
  const query = useCheckout({ code, amount, order });

  // A link opened over this screen replaces its parameters, and must not inherit a typed amount or an open review.
  if (query.data) return <MerchantPaymentFlow key={[code, amount, order].join()} checkout={query.data} />;
  return (
    <Screen title={t('checkout.title')}>
      {query.error?.isRefusal ? (
        <CheckoutRefusal error={query.error} />
      ) : (
        <QueryFallback query={query} skeleton={<CheckoutSkeleton />} />
      )}
    </Screen>
  );
}
