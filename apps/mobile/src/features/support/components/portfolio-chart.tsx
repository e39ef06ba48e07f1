import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, BarChart, Card, Text } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useDateFormat } from '@/shared/lib/use-date-format';

import type { SupportPortfolio } from '../api/queries';

function LegendItem({ label, cents, dotClass }: { label: string; cents: number; dotClass: string }) {
  return (
    <View>
      <View className="flex-row items-center gap-1.5">
        <View className={`h-2 w-2 rounded-full ${dotClass}`} />
        <Text variant="caption">{label}</Text>
      </View>
      <Amount cents={cents} variant="heading" />
    </View>
  );
}

/** The return of the coming months beside the savings yield. The legend follows the finger. */
export function PortfolioChart({ months }: Pick<SupportPortfolio, 'months'>) {
  const { t } = useTranslation('support');
  const { formatMonth, formatShortMonth } = useDateFormat();
  const formatAmount = useMaskedMoneyFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedMonth = selectedIndex === null ? undefined : months[selectedIndex];
  const shownMonths = selectedMonth ? [selectedMonth] : months;
  const expectedCents = shownMonths.reduce((total, month) => total + month.expectedReturnCents, 0);
  const savingsCents = shownMonths.reduce((total, month) => total + month.savingsReturnCents, 0);
  const period = selectedMonth
    ? t('portfolio.inMonth', { month: formatMonth(selectedMonth.month) })
    : t('portfolio.comingMonths', { monthCount: months.length });

  return (
    <Card className="gap-2">
      <Text variant="label">{period}</Text>
      <View className="flex-row flex-wrap gap-x-6 gap-y-1">
        <LegendItem label={t('expectedReturn')} cents={expectedCents} dotClass="bg-primary" />
        <LegendItem label={t('savingsReturn')} cents={savingsCents} dotClass="bg-accent" />
      </View>
      <BarChart
        label={t('portfolio.chart')}
        groups={months.map((month) => ({
          label: formatShortMonth(month.month),
          values: [month.expectedReturnCents, month.savingsReturnCents],
        }))}
        seriesColors={['primary', 'accent']}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
        valueText={t('portfolio.chartValue', {
          period,
          expected: formatAmount(expectedCents),
          savings: formatAmount(savingsCents),
        })}
      />
    </Card>
  );
}
