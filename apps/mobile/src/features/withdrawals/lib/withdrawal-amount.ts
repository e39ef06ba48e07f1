import type { WithdrawalLimits } from '../api/withdrawal-queries';

const PRESET_AMOUNTS_CENTS = [2_000, 4_000, 5_000, 10_000, 20_000, 50_000];
const MAX_TYPED_REAIS_DIGIT_COUNT = 5;

type WithdrawalAmountError = 'belowMinimum' | 'aboveLimit' | 'aboveBalance' | 'notMultiple';

export function findAmountError(
  amountCents: number,
  limits: WithdrawalLimits,
  availableCents = Infinity,
): WithdrawalAmountError | null {
  if (amountCents < limits.minimumCents) return 'belowMinimum';
  if (amountCents > limits.remainingCents) return 'aboveLimit';
  if (amountCents > availableCents) return 'aboveBalance';
  return amountCents % limits.multipleCents === 0 ? null : 'notMultiple';
}

/** The presets that the operator's settings allow. */
export function listPresetAmounts(limits: WithdrawalLimits): number[] {
  const fullDayLimits = { ...limits, remainingCents: limits.dailyLimitCents };
  return PRESET_AMOUNTS_CENTS.filter((amountCents) => findAmountError(amountCents, fullDayLimits) === null);
}

/** Cash has no centavos, so the keypad enters whole reais: "4" then "0" is R$ 40. */
export function appendReaisDigit(amountCents: number, digit: string): number {
  const reaisText = `${amountCents / 100}${digit}`;
  return reaisText.length > MAX_TYPED_REAIS_DIGIT_COUNT ? amountCents : Number(reaisText) * 100;
}

export function removeReaisDigit(amountCents: number): number {
  return Math.floor(amountCents / 1_000) * 100;
}
