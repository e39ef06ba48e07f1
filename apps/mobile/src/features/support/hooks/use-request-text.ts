import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/shared/lib/dates';

import type { SupportRequest } from '../api/queries';

export function isSolidarity({ monthlyRate }: Pick<SupportRequest, 'monthlyRate'>): boolean {
  return Number(monthlyRate) === 0;
}

/** Returns the formatters of a request's deadline and requester. */
export function useRequestText() {
  const { t } = useTranslation('support');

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

  return { formatDeadline, formatRecord };
}
