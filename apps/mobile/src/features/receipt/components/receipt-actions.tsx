import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services';
import { useApiMutation } from '@/shared/api';
import { Button, showToast } from '@/shared/components/ui';
import { useMoneyRestriction } from '@/shared/session';

import type { Receipt } from '@/shared/transactions';

function RefundButton({ transactionId }: { transactionId: string }) {
  const { t } = useTranslation('receipt');
  const restriction = useMoneyRestriction();
  return (
    <Button
      label={t('actions.refund')}
      variant="text"
      disabledReason={restriction?.message}
      onPress={() => router.push(`/receive/refund/${transactionId}`)}
    />
  );
}

interface ReceiptActionsProps {
  receipt: Receipt;
  documentRef: RefObject<View | null>;
}

export function ReceiptActions({ receipt, documentRef }: ReceiptActionsProps) {
  const { t } = useTranslation('receipt');
  const { sharing } = useServices();
  const { id, type, status } = receipt.transaction;
  const helpRoute = `/chat/new?transactionId=${id}`;
  const canReportMissingCash = type === 'withdrawal' && status === 'completed' && receipt.disputeStatus === null;

  const shareImage = useApiMutation({
    mutationFn: () => sharing.shareViewAsImage(documentRef),
    onError: () => showToast(t('actions.shareFailed'), { kind: 'error' }),
  });

  return (
    <>
      <Button
        label={t('actions.share')}
        icon={Share2}
        isLoading={shareImage.isPending}
        onPress={() => shareImage.mutate()}
      />
      <View className="flex-row flex-wrap justify-evenly">
        {receipt.isRefundable && <RefundButton transactionId={id} />}
        {canReportMissingCash && (
          <Button
            label={t('actions.missingCash')}
            variant="text"
            onPress={() => router.push(`${helpRoute}&subject=cash_not_dispensed`)}
          />
        )}
        <Button label={t('actions.help')} variant="text" onPress={() => router.push(helpRoute)} />
      </View>
    </>
  );
}
