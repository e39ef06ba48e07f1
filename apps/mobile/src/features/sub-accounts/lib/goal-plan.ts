import { getToday, toBrasiliaTime } from '@/shared/lib/dates';

type GoalPlan =
  | { kind: 'reached' }
  | { kind: 'undated' | 'overdue' | 'lastMonth'; remainingCents: number }
  | { kind: 'monthly'; remainingCents: number; monthlyCents: number };

interface Goal {
  balanceCents: number;
  goalCents: number;
  goalDate: string | null;
}

function countWholeMonths(startDate: string, endDate: string): number {
  const [start, end] = [toBrasiliaTime(startDate), toBrasiliaTime(endDate)];
  const monthCount = (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return end.getUTCDate() < start.getUTCDate() ? monthCount - 1 : monthCount;
}

/** `today` is a calendar date. The monthly amount is rounded up, so that saving it reaches the goal. */
export function calculateGoalPlan({ balanceCents, goalCents, goalDate }: Goal, today = getToday()): GoalPlan {
  const remainingCents = goalCents - balanceCents;
  if (remainingCents <= 0) return { kind: 'reached' };
  if (goalDate === null) return { kind: 'undated', remainingCents };
  if (goalDate < today) return { kind: 'overdue', remainingCents };

  const monthCount = countWholeMonths(today, goalDate);
  if (monthCount < 2) return { kind: 'lastMonth', remainingCents };
  return { kind: 'monthly', remainingCents, monthlyCents: Math.ceil(remainingCents / monthCount) };
}

/** Returns the calendar date `monthCount` months after today. */
export function getDateInMonths(monthCount: number): string {
  const date = toBrasiliaTime(Date.now());
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 10);
}
