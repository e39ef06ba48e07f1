import type { Transaction } from './queries';

/** Returns a foreign card purchase's price in its own currency, as "US$ 9,99", or null. */
export function formatOriginalAmount({
  originalAmount,
  originalCurrency,
}: Pick<Transaction['details'], 'originalAmount' | 'originalCurrency'>): string | null {
  if (!originalAmount || !originalCurrency) return null;
  return new Intl.NumberFormat('pt-BR', { style: 'currency', currency: originalCurrency }).format(
    Number(originalAmount),
  );
}
