import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, DetailRow, IconCircle, LargeAmount, Sheet, Text } from '@/shared/components/ui';
import { formatMoney, formatRate } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { formatOriginalAmount } from '@/shared/transactions';

import type { CardPurchase } from '../api/queries';
import type { DeclineFix } from '../hooks/use-decline-fix';
import { getPurchaseIcon } from '../lib/purchase-icon';
import { getPurchaseState, PURCHASE_STATE_COLORS } from '../lib/purchase-state';

function ConversionRows({ purchase }: { purchase: CardPurchase }) {
  const { t } = useTranslation('cards');
  const originalAmount = formatOriginalAmount(purchase);
  if (!originalAmount || purchase.iofRate === null) return null;

  const isSettled = purchase.status === 'settled';
  return (
    <>
      <DetailRow label={t('purchase.originalAmount')} value={originalAmount} />
      <DetailRow
        label={t(isSettled ? 'purchase.conversion' : 'purchase.estimatedConversion')}
        value={formatMoney(purchase.amountCents - purchase.iofCents)}
      />
      <DetailRow
        label={t('purchase.iof', { rate: formatRate(purchase.iofRate) })}
        value={formatMoney(purchase.iofCents)}
      />
      <Text variant="caption" className="mt-3">
        {t(isSettled ? 'purchase.finalRateNote' : 'purchase.estimateNote')}
      </Text>
    </>
  );
}

interface PurchaseSheetProps {
  purchase: CardPurchase;
  fix: DeclineFix | null;
  onClose: () => void;
}

export function PurchaseSheet({ purchase, fix, onClose }: PurchaseSheetProps) {
  const { t } = useTranslation('cards');
  const { formatDateTime } = useDateFormat();
  const { declineReason, refundedCents, shortfallCents, transactionId } = purchase;
  const state = getPurchaseState(purchase);
  const receiptAction = { label: t('purchase.receipt'), onPress: () => router.push(`/receipt/${transactionId}`) };
  // Unfreezing opens another sheet, which iOS may not present while it dismisses this one. The row offers it.
  const fixAction = declineReason === 'card_frozen' ? null : fix;
  const action = transactionId ? receiptAction : fixAction;

  const footer = action && (
    <Button
      label={action.label}
      variant={fix ? 'primary' : 'secondary'}
      onPress={() => {
        onClose();
        action.onPress();
      }}
    />
  );

  return (
    <Sheet isOpen onClose={onClose} footer={footer}>
      <View className="items-center pb-3">
        <IconCircle icon={getPurchaseIcon(purchase)} size={52} />
        <Text variant="heading" role="heading" className="mt-2 text-center">
          {purchase.merchantName}
        </Text>
        <LargeAmount cents={purchase.amountCents} />
        <Text variant="caption">{formatDateTime(purchase.createdAt)}</Text>
      </View>
      {declineReason && <Banner tone="danger" message={t(`declineDetails.${declineReason}`)} className="mb-1" />}
      <DetailRow
        label={t('purchase.state')}
        value={t(`purchaseStates.${state}`)}
        valueColor={PURCHASE_STATE_COLORS[state]}
      />
      {refundedCents > 0 && <DetailRow label={t('purchase.refunded')} value={formatMoney(refundedCents)} />}
      {shortfallCents > 0 && <DetailRow label={t('purchase.shortfall')} value={formatMoney(shortfallCents)} />}
      <ConversionRows purchase={purchase} />
      {state === 'held' && (
        <Text variant="caption" className="mt-3">
          {t('purchase.holdNote')}
        </Text>
      )}
    </Sheet>
  );
}
