import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, ProgressBar, Text } from '@/shared/components/ui';

import type { SupportReturn } from '../api/queries';

/** The expected return beside the savings yield, as two bars on one scale. */
export function ReturnComparison({ expectedReturnCents, savingsReturnCents }: SupportReturn) {
  const { t } = useTranslation('support');
  const scaleCents = Math.max(expectedReturnCents, savingsReturnCents, 1);
  const bars = [
    { label: t('expectedReturn'), cents: expectedReturnCents, color: 'primary' },
    { label: t('savingsReturn'), cents: savingsReturnCents, color: 'accent' },
  ] as const;

  return (
    <View className="gap-2">
      {bars.map(({ label, cents, color }) => (
        <View key={color} className="gap-1">
          <View className="flex-row justify-between gap-3">
            <Text variant="caption" className="shrink">
              {label}
            </Text>
            <Amount cents={cents} variant="caption" color="text" weight="bold" />
          </View>
          <ProgressBar label={label} progress={cents / scaleCents} color={color} />
        </View>
      ))}
    </View>
  );
}
