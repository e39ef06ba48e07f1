import { z } from 'zod';

import type { Account } from '@/shared/accounts';
import type { Schemas } from '@/shared/api';
import { holderNameSchema } from '@/shared/cards';
import { i18n } from '@/shared/i18n';
import { formatNumericDate, getToday, parseNumericDate } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';

export const SUB_ACCOUNT_KINDS = ['goal', 'personal', 'family'] as const;
export const MAX_NAME_LENGTH = 40;
export const MAX_SUB_ACCOUNT_COUNT = 10;
const MAX_GOAL_CENTS = 999_999_999;

export type SubAccount = Account & { kind: (typeof SUB_ACCOUNT_KINDS)[number] };

export function isSubAccount(account: Account): account is SubAccount {
  return SUB_ACCOUNT_KINDS.some((kind) => kind === account.kind);
}

const fieldsSchema = z.object({
  kind: z.enum(SUB_ACCOUNT_KINDS),
  name: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('subAccounts:form.errors.name') }),
  goalCents: z.number().max(MAX_GOAL_CENTS, {
    error: () => i18n.t('subAccounts:form.errors.goalTooLarge', { maximum: formatMoney(MAX_GOAL_CENTS) }),
  }),
  /** As typed: "dd/mm/yyyy", or empty. */
  goalDate: z.string(),
  hasCard: z.boolean(),
  holderName: z.string(),
});

export type SubAccountValues = z.infer<typeof fieldsSchema>;

function findGoalDateError(text: string, savedDate: string | null): string | null {
  if (text === '') return null;
  const date = parseNumericDate(text);
  if (date === null) return i18n.t('subAccounts:form.errors.invalidDate');
  const isPast = date < getToday() && date !== savedDate;
  return isPast ? i18n.t('subAccounts:form.errors.pastDate') : null;
}

/** `savedDate` stays valid after it has passed. */
export function buildSubAccountSchema(savedDate: string | null) {
  return fieldsSchema.superRefine(({ goalCents, goalDate, hasCard, holderName }, context) => {
    const errors = {
      goalCents: goalDate !== '' && goalCents === 0 ? i18n.t('subAccounts:form.errors.goalRequired') : null,
      goalDate: findGoalDateError(goalDate, savedDate),
      holderName: hasCard ? holderNameSchema.safeParse(holderName).error?.issues[0]?.message : null,
    };
    for (const [field, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

export function toFormValues(account?: SubAccount): SubAccountValues {
  return {
    kind: account?.kind ?? 'goal',
    name: account?.name ?? '',
    goalCents: account?.goalCents ?? 0,
    goalDate: account?.goalDate ? formatNumericDate(account.goalDate) : '',
    hasCard: false,
    holderName: '',
  };
}

export function toRequestBody({ kind, name, goalCents, goalDate }: SubAccountValues): Schemas['SubAccountRequest'] {
  return { kind, name, goalCents: goalCents || null, goalDate: parseNumericDate(goalDate) };
}
