import type { QueryParameters, Schemas } from '@/shared/api';
import { toCalendarDate } from '@/shared/lib/dates';

import { createId, defineHandler, defineState, getItemOrRefuse } from '../define';
import { MAIN_ACCOUNT_ID } from '../factories';

type Transaction = Schemas['TransactionResponse'];
type Receipt = Schemas['ReceiptResponse'];
type TransactionOverrides = Partial<Omit<Transaction, 'details'>> & { details?: Partial<Transaction['details']> };

const DEFAULT_PAGE_SIZE = 30;
const EMPTY_DETAILS: Transaction['details'] = {
  billLine: null,
  cardLast4: null,
  cashPointAddress: null,
  chargesCents: null,
  counterpartyAccountKind: null,
  discountCents: null,
  dueDate: null,
  failureReason: null,
  installmentCount: null,
  installmentNumber: null,
  iofCents: null,
  orderReference: null,
  originalAmount: null,
  originalCurrency: null,
  pixKey: null,
  reason: null,
};

export const statement = defineState(() => ({
  /** Newest first. */
  transactions: [] as Transaction[],
  receiptOverrides: {} as Partial<Receipt>,
}));

export function buildTransaction({ details, ...overrides }: TransactionOverrides = {}): Transaction {
  return {
    id: createId(),
    accountId: MAIN_ACCOUNT_ID,
    type: 'pix_out',
    direction: 'out',
    amountCents: 1_790,
    feeCents: 0,
    status: 'completed',
    counterparty: 'Ana Lima',
    note: null,
    externalRef: null,
    details: { ...EMPTY_DETAILS, ...details },
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function buildReceipt(transaction: Transaction): Receipt {
  const owner = { name: 'Marina Alves', taxId: '***.444.777-**', institution: 'Ciranda' };
  const counterparty = { name: transaction.counterparty, taxId: '***.982.247-**', institution: 'Banco Ipê' };
  const isDebit = transaction.direction === 'out';
  return {
    transaction,
    account: { kind: 'main', name: '' },
    payer: isDebit ? owner : counterparty,
    payee: isDebit ? counterparty : owner,
    resolvedAt: null,
    refundedCents: 0,
    isRefundable: false,
    disputeStatus: null,
    verificationCode: '7K4M-92QD-X3TB',
    verificationUrl: 'https://api.test/r/7K4M92QDX3TB',
    ...statement.receiptOverrides,
  };
}

function filterTransactions(query: NonNullable<QueryParameters<'get', '/transactions'>>): Transaction[] {
  return statement.transactions.filter(
    ({ accountId, direction, type, counterparty, createdAt }) =>
      accountId === (query.accountId ?? accountId) &&
      direction === (query.direction ?? direction) &&
      (!query.types?.length || query.types.includes(type)) &&
      toCalendarDate(createdAt) >= (query.startDate ?? '') &&
      counterparty.toLowerCase().includes(query.search?.toLowerCase() ?? ''),
  );
}

export const handlers = [
  defineHandler('get', '/transactions', ({ query }) => {
    const transactions = filterTransactions(query);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + (query.limit ?? DEFAULT_PAGE_SIZE);
    const nextCursor = endIndex < transactions.length ? String(endIndex) : null;
    return { items: transactions.slice(startIndex, endIndex), nextCursor };
  }),
  defineHandler('get', '/transactions/summary', () => ({
    interval: 'day' as const,
    buckets: [],
    inCents: 0,
    outCents: 0,
  })),
  defineHandler('get', '/transactions/export', () => ({ fileName: 'extrato.csv', content: '\ufeffData;Hora\r\n' })),
  defineHandler('post', '/transactions/export/email', () => undefined),
  defineHandler('get', '/transactions/{transaction_id}/receipt', ({ path }) =>
    buildReceipt(getItemOrRefuse(statement.transactions, path.transaction_id)),
  ),
];
