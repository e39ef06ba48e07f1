import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { playHaptic } from '@/shared/lib/haptics';
import { useIsBeforeDeadline } from '@/shared/lib/use-countdown';
import { openReceipt } from '@/shared/payment';

import type { ActiveCode } from '../api/active-code-storage';
import { resetCurrentWithdrawal, useCurrentWithdrawal, type WithdrawalCode } from '../api/withdrawal-queries';

type WithdrawalStep =
  | { name: 'loading' }
  | { name: 'amount'; latestCode: WithdrawalCode | null }
  | { name: 'active'; activeCode: ActiveCode }
  /** Offline, the countdown ends without the server confirming that the code was not used. */
  | { name: 'expired'; amountCents: number; isConfirmed: boolean };

/** Follows the code that the screen shows until it is used, which opens the receipt, or expires. */
export function useWithdrawalStep() {
  const { query, isLoading, activeCode, latestCode } = useCurrentWithdrawal();
  const isBeforeDeadline = useIsBeforeDeadline(activeCode?.deadline);
  const isInWithdrawalFlow = usePathname().startsWith('/withdraw');

  // A cached code is not followed while its refetch runs: it may have been used before this screen opened.
  const [followedId, setFollowedId] = useState<string | null>(null);
  if (activeCode && !query.isFetching && followedId !== activeCode.id) setFollowedId(activeCode.id);
  const followedCode = latestCode?.id === followedId ? latestCode : null;

  const transactionId = followedCode?.status === 'used' ? followedCode.transactionId : null;
  useEffect(() => {
    if (!transactionId || !isInWithdrawalFlow) return;
    playHaptic('success');
    openReceipt({ transactionId });
  }, [transactionId, isInWithdrawalFlow]);

  function getStep(): WithdrawalStep {
    if (activeCode && isBeforeDeadline) return { name: 'active', activeCode };
    if (activeCode) return { name: 'expired', amountCents: activeCode.amountCents, isConfirmed: false };
    if (followedCode?.status === 'expired') {
      return { name: 'expired', amountCents: followedCode.amountCents, isConfirmed: true };
    }
    return isLoading || transactionId ? { name: 'loading' } : { name: 'amount', latestCode };
  }

  function dismissExpiredCode(): void {
    setFollowedId(null);
    if (activeCode) void resetCurrentWithdrawal();
  }

  return { step: getStep(), query, dismissExpiredCode };
}
