import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Amount, Avatar, Badge, ListRow, type IconComponent } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';
import { useDateFormat } from '@/shared/lib/use-date-format';

import type { Transaction, TransactionType } from './queries';
import { useCounterpartyName } from './use-counterparty-name';

// A transfer between users has no icon: it shows the other person's initials.
const TYPE_ICONS: Record<TransactionType, IconComponent | undefined> = {
  pix_in: ArrowDownLeft,
  pix_out: Send,
  p2p_in: undefined,
  p2p_out: undefined,
  bill: Barcode,
  withdrawal: Banknote,
  card: CreditCard,
  merchant: Store,
  support_out: HeartHandshake,
  support_in: HeartHandshake,
  repayment: CalendarCheck,
  internal: ArrowLeftRight,
  salary_in: BriefcaseBusiness,
  refund: Undo2,
};

const STATUS_TONES = {
  pending: 'warning',
  reserved: 'warning',
  failed: 'danger',
  reversed: 'neutral',
  expired: 'neutral',
  cancelled: 'neutral',
} as const;

/** A reservation for cash or a card purchase is neither processing nor, once released, an error. */
function getDisplayedStatus({ status, type, details }: Transaction): keyof typeof STATUS_TONES | null {
  if (status === 'completed') return null;
  if (status === 'reversed' || (type !== 'withdrawal' && type !== 'card')) return status;
  if (status === 'pending') return 'reserved';
  return details.failureReason === 'expired' ? 'expired' : 'cancelled';
}

function TransactionAmount({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('transactions');
  const { amountCents, direction, status } = transaction;
  const isVoid = status === 'failed' || status === 'reversed';
  const displayedStatus = getDisplayedStatus(transaction);
  const directionColor = direction === 'in' ? 'success' : 'text';

  return (
    <>
      <Amount
        cents={direction === 'in' ? amountCents : -amountCents}
        isSigned
        color={isVoid ? 'mutedText' : directionColor}
        style={status === 'failed' && { textDecorationLine: 'line-through' }}
      />
      {displayedStatus && <Badge tone={STATUS_TONES[displayedStatus]} label={t(`statuses.${displayedStatus}`)} />}
    </>
  );
}

interface TransactionRowProps {
  transaction: Transaction;
  /** Under a day heading the row shows the time instead of the day. */
  isGroupedByDay?: boolean;
  hasDivider?: boolean;
}

/** A statement row, which opens its receipt, or the cash code of a pending withdrawal. */
export function TransactionRow({ transaction, isGroupedByDay = false, hasDivider }: TransactionRowProps) {
  const { t } = useTranslation('transactions');
  const { formatTimeOrDay } = useDateFormat();
  const name = useCounterpartyName(transaction);
  const { id, type, note, createdAt } = transaction;
  const hasActiveCode = type === 'withdrawal' && transaction.status === 'pending';
  const icon = TYPE_ICONS[type];
  const time = isGroupedByDay ? formatTime(createdAt) : formatTimeOrDay(createdAt);

  return (
    <ListRow
      title={name}
      subtitle={`${note ?? t(`types.${type}`)} · ${time}`}
      subtitleLineCount={2}
      icon={icon}
      leading={icon ? undefined : <Avatar name={name} />}
      detail={<TransactionAmount transaction={transaction} />}
      hasDivider={hasDivider}
      onPress={() => router.push(hasActiveCode ? '/withdraw' : `/receipt/${id}`)}
    />
  );
}
