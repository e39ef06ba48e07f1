import { MAX_AMOUNT_CENTS } from './money';

export type AmountError = 'empty_input' | 'invalid_format' | 'negative_amount' | 'zero_amount' | 'amount_too_large';

export type ParsedAmount = { amountCents: number } | { error: AmountError };

// Each pattern captures the integer part and the optional decimal part.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1234,56 and 10.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.234,56
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/, // 1,234.56
];

/** Parses a pasted amount in reais. An ambiguous `input`, such as "1,234", is refused. */
export function parseAmount(input: string): ParsedAmount {
  const text = input.trim().replace(/^\+?\s*R\$\s*/i, '');
  if (text === '') return { error: 'empty_input' };
  if (/^[-\u2212\u2013]/.test(text)) return { error: 'negative_amount' };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { error: 'invalid_format' };

  const [, integerPart = '', fractionPart = ''] = match;
  const amountCents = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  if (amountCents === 0) return { error: 'zero_amount' };
  if (amountCents > MAX_AMOUNT_CENTS) return { error: 'amount_too_large' };
  return { amountCents };
}
