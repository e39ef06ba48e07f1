import type { ColorToken } from '@/shared/theme';

import type { CardPurchase } from '../api/queries';

export const PURCHASE_STATE_COLORS = {
  settled: 'text',
  held: 'warning',
  unpaid: 'warning',
  declined: 'danger',
  released: 'mutedText',
  refunded: 'success',
  partlyRefunded: 'success',
} satisfies Record<string, ColorToken>;

/** Combines the status, the shortfall and the refunds into the one state that the user sees. */
export function getPurchaseState(purchase: CardPurchase): keyof typeof PURCHASE_STATE_COLORS {
  const { status, shortfallCents, refundedCents, amountCents, iofCents } = purchase;
  if (status === 'declined') return 'declined';
  if (status === 'authorized') return 'held';
  if (status === 'reversed' || status === 'expired') return 'released';
  if (shortfallCents > 0) return 'unpaid';
  if (refundedCents === 0) return 'settled';
  // A merchant does not refund the IOF.
  return refundedCents >= amountCents - iofCents ? 'refunded' : 'partlyRefunded';
}
