import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Amount, Avatar, Badge, ListRow, type Tone } from '@/shared/components/ui';
import { useDateFormat } from '@/shared/lib/use-date-format';

import type { MoneyRequest } from '../api/money-request-queries';

const STATUS_TONES: Record<MoneyRequest['status'], Tone> = {
  open: 'warning',
  paid: 'success',
  declined: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function MoneyRequestBadge({ moneyRequest: { status, isIncoming } }: { moneyRequest: MoneyRequest }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'requests.status' });
  return <Badge label={t(status === 'open' && isIncoming ? 'toPay' : status)} tone={STATUS_TONES[status]} />;
}

export function MoneyRequestRow({ moneyRequest }: { moneyRequest: MoneyRequest }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'requests' });
  const { formatTimeOrDay } = useDateFormat();
  const { id, counterparty, isIncoming, amountCents, createdAt } = moneyRequest;

  return (
    <ListRow
      title={counterparty}
      subtitle={`${t(isIncoming ? 'incoming' : 'outgoing')} · ${formatTimeOrDay(createdAt)}`}
      leading={<Avatar name={counterparty} />}
      detail={
        <>
          <Amount cents={amountCents} variant="label" />
          <MoneyRequestBadge moneyRequest={moneyRequest} />
        </>
      }
      onPress={() => router.push(`/transfer/requests/${id}`)}
    />
  );
}
