import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Amount, Badge, EmptyState, ListRow, OfflineBanner, PaginatedList, Screen } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { useWithdrawalHistory, type WithdrawalCode } from '../api/withdrawal-queries';

const STATUS_STYLES = {
  active: { icon: Timer, tone: 'primary' },
  used: { icon: Banknote, tone: 'success' },
  expired: { icon: TimerOff, tone: 'neutral' },
  cancelled: { icon: X, tone: 'neutral' },
  reversed: { icon: Undo2, tone: 'warning' },
  partlyReversed: { icon: Undo2, tone: 'warning' },
} as const;

const openWithdraw = () => router.dismissTo('/withdraw');

function getDisplayedStatus({ status, amountCents, reversedCents }: WithdrawalCode): keyof typeof STATUS_STYLES {
  if (reversedCents === 0) return status;
  return reversedCents === amountCents ? 'reversed' : 'partlyReversed';
}

function WithdrawalCodeRow({ withdrawalCode }: { withdrawalCode: WithdrawalCode }) {
  const { t } = useTranslation('withdrawals');
  const { formatRelativeDay } = useDateFormat();
  const { status, createdAt, amountCents, cashPointName, transactionId } = withdrawalCode;
  const displayedStatus = getDisplayedStatus(withdrawalCode);
  const { icon, tone } = STATUS_STYLES[displayedStatus];

  const openReceipt = () => router.push(`/receipt/${transactionId}`);
  const handlePress = { active: openWithdraw, used: openReceipt, expired: undefined, cancelled: undefined }[status];

  return (
    <ListRow
      icon={icon}
      title={cashPointName ?? t('history.code')}
      subtitle={`${formatRelativeDay(createdAt)} · ${formatTime(createdAt)}`}
      onPress={handlePress}
      detail={
        <>
          <Amount cents={amountCents} variant="label" color={handlePress ? 'text' : 'mutedText'} />
          <Badge label={t(`history.status.${displayedStatus}`)} tone={tone} />
        </>
      }
    />
  );
}

export function WithdrawalHistoryScreen() {
  const { t } = useTranslation('withdrawals');
  const query = useWithdrawalHistory();

  return (
    <Screen title={t('history.title')} layout="list">
      <PaginatedList
        query={query}
        header={<OfflineBanner query={query} className="mb-2" />}
        renderItem={(withdrawalCode) => <WithdrawalCodeRow withdrawalCode={withdrawalCode} />}
        empty={
          <EmptyState
            icon={Banknote}
            title={t('history.empty.title')}
            description={t('history.empty.description')}
            action={{ label: t('map.generateCode'), onPress: openWithdraw }}
          />
        }
      />
    </Screen>
  );
}
