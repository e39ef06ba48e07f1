import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, LargeAmount, Text } from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';
import type { Transaction } from '@/shared/transactions';

const STATUS_STYLES = {
  completed: { icon: Check, backgroundClass: 'bg-success', color: 'onPrimary' },
  pending: { icon: Clock, backgroundClass: 'bg-warning-soft', color: 'warning' },
  failed: { icon: X, backgroundClass: 'bg-danger-soft', color: 'danger' },
  reversed: { icon: Undo2, backgroundClass: 'bg-muted', color: 'text' },
} as const;

function useOutcomeText({ status, type, direction }: Transaction): { title: string; description?: string } {
  const { t } = useTranslation('receipt');
  if (status === 'completed') {
    const isDirectional = type === 'repayment' || type === 'refund';
    return { title: t(isDirectional ? `completed.${type}_${direction}` : `completed.${type}`) };
  }
  const isReservation = status !== 'reversed' && (type === 'withdrawal' || type === 'card');
  const key = isReservation ? (`${status}_${type}` as const) : status;
  return { title: t(`outcomes.${key}.title`), description: t(`outcomes.${key}.description`) };
}

/** The outcome, amount and time. A merchant payment is larger, to be read across a counter. */
export function ReceiptSummary({ transaction }: { transaction: Transaction }) {
  const { formatDateTime } = useDateFormat();
  const { title, description } = useOutcomeText(transaction);
  const { icon, backgroundClass, color } = STATUS_STYLES[transaction.status];
  const isMerchantPayment = transaction.type === 'merchant';

  return (
    <View className="items-center">
      <View className={clsx('h-[72px] w-[72px] items-center justify-center rounded-full', backgroundClass)}>
        <Icon icon={icon} color={color} size={38} />
      </View>
      <Text variant="heading" role="heading" aria-live="polite" className="mt-3.5 text-center">
        {title}
      </Text>
      <LargeAmount
        cents={transaction.amountCents}
        size={isMerchantPayment ? 'large' : 'medium'}
        color={transaction.status === 'failed' ? 'mutedText' : 'text'}
      />
      {isMerchantPayment && (
        <Text variant="title" className="mb-1 text-center">
          {transaction.counterparty}
        </Text>
      )}
      <Text variant="caption">{formatDateTime(transaction.createdAt)}</Text>
      {description ? (
        <Text color="mutedText" className="mt-2 text-center">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
