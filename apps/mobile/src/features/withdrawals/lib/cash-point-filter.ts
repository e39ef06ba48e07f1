import type { CashPoint, CashPointCategory } from '@/services/cash-points/cash-point';

import { getOpeningStatus, isAlwaysOpen, type LocalTimeLookup } from './opening-hours';

export interface CashPointFilter {
  isOpenNow: boolean;
  isAlwaysOpen: boolean;
  /** An empty list accepts every category. */
  categories: CashPointCategory[];
}

export const EMPTY_FILTER: CashPointFilter = { isOpenNow: false, isAlwaysOpen: false, categories: [] };

export function filterCashPoints(
  cashPoints: CashPoint[],
  filter: CashPointFilter,
  getLocalTime: LocalTimeLookup,
): CashPoint[] {
  return cashPoints.filter(
    (cashPoint) =>
      (filter.categories.length === 0 || filter.categories.includes(cashPoint.category)) &&
      (!filter.isAlwaysOpen || isAlwaysOpen(cashPoint)) &&
      (!filter.isOpenNow || getOpeningStatus(cashPoint, getLocalTime) !== 'closed'),
  );
}
