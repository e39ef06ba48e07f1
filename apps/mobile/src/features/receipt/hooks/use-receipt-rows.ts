import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useAccountName } from '@/shared/accounts';
import { formatMoney } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { formatOriginalAmount, useCounterpartyName } from '@/shared/transactions';

import type { Receipt } from '@/shared/transactions';

const CNPJ_SEPARATOR = '/';
const MIN_COMPLETION_DELAY_MS = 60_000;

/** A row without a value is not shown. */
export interface ReceiptRow {
  label: string;
  value: string | null | undefined;
  isCopyable?: boolean;
}

function formatOptionalMoney(cents: number | null): string | null {
  return cents ? formatMoney(cents) : null;
}

function buildPartyRows(t: TFunction<'receipt'>, label: string, party: Receipt['payer']): ReceiptRow[] {
  return [
    { label, value: party.name },
    { label: t(party.taxId?.includes(CNPJ_SEPARATOR) ? 'rows.cnpj' : 'rows.cpf'), value: party.taxId },
  ];
}

/** Who paid whom, and at what fee. */
export function usePartyRows({ transaction, account, payer, payee }: Receipt): ReceiptRow[] {
  const { t } = useTranslation('receipt');
  const accountName = useAccountName()(account);
  const counterpartyName = useCounterpartyName(transaction);
  const isDebit = transaction.direction === 'out';
  const feeRow = { label: t('rows.fee'), value: formatOptionalMoney(transaction.feeCents) ?? t('rows.free') };

  if (transaction.type === 'internal') {
    return [
      { label: t('rows.payee'), value: isDebit ? counterpartyName : accountName },
      { label: t('rows.payer'), value: isDebit ? accountName : counterpartyName },
      ...buildPartyRows(t, t('rows.holder'), payer),
      feeRow,
    ];
  }

  const payeeRows = buildPartyRows(t, t(transaction.type === 'withdrawal' ? 'rows.cashPoint' : 'rows.payee'), payee);
  const payerRows = buildPartyRows(t, t('rows.payer'), payer);
  return isDebit ? [...payeeRows, ...payerRows, feeRow] : [...payerRows, ...payeeRows, feeRow];
}

/** What the payment was for. */
export function usePurposeRows({ transaction, refundedCents }: Receipt): ReceiptRow[] {
  const { t } = useTranslation('receipt');
  const { formatDate } = useDateFormat();
  const { details } = transaction;
  const { installmentNumber, installmentCount } = details;

  return [
    { label: t('rows.refunded'), value: formatOptionalMoney(refundedCents) },
    { label: t('rows.note'), value: transaction.note },
    { label: t('rows.reason'), value: details.reason },
    { label: t('rows.order'), value: details.orderReference },
    { label: t('rows.address'), value: details.cashPointAddress },
    { label: t('rows.card'), value: details.cardLast4 && `•••• ${details.cardLast4}` },
    { label: t('rows.originalAmount'), value: formatOriginalAmount(details) },
    { label: t('rows.iof'), value: formatOptionalMoney(details.iofCents) },
    { label: t('rows.dueDate'), value: details.dueDate && formatDate(details.dueDate) },
    { label: t('rows.charges'), value: formatOptionalMoney(details.chargesCents) },
    { label: t('rows.discount'), value: formatOptionalMoney(details.discountCents) },
    {
      label: t('rows.installment'),
      value: installmentNumber ? t('rows.installmentValue', { installmentNumber, installmentCount }) : null,
    },
  ];
}

/** What an institution asks for to trace the payment. */
export function useIdentifierRows({ transaction, account, payer, payee, resolvedAt }: Receipt): ReceiptRow[] {
  const { t } = useTranslation('receipt');
  const { formatDateTime } = useDateFormat();
  const accountName = useAccountName()(account);
  const { type, status, createdAt, details } = transaction;
  const isCompletedLater =
    status !== 'failed' && resolvedAt && Date.parse(resolvedAt) - Date.parse(createdAt) >= MIN_COMPLETION_DELAY_MS;
  const isPix = type === 'pix_in' || type === 'pix_out';

  return [
    { label: t('rows.completedAt'), value: isCompletedLater ? formatDateTime(resolvedAt) : null },
    { label: t('rows.account'), value: type === 'internal' ? null : accountName },
    { label: t('rows.payerInstitution'), value: payer.institution },
    { label: t('rows.payeeInstitution'), value: payee.institution },
    { label: t('rows.pixKey'), value: details.pixKey },
    { label: t('rows.billLine'), value: details.billLine, isCopyable: true },
    { label: t(isPix ? 'rows.pixId' : 'rows.externalRef'), value: transaction.externalRef, isCopyable: true },
    { label: t('rows.transactionId'), value: transaction.id, isCopyable: true },
  ];
}
