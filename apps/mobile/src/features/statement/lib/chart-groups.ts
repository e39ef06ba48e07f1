import type { Schemas } from '@/shared/api';

export type Summary = Schemas['StatementSummaryResponse'];

/** More pairs of daily bars than this are too thin to read or to touch. */
const MAX_DAILY_GROUP_COUNT = 7;

export interface ChartGroup {
  /** The start dates of the group's first and last bucket. */
  firstDate: string;
  lastDate: string;
  inCents: number;
  outCents: number;
}

/** Merges consecutive days into at most `MAX_DAILY_GROUP_COUNT` groups. Each month is its own group. */
export function groupBuckets({ interval, buckets }: Summary): ChartGroup[] {
  const groupSize = interval === 'day' ? Math.ceil(buckets.length / MAX_DAILY_GROUP_COUNT) : 1;
  const groups: ChartGroup[] = [];

  buckets.forEach(({ startDate, inCents, outCents }, index) => {
    const group = (groups[Math.floor(index / groupSize)] ??= {
      firstDate: startDate,
      lastDate: startDate,
      inCents: 0,
      outCents: 0,
    });
    group.lastDate = startDate;
    group.inCents += inCents;
    group.outCents += outCents;
  });
  return groups;
}
