import { z } from 'zod';

import type { Account } from '@/shared/accounts';
import { i18n } from '@/shared/i18n';

const MIN_HOLDER_NAME_LENGTH = 2;
export const MAX_HOLDER_NAME_LENGTH = 26;

export const holderNameSchema = z
  .string()
  .trim()
  .min(MIN_HOLDER_NAME_LENGTH, { error: () => i18n.t('cardNames:holderNameRequired') })
  .max(MAX_HOLDER_NAME_LENGTH);

/** Returns `fullName`, or its first and last words when it does not fit on a card. */
function abbreviateHolderName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  const isWithinMaxLength = fullName.length <= MAX_HOLDER_NAME_LENGTH || words.length === 1;
  return (isWithinMaxLength ? words : [words[0], words.at(-1)]).join(' ').slice(0, MAX_HOLDER_NAME_LENGTH);
}

/** A family account is named after the dependant who uses its card. */
export function suggestHolderName(account: Pick<Account, 'kind' | 'name'>, userName: string): string {
  return abbreviateHolderName(account.kind === 'family' ? account.name : userName);
}
