import { useTranslation } from 'react-i18next';

import { formatNumericDate } from '@/shared/lib/dates';

import type { Period } from '../lib/filters';

export function usePeriodLabel(): (period: Period) => string {
  const { t } = useTranslation('statement');
  return (period) =>
    typeof period === 'string'
      ? t(`periods.${period}`)
      : `${formatNumericDate(period.startDate)} – ${formatNumericDate(period.endDate)}`;
}
