import type { Schemas } from '@/shared/api';

import { createId, defineHandler, defineState, getItemOrRefuse } from '../define';
import { MAIN_ACCOUNT_ID } from '../factories';
import { creditAccount, debitAccount, definePaymentHandler } from '../state';

type WithdrawalCode = Schemas['WithdrawalCodeResponse'];

const CODE_LIFETIME_MS = 30 * 60 * 1000;

export const withdrawals = defineState(() => ({
  /** Newest first. */
  codes: [] as WithdrawalCode[],
  limits: { minimumCents: 2_000, multipleCents: 1_000, dailyLimitCents: 100_000, remainingCents: 100_000 },
  lastWithdrawalDates: {} as Record<string, string>,
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: 0,
}));

function getServerTime(): number {
  return Date.now() + withdrawals.clockOffsetMs;
}

export function addWithdrawalCode(overrides: Partial<WithdrawalCode> = {}): WithdrawalCode {
  const withdrawalCode: WithdrawalCode = {
    id: createId(),
    accountId: MAIN_ACCOUNT_ID,
    transactionId: createId(),
    amountCents: 4_000,
    reversedCents: 0,
    status: 'active',
    createdAt: new Date(getServerTime()).toISOString(),
    expiresAt: new Date(getServerTime() + CODE_LIFETIME_MS).toISOString(),
    cashPointName: null,
    ...overrides,
  };
  withdrawals.codes.unshift(withdrawalCode);
  return withdrawalCode;
}

export const handlers = [
  definePaymentHandler('/withdrawals', ({ body }) => {
    debitAccount(body.amountCents, body.accountId);
    const { id, transactionId } = addWithdrawalCode({ amountCents: body.amountCents });
    return { resourceId: id, transactionId };
  }),
  defineHandler('get', '/withdrawals', () => ({ items: withdrawals.codes, nextCursor: null })),
  defineHandler('get', '/withdrawals/limits', () => withdrawals.limits),
  defineHandler('get', '/withdrawals/current', () => {
    const [withdrawalCode = null] = withdrawals.codes;
    if (withdrawalCode?.status === 'active' && Date.parse(withdrawalCode.expiresAt) <= getServerTime()) {
      withdrawalCode.status = 'expired';
    }
    const code = withdrawalCode?.status === 'active' ? '482917' : null;
    return { withdrawalCode, code, serverTime: new Date(getServerTime()).toISOString() };
  }),
  defineHandler('post', '/withdrawals/{withdrawal_code_id}/cancel', ({ path }) => {
    const withdrawalCode = getItemOrRefuse(withdrawals.codes, path.withdrawal_code_id);
    withdrawalCode.status = 'cancelled';
    creditAccount(withdrawalCode.amountCents);
    return withdrawalCode;
  }),
  defineHandler('get', '/cash-points/activity', ({ query }) => ({
    lastWithdrawalDate: withdrawals.lastWithdrawalDates[query.cashPointId] ?? null,
  })),
];
