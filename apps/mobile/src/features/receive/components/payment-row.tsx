import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Text } from '@/shared/components/ui';
import { formatSignedMoney } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';

import type { ReceivedPayment } from '../api/payments';

export function openPaymentReceipt({ transactionId }: ReceivedPayment): void {
  router.push(`/receipt/${transactionId}`);
}

export function PaymentRow({ payment, hasReceiptLink = true }: { payment: ReceivedPayment; hasReceiptLink?: boolean }) {
  const { t } = useTranslation('receive');
  const { formatTimeOrDay } = useDateFormat();
  const payerName = payment.payerName ?? t('payment.unnamedPayer');

  return (
    <ListRow
      leading={<Avatar name={payerName} />}
      title={payerName}
      subtitle={[formatTimeOrDay(payment.settledAt), payment.payerInstitution].filter(Boolean).join(' · ')}
      detail={
        <Text variant="label" color="success" isTabular>
          {formatSignedMoney(payment.amountCents)}
        </Text>
      }
      onPress={hasReceiptLink ? () => openPaymentReceipt(payment) : undefined}
    />
  );
}
