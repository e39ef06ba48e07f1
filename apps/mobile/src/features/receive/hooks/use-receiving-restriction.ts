import { type MoneyRestriction, useMoneyRestriction } from '@/shared/session';

/** Why the account cannot receive, or null. Being offline or locked out of the PIN stops no payer. */
export function useReceivingRestriction(): MoneyRestriction | null {
  return useMoneyRestriction({ ignore: ['offline', 'pinLocked'] });
}
