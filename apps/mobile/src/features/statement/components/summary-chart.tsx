import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, BarChart, Card, Skeleton, SkeletonGroup, Text } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { useStatementSummary } from '../api/queries';
import { type ChartGroup, groupBuckets, type Summary } from '../lib/chart-groups';
import type { StatementFilters } from '../lib/filters';

function Total({ label, cents, dotClassName }: { label: string; cents: number; dotClassName: string }) {
  return (
    <View accessible className="min-w-[108px]">
      <View className="flex-row items-center gap-1.5">
        <View className={clsx('h-2 w-2 rounded-full', dotClassName)} />
        <Text variant="caption">{label}</Text>
      </View>
      <Amount cents={cents} variant="heading" />
    </View>
  );
}

function useChartLabels(interval: Summary['interval']) {
  const { formatWeekday, formatShortMonth, formatDayMonth } = useDateFormat();
  const formatMonthYear = (date: string) => `${formatShortMonth(date)} ${date.slice(0, 4)}`;
  const formatBucketDate = interval === 'month' ? formatMonthYear : formatDayMonth;

  function formatAxisLabel({ firstDate }: ChartGroup, hasMergedDays: boolean): string {
    if (interval === 'month') return formatShortMonth(firstDate);
    return hasMergedDays ? formatDayMonth(firstDate) : formatWeekday(firstDate);
  }

  function formatPeriod(firstDate: string, lastDate: string): string {
    if (firstDate === lastDate) return formatBucketDate(firstDate);
    return `${formatBucketDate(firstDate)} – ${formatBucketDate(lastDate)}`;
  }

  return { formatAxisLabel, formatPeriod };
}

function SummaryCard({ summary }: { summary: Summary }) {
  const { t } = useTranslation('statement');
  const formatAmount = useMaskedMoneyFormat();
  const { formatAxisLabel, formatPeriod } = useChartLabels(summary.interval);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const groups = groupBuckets(summary);
  const selectedGroup = selectedIndex === null ? undefined : groups[selectedIndex];
  const firstGroup = selectedGroup ?? groups[0];
  const lastGroup = selectedGroup ?? groups.at(-1);
  if (!firstGroup || !lastGroup) return null;

  const period = formatPeriod(firstGroup.firstDate, lastGroup.lastDate);
  const { inCents, outCents } = selectedGroup ?? summary;

  return (
    <Card className="gap-2 py-3">
      <Text variant="caption" weight="semibold" color="text">
        {period}
      </Text>
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        <Total label={t('chart.in')} cents={inCents} dotClassName="bg-primary" />
        <Total label={t('chart.out')} cents={outCents} dotClassName="bg-accent" />
      </View>
      <BarChart
        label={t('chart.label')}
        valueText={t('chart.value', { period, inAmount: formatAmount(inCents), outAmount: formatAmount(outCents) })}
        groups={groups.map((group) => ({
          label: formatAxisLabel(group, groups.length < summary.buckets.length),
          values: [group.inCents, group.outCents],
        }))}
        seriesColors={['primary', 'accent']}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
    </Card>
  );
}

/** Money in and out. Without data it draws nothing, because the list below states the cause. */
export function SummaryChart({ filters }: { filters: StatementFilters }) {
  const { data: summary, isPending } = useStatementSummary(filters);
  if (isPending) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-[222px] rounded-card" />
      </SkeletonGroup>
    );
  }
  return summary && summary.inCents + summary.outCents > 0 ? <SummaryCard summary={summary} /> : null;
}
