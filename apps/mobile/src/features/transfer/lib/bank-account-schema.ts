import { z } from 'zod';

import { i18n } from '@/shared/i18n';

export const ACCOUNT_TYPES = ['checking', 'savings', 'payment'] as const;

function requirePattern(pattern: RegExp, field: 'branch' | 'number' | 'taxId') {
  // The message is looked up during validation, so that it follows the current language.
  const getErrorMessage = () => i18n.t(`transfer:bankAccount.errors.${field}`);
  return z.string().refine((text) => pattern.test(text.replace(/[\s./]/g, '')), { error: getErrorMessage });
}

export const bankAccountSchema = z.object({
  type: z.enum(ACCOUNT_TYPES),
  branch: requirePattern(/^\d{1,4}(-[\dx])?$/i, 'branch'),
  number: requirePattern(/^\d{1,19}-?[\dx]$/i, 'number'),
  taxId: requirePattern(/^(\d{9}|[\dA-Z]{12})-\d{2}$/, 'taxId'),
});

export type BankAccountValues = z.infer<typeof bankAccountSchema>;

export const EMPTY_BANK_ACCOUNT: BankAccountValues = { type: 'checking', branch: '', number: '', taxId: '' };
