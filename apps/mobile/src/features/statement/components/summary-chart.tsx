import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/shared/api';
import { Amount, BarChart, Card, Skeleton, SkeletonGroup, Text } from '@/shared/components/ui';
import { formatNumericDate } from '@/shared/lib/dates';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { useStatementSummary } from '../api/queries';
import type { StatementFilters } from '../lib/filters';

type Summary = Schemas['StatementSummaryResponse'];

const DAYS_PER_WEEK = 7;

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

function useBucketLabels({ interval, buckets }: Summary) {
  const { formatWeekday, formatShortMonth, formatDayMonth } = useDateFormat();
  if (interval === 'month') {
    return {
      formatAxisLabel: formatShortMonth,
      formatSelection: (date: string) => `${formatShortMonth(date)} ${date.slice(0, 4)}`,
    };
  }
  const formatNumericDay = (date: string) => formatNumericDate(date).slice(0, 5);
  return {
    formatAxisLabel: buckets.length <= DAYS_PER_WEEK ? formatWeekday : formatNumericDay,
    formatSelection: formatDayMonth,
  };
}

function SummaryCard({ summary }: { summary: Summary }) {
  const { t } = useTranslation('statement');
  const formatAmount = useMaskedMoneyFormat();
  const { formatAxisLabel, formatSelection } = useBucketLabels(summary);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBucket = selectedIndex === null ? undefined : summary.buckets[selectedIndex];
  const { inCents, outCents } = selectedBucket ?? summary;
  const selectionLabel = selectedBucket ? formatSelection(selectedBucket.startDate) : '';

  return (
    <Card className="gap-3 pb-3">
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        <Total label={t('chart.in')} cents={inCents} dotClassName="bg-primary" />
        <Total label={t('chart.out')} cents={outCents} dotClassName="bg-accent" />
        <Text variant="caption" weight="bold" color="text" className="absolute right-0 top-0">
          {selectionLabel}
        </Text>
      </View>
      <BarChart
        label={t('chart.label')}
        valueText={t('chart.value', {
          period: selectionLabel || t('chart.total'),
          inAmount: formatAmount(inCents),
          outAmount: formatAmount(outCents),
        })}
        groups={summary.buckets.map((bucket) => ({
          label: formatAxisLabel(bucket.startDate),
          values: [bucket.inCents, bucket.outCents],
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
        <Skeleton className="h-[204px] rounded-card" />
      </SkeletonGroup>
    );
  }
  return summary && summary.inCents + summary.outCents > 0 ? <SummaryCard summary={summary} /> : null;
}
