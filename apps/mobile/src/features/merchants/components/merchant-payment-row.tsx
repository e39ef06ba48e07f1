import { router } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Amount, ListRow } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useDateFormat } from '@/shared/lib/use-date-format';

import type { MerchantPayment } from '../api/types';

export function MerchantPaymentRow({ payment }: { payment: MerchantPayment }) {
  const { t } = useTranslation('merchants');
  const { formatRelativeDay } = useDateFormat();
  const formatMaskedMoney = useMaskedMoneyFormat();
  const { amountCents, refundedCents, orderReference, createdAt } = payment;

  const isFullyRefunded = refundedCents === amountCents;
  const refundText = isFullyRefunded
    ? t('payments.refunded')
    : t('payments.partlyRefunded', { amount: formatMaskedMoney(refundedCents) });
  const subtitleParts = [
    formatTime(createdAt),
    orderReference && t('payments.order', { orderReference }),
    refundedCents > 0 && refundText,
  ];

  return (
    <ListRow
      icon={refundedCents > 0 ? Undo2 : Receipt}
      title={formatRelativeDay(createdAt)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      detail={
        <Amount
          cents={amountCents}
          color={isFullyRefunded ? 'mutedText' : 'text'}
          style={isFullyRefunded && { textDecorationLine: 'line-through' }}
        />
      }
      onPress={() => router.push(`/receipt/${payment.transactionId}`)}
    />
  );
}
