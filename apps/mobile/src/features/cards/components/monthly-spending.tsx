import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PaymentCard } from '@/shared/cards';
import { Amount, ProgressBar, Text } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useDateFormat } from '@/shared/lib/use-date-format';

export function MonthlySpending({ card: { spentThisMonthCents, monthlyLimitCents } }: { card: PaymentCard }) {
  const { t } = useTranslation('cards');
  const { formatMonth } = useDateFormat();
  const formatAmount = useMaskedMoneyFormat();
  const title = t('spending.title', { month: formatMonth(new Date()) });
  const isLimitReached = monthlyLimitCents !== null && spentThisMonthCents >= monthlyLimitCents;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{title}</Text>
        <Text variant="caption">
          <Amount cents={spentThisMonthCents} variant="caption" weight="bold" color="text" />{' '}
          {monthlyLimitCents === null
            ? t('spending.withoutLimit')
            : t('spending.ofLimit', { limit: formatAmount(monthlyLimitCents) })}
        </Text>
      </View>
      {monthlyLimitCents !== null && (
        <ProgressBar
          progress={spentThisMonthCents / monthlyLimitCents}
          label={title}
          color={isLimitReached ? 'danger' : 'primary'}
        />
      )}
      {isLimitReached && (
        <Text variant="caption" color="danger">
          {t('spending.limitReached')}
        </Text>
      )}
    </View>
  );
}
