import { addDays } from '@/shared/lib/dates';

import { groupBuckets } from '../lib/chart-groups';

function buildSummary(bucketCount, interval = 'day') {
  const buckets = Array.from({ length: bucketCount }, (_, index) => ({
    startDate: addDays('2027-01-01', index),
    inCents: 100,
    outCents: 10,
  }));
  return { interval, buckets };
}

it.each([
  ['a week', 7, 'day', 7],
  ['30 days', 30, 'day', 6],
  ['31 days', 31, 'day', 7],
  ['12 months', 12, 'month', 12],
])('limits the group count of %s', (_name, bucketCount, interval, expectedGroupCount) => {
  expect(groupBuckets(buildSummary(bucketCount, interval))).toHaveLength(expectedGroupCount);
});

it('sums the days of a group', () => {
  const groups = groupBuckets(buildSummary(30));

  expect(groups[1]).toEqual({ firstDate: '2027-01-06', lastDate: '2027-01-10', inCents: 500, outCents: 50 });
});
