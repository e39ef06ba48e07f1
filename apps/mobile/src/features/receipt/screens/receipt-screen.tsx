import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Banner, OfflineBanner, QueryView, Screen, Skeleton, SkeletonGroup } from '@/shared/components/ui';

import { useReceipt } from '@/shared/transactions';
import { ReceiptActions } from '../components/receipt-actions';
import { ReceiptDocument } from '../components/receipt-document';

function ReceiptSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-4 pt-3">
      <Skeleton className="h-[72px] w-[72px] rounded-full" />
      <Skeleton className="h-4 w-36 rounded-full" />
      <Skeleton className="mb-6 h-9 w-44 rounded-field" />
      {Array.from({ length: 5 }, (_, index) => (
        <Skeleton key={index} className="my-1.5 h-4 w-full rounded-full" />
      ))}
    </SkeletonGroup>
  );
}

export function ReceiptScreen() {
  const { t } = useTranslation('receipt');
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const receiptQuery = useReceipt(transactionId);
  const documentRef = useRef<View>(null);

  return (
    <Screen
      navigation="close"
      onRefresh={receiptQuery.refetch}
      footer={receiptQuery.data && <ReceiptActions receipt={receiptQuery.data} documentRef={documentRef} />}
    >
      <QueryView query={receiptQuery} skeleton={<ReceiptSkeleton />}>
        {(receipt) => (
          <>
            <OfflineBanner query={receiptQuery} className="mb-2" />
            {receipt.disputeStatus && (
              <Banner
                tone={receipt.disputeStatus === 'open' ? 'warning' : 'neutral'}
                title={t(`dispute.${receipt.disputeStatus}.title`)}
                message={t(`dispute.${receipt.disputeStatus}.message`)}
                className="mb-2"
              />
            )}
            <ReceiptDocument receipt={receipt} ref={documentRef} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
