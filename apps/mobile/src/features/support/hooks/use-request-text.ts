import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/shared/lib/dates';

import type { SupportRequest } from '../api/queries';

export function isSolidarity({ monthlyRate }: Pick<SupportRequest, 'monthlyRate'>): boolean {
  return Number(monthlyRate) === 0;
}

/** Returns the formatters of a request's rate, deadline and requester. */
export function useRequestText() {
  const { t, i18n } = useTranslation('support');

  /** "0.2682" gives "26,82%". */
  function formatRate(rate: string): string {
    return new Intl.NumberFormat(i18n.language, { style: 'percent', maximumFractionDigits: 2 }).format(Number(rate));
  }

  function formatDeadline({ expiresAt }: SupportRequest): string {
    const dayCount = countDaysBetween(Date.now(), expiresAt);
    return dayCount > 0 ? t('daysLeft', { count: dayCount }) : t('lastDay');
  }

  function formatRecord({ repaidCount, lateCount }: SupportRequest['requester']): string {
    const parts = [
      repaidCount > 0 && t('record.repaid', { count: repaidCount }),
      lateCount > 0 && t('record.late', { count: lateCount }),
    ];
    return parts.filter(Boolean).join(' · ') || t('record.first');
  }

  return { formatRate, formatDeadline, formatRecord };
}
