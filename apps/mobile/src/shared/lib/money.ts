export const CURRENCY_SYMBOL = 'R$';
export const MAX_AMOUNT_CENTS = 999_999_999_999;

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

/** Splits the magnitude of `cents` for display: 284760 gives "2.847" and "60". */
export function splitAmount(cents: number): { integerPart: string; fractionPart: string } {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return {
    integerPart: digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.'),
    fractionPart: digits.slice(-2),
  };
}

/** 284760 gives "2.847,60". */
export function formatDecimal(cents: number): string {
  const { integerPart, fractionPart } = splitAmount(cents);
  return `${integerPart},${fractionPart}`;
}

/** 284760 gives "R$ 2.847,60". Reais keep the Brazilian notation in every language. */
export function formatMoney(cents: number): string {
  const sign = cents < 0 ? `${MINUS_SIGN}${NO_BREAK_SPACE}` : '';
  return `${sign}${CURRENCY_SYMBOL}${NO_BREAK_SPACE}${formatDecimal(cents)}`;
}

/** 4800 gives "+ R$ 48,00" and -1790 gives "− R$ 17,90". */
export function formatSignedMoney(cents: number): string {
  return cents > 0 ? `+${NO_BREAK_SPACE}${formatMoney(cents)}` : formatMoney(cents);
}

/** Omits zero centavos: 100000 gives "R$ 1.000". */
export function formatCompactMoney(cents: number): string {
  return formatMoney(cents).replace(/,00$/, '');
}

/** Enters a digit from the right, as on a card terminal. Past `maxCents` the digit is ignored. */
export function appendAmountDigit(cents: number, digit: string, maxCents = MAX_AMOUNT_CENTS): number {
  const nextCents = cents * 10 + Number(digit);
  return nextCents > maxCents ? cents : nextCents;
}

export function removeAmountDigit(cents: number): number {
  return Math.floor(cents / 10);
}

// Constructing an Intl formatter is slow on Hermes, and list rows show rates.
const RATE_FORMAT = new Intl.NumberFormat('pt-BR', { style: 'percent', maximumFractionDigits: 2 });

/** "0.2682" gives "26,82%" in every language, with the same decimal separator as the amounts beside it. */
export function formatRate(rate: string): string {
  return RATE_FORMAT.format(Number(rate));
}
