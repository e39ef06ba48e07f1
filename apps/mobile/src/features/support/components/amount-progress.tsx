import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/shared/components/ui';
import { formatCompactMoney } from '@/shared/lib/money';

interface AmountProgressProps {
  label: string;
  currentCents: number;
  totalCents: number;
  /** Goes at the right, below the bar. */
  caption: string;
  formatAmount?: (cents: number) => string;
}

/** A bar with "R$ 840 de R$ 1.200" below it. */
export function AmountProgress({
  label,
  currentCents,
  totalCents,
  caption,
  formatAmount = formatCompactMoney,
}: AmountProgressProps) {
  const { t } = useTranslation('support');
  return (
    <View className="gap-1.5">
      <ProgressBar label={label} progress={currentCents / totalCents} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" isTabular>
          <Text variant="caption" color="text" weight="bold" isTabular>
            {formatAmount(currentCents)}
          </Text>{' '}
          {t('ofTotal', { amount: formatAmount(totalCents) })}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </View>
  );
}
