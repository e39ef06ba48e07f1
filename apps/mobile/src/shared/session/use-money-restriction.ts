import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/api';
import { formatTime } from '@/shared/lib/dates';
import { useIsBeforeDeadline } from '@/shared/lib/use-countdown';

import { useCurrentUser } from './current-user';
import { useSessionStore } from './session-store';

export type RestrictionReason = 'blocked' | 'notApproved' | 'offline' | 'pinLocked';

export interface MoneyRestriction {
  reason: RestrictionReason;
  message: string;
}

export function usePinLockedUntil(): string | null {
  return useSessionStore((state) => state.session?.pinLockedUntil ?? null);
}

/** Why money actions are disabled, or null when they are available. */
export function useMoneyRestriction({ ignore = [] }: { ignore?: RestrictionReason[] } = {}): MoneyRestriction | null {
  const { t } = useTranslation('session');
  const { status } = useCurrentUser();
  const isOnline = useIsOnline();
  const pinLockedUntil = usePinLockedUntil();
  const isPinLocked = useIsBeforeDeadline(pinLockedUntil);

  const restrictions: MoneyRestriction[] = [];
  if (status === 'blocked') restrictions.push({ reason: 'blocked', message: t('restrictions.blocked') });
  if (status === 'pending_review' || status === 'rejected') {
    restrictions.push({ reason: 'notApproved', message: t('restrictions.notApproved') });
  }
  if (!isOnline) restrictions.push({ reason: 'offline', message: t('restrictions.offline') });
  if (pinLockedUntil && isPinLocked) {
    const message = t('restrictions.pinLocked', { time: formatTime(pinLockedUntil) });
    restrictions.push({ reason: 'pinLocked', message });
  }
  return restrictions.find(({ reason }) => !ignore.includes(reason)) ?? null;
}
