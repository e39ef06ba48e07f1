import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/api';
import { Button, EmptyState, ListSkeleton, QueryFallback, Skeleton, SkeletonGroup } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { useMoneyRestriction } from '@/shared/session';

import { useWithdrawalLimits } from '../api/withdrawal-queries';
import { ActiveCodeStep } from '../components/active-code-step';
import { AmountStep } from '../components/amount-step';
import { NearestCashPointRow } from '../components/nearest-cash-point-row';
import { WithdrawFrame } from '../components/withdraw-frame';
import { useWithdrawalStep } from '../hooks/use-withdrawal-step';

interface ExpiredStepProps {
  amountCents: number;
  isConfirmed: boolean;
  onRestart: () => void;
}

function ExpiredStep({ amountCents, isConfirmed, onRestart }: ExpiredStepProps) {
  const { t } = useTranslation('withdrawals');
  const restriction = useMoneyRestriction();
  const description = t(isConfirmed ? 'expired.confirmed' : 'expired.unconfirmed', {
    amount: formatMoney(amountCents),
  });

  return (
    <WithdrawFrame
      footer={<Button label={t('expired.restart')} disabledReason={restriction?.message} onPress={onRestart} />}
    >
      <EmptyState icon={TimerOff} title={t('expired.title')} description={description} />
    </WithdrawFrame>
  );
}

function WithdrawSkeleton() {
  return (
    <>
      <SkeletonGroup className="mb-4">
        <Skeleton className="h-56 rounded-card" />
      </SkeletonGroup>
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function WithdrawScreen() {
  const { step, query, dismissExpiredCode } = useWithdrawalStep();
  const limitsQuery = useWithdrawalLimits();
  const isOnline = useIsOnline();

  if (step.name === 'active') return <ActiveCodeStep activeCode={step.activeCode} />;
  if (step.name === 'expired') return <ExpiredStep {...step} onRestart={dismissExpiredCode} />;
  if (step.name === 'loading') {
    return (
      <WithdrawFrame>
        <WithdrawSkeleton />
      </WithdrawFrame>
    );
  }

  // Offline, the amount step explains why it is disabled. Online, a failed read may be hiding an active code.
  const isCurrentKnown = query.data !== undefined || !isOnline;
  if (limitsQuery.data && isCurrentKnown) return <AmountStep limits={limitsQuery.data} latestCode={step.latestCode} />;
  return (
    <WithdrawFrame>
      <NearestCashPointRow />
      <QueryFallback query={isCurrentKnown ? limitsQuery : query} skeleton={<ListSkeleton rowCount={3} />} />
    </WithdrawFrame>
  );
}
