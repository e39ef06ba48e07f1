import { clsx } from 'clsx';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, BrandMark, Card, DetailRow, QrCode, Text, useIsTextLarge } from '@/shared/components/ui';

import type { Receipt } from '@/shared/transactions';
import { useIdentifierRows, usePartyRows, usePurposeRows, type ReceiptRow } from '../hooks/use-receipt-rows';
import { ReceiptSummary } from './receipt-summary';

function Rows({ rows }: { rows: ReceiptRow[] }) {
  return (
    <View>
      {rows.map(({ label, value, isCopyable }, index) =>
        value ? <DetailRow key={index} label={label} value={value} copyText={isCopyable ? value : undefined} /> : null,
      )}
    </View>
  );
}

function Verification({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('receipt');
  const isMerchantPayment = receipt.transaction.type === 'merchant';
  const isTextLarge = useIsTextLarge();

  return (
    <Card className={clsx('items-center gap-3', !isTextLarge && 'flex-row')}>
      <QrCode value={receipt.verificationUrl} label={t('verification.qrLabel')} size={isMerchantPayment ? 112 : 80} />
      <View className={isTextLarge ? 'self-stretch' : 'flex-1'}>
        <Text variant="caption">{t('verification.code')}</Text>
        <Text variant="label" selectable>
          {receipt.verificationCode}
        </Text>
        <Text variant="caption" className="mt-1">
          {t(isMerchantPayment ? 'verification.merchantHint' : 'verification.hint')}
        </Text>
      </View>
    </Card>
  );
}

/** Everything that the shared image contains. It has its own background and margins for that reason. */
export function ReceiptDocument({ receipt, ref }: { receipt: Receipt; ref: Ref<View> }) {
  const { t } = useTranslation('receipt');
  const { transaction } = receipt;
  const summaryRows = [...usePartyRows(receipt), ...usePurposeRows(receipt)];
  const identifierRows = useIdentifierRows(receipt);
  const isMerchantPayment = transaction.type === 'merchant';
  const isEstimate = transaction.status === 'pending' && transaction.details.originalCurrency !== null;

  return (
    <View ref={ref} collapsable={false} className="-mx-5 gap-4 bg-background px-5 py-3">
      <ReceiptSummary transaction={transaction} />
      {isEstimate && <Banner tone="neutral" message={t('estimate')} />}
      {isMerchantPayment && <Verification receipt={receipt} />}
      <Rows rows={summaryRows} />
      {!isMerchantPayment && <Verification receipt={receipt} />}
      <Rows rows={identifierRows} />
      <View className="flex-row items-center justify-center gap-2">
        <BrandMark size={18} />
        <Text variant="caption">{t('footer')}</Text>
      </View>
    </View>
  );
}
