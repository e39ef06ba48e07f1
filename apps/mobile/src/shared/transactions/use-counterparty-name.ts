import { useTranslation } from 'react-i18next';

import { useAccountName } from '@/shared/accounts';

import type { Transaction } from './queries';

/** The other side of `transaction`: a person, a business, one of the user's accounts, or else its type. */
export function useCounterpartyName({ counterparty, details, type }: Transaction): string {
  const { t } = useTranslation('transactions');
  const getAccountName = useAccountName();
  const kind = details.counterpartyAccountKind;
  return (kind ? getAccountName({ kind, name: counterparty }) : counterparty) || t(`types.${type}`);
}
