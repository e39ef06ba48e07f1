import { useTranslation } from 'react-i18next';

import type { CashPoint } from '@/services/cash-points/cash-point';

import type { OpeningStatus } from '../lib/opening-hours';

export function useCashPointFormat() {
  const { t } = useTranslation('withdrawals');

  /** "350 m", "1,2 km" or "48 km". */
  function formatDistance(distanceMeters: number): string {
    const roundedMeters = Math.round(distanceMeters / 10) * 10;
    if (roundedMeters < 1_000) return t('distance.meters', { value: roundedMeters });
    const maximumFractionDigits = roundedMeters < 10_000 ? 1 : 0;
    return t('distance.kilometers', { value: roundedMeters / 1_000, maximumFractionDigits });
  }

  function formatOpeningStatus({ opensAt, closesAt }: CashPoint, status: OpeningStatus): string {
    return t(`opening.${status}`, { opensAt, closesAt });
  }

  return { formatDistance, formatOpeningStatus };
}
