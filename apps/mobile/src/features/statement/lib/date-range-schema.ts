import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countDaysBetween, parseNumericDate } from '@/shared/lib/dates';

import { MAX_PERIOD_DAYS } from './filters';

const MIN_DATE = '2000-01-01';
const MAX_DATE = '2999-12-31';

export function createDateRangeSchema(t: TFunction<'statement'>) {
  const dateSchema = z.string().transform((text, context) => {
    const date = parseNumericDate(text);
    if (date !== null && date >= MIN_DATE && date <= MAX_DATE) return date;
    context.addIssue({ code: 'custom', message: t('dateRange.invalidDate') });
    return z.NEVER;
  });

  return z.object({ startDate: dateSchema, endDate: dateSchema }).superRefine(({ startDate, endDate }, context) => {
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    if (dayCount >= 1 && dayCount <= MAX_PERIOD_DAYS) return;
    const message = t(dayCount < 1 ? 'dateRange.endBeforeStart' : 'dateRange.tooLong');
    context.addIssue({ code: 'custom', path: ['endDate'], message });
  });
}
