import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '@/shared/accounts';
import { Card, ProgressBar, Text } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { calculateGoalPlan } from '../lib/goal-plan';
import { GoalCelebration } from './goal-celebration';

export function GoalProgress({ account, goalCents }: { account: Account; goalCents: number }) {
  const { t } = useTranslation('subAccounts');
  const { formatDate } = useDateFormat();
  const formatAmount = useMaskedMoneyFormat();
  const { balanceCents, goalDate } = account;
  const plan = calculateGoalPlan({ balanceCents, goalCents, goalDate });
  const percentage = Math.min(100, Math.floor((100 * balanceCents) / goalCents));

  return (
    <Card className="gap-2.5">
      {plan.kind === 'reached' && (
        <View className="flex-row items-center gap-3 pb-1" aria-live="polite">
          <GoalCelebration />
          <View className="flex-1">
            <Text variant="heading">{t('goal.reachedTitle')}</Text>
            <Text variant="caption">{t('goal.reachedDescription', { amount: formatAmount(balanceCents) })}</Text>
          </View>
        </View>
      )}
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" color={plan.kind === 'reached' ? 'success' : 'primary'} isTabular>
          {percentage}%
        </Text>
        <Text variant="caption">{t('goal.target', { amount: formatAmount(goalCents) })}</Text>
      </View>
      <ProgressBar
        progress={balanceCents / goalCents}
        label={t('goal.progress')}
        color={plan.kind === 'reached' ? 'success' : 'primary'}
      />
      {plan.kind !== 'reached' && (
        <Text variant="caption" color="text">
          {t(`goal.plans.${plan.kind}`, {
            remaining: formatAmount(plan.remainingCents),
            monthly: plan.kind === 'monthly' ? formatAmount(plan.monthlyCents) : '',
            date: goalDate ? formatDate(goalDate) : '',
          })}
        </Text>
      )}
    </Card>
  );
}
