import { addDays, toBrasiliaTime } from '@/shared/lib/dates';
import type { Transaction, TransactionType } from '@/shared/transactions';

export const MAX_PERIOD_DAYS = 366;
export const BOUNDED_PERIODS = ['week', 'month', 'year'] as const;

export interface DateRange {
  startDate: string;
  endDate: string;
}

export type Period = (typeof BOUNDED_PERIODS)[number] | 'all' | DateRange;

export const TYPES_BY_CATEGORY = {
  pix: ['pix_in', 'pix_out'],
  transfers: ['p2p_in', 'p2p_out'],
  purchases: ['card', 'merchant'],
  bills: ['bill'],
  withdrawals: ['withdrawal'],
  support: ['support_out', 'support_in', 'repayment'],
  salary: ['salary_in'],
  refunds: ['refund'],
  internal: ['internal'],
} satisfies Record<string, TransactionType[]>;

export type Category = keyof typeof TYPES_BY_CATEGORY;

export const CATEGORIES = Object.keys(TYPES_BY_CATEGORY) as Category[];

export interface StatementFilters {
  period: Period;
  search: string;
  categories: Category[];
  direction?: Transaction['direction'];
  accountId?: string;
}

/** A preset has no end date, so it also covers what happens while the screen is open. */
function resolvePeriod(period: Period): Partial<DateRange> {
  switch (period) {
    case 'week':
      return { startDate: addDays(Date.now(), -6) };
    case 'month':
      return { startDate: addDays(Date.now(), -29) };
    case 'year': {
      const today = toBrasiliaTime(Date.now());
      const firstMonth = new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - 11));
      return { startDate: firstMonth.toISOString().slice(0, 10) };
    }
    case 'all':
      return {};
    default:
      return period;
  }
}

export function buildStatementQuery({ period, search, categories, direction, accountId }: StatementFilters) {
  const types = categories.flatMap<TransactionType>((category) => TYPES_BY_CATEGORY[category]);
  return { ...resolvePeriod(period), search, types, direction, accountId };
}

/** Counts the filters that only the filter sheet shows. */
export function countSheetFilters({ categories, direction, accountId }: StatementFilters): number {
  return [categories.length > 0, direction, accountId].filter(Boolean).length;
}

/** Whether anything other than the period narrows the statement. */
export function isFiltered(filters: StatementFilters): boolean {
  return filters.search !== '' || countSheetFilters(filters) > 0;
}
