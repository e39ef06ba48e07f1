import type { Schemas } from '@/shared/api';

import { createId, defineHandler, defineState, getItemOrRefuse, Refusal } from '../define';
import { debitAccount, definePaymentHandler, verifyPin } from '../state';
import { addDaysToNow } from '../factories';

type SupportRequest = Schemas['SupportRequestResponse'];
type Repayment = Schemas['SupportRepaymentResponse'];

const SUPPORTER_CAP = 0.3;
const MINIMUM_SHARE_CENTS = 1_000;
const ESTIMATE = { expectedReturnCents: 1_347, savingsReturnCents: 337 };

export const support = defineState(() => ({
  openRequests: [] as SupportRequest[],
  ownRequests: [] as (SupportRequest & { repayment: Repayment })[],
  shares: [] as Schemas['SupportShareResponse'][],
}));

export function buildSupportRequest(overrides: Partial<SupportRequest> = {}): SupportRequest {
  return {
    id: createId(),
    requester: { firstName: 'Rosa', state: 'BA', repaidCount: 0, lateCount: 0, isContact: false },
    purpose: 'Freezer para a banca',
    amountCents: 100_000,
    fundedCents: 0,
    installmentCount: 12,
    monthlyRate: '0.02',
    targetMonthlyRate: '0.02',
    status: 'open',
    createdAt: '2027-01-05T12:00:00Z',
    expiresAt: addDaysToNow(6),
    ...overrides,
  };
}

export function buildSchedule(amountCents: number, installmentCount: number): Repayment['schedule'] {
  return Array.from({ length: installmentCount }, (_, index) => ({
    number: index + 1,
    dueDate: new Date(Date.UTC(2027, index + 1, 11)).toISOString().slice(0, 10),
    amountCents: Math.round(amountCents / installmentCount),
    lateAt: null,
    paidAt: null,
  }));
}

export function buildOwnRequest(overrides: Partial<SupportRequest> = {}, repaymentOverrides: Partial<Repayment> = {}) {
  const request = buildSupportRequest({ monthlyRate: '0', ...overrides });
  const schedule = buildSchedule(request.amountCents, request.installmentCount);
  const repayment = { schedule, annualRate: '0', payoffCents: request.amountCents, allowsSalaryDebit: false };
  return { ...request, repayment: { ...repayment, ...repaymentOverrides } };
}

export function buildShare(request: SupportRequest, amountCents: number): Schemas['SupportShareResponse'] {
  return { id: createId(), request, amountCents, returnedCents: 0, createdAt: '2027-01-06T12:00:00Z' };
}

function sumShares(shares = support.shares): number {
  return shares.reduce((totalCents, share) => totalCents + share.amountCents, 0);
}

function getRequestDetail(requestId: string): Schemas['SupportRequestDetailResponse'] {
  const ownRequest = support.ownRequests.find(({ id }) => id === requestId);
  const request = ownRequest ?? support.openRequests.find(({ id }) => id === requestId);
  if (!request) throw new Refusal(404, 'support_request_unavailable', 'Este pedido não está mais recebendo apoio.');
  const ownShareCents = sumShares(support.shares.filter((share) => share.request.id === requestId));
  const allowanceCents = request.amountCents * SUPPORTER_CAP - ownShareCents;
  return {
    request,
    link: `https://ciranda.example/s/${requestId}`,
    supporterCount: 0,
    ownShareCents,
    maximumShareCents: ownRequest ? 0 : Math.min(allowanceCents, request.amountCents - request.fundedCents),
    repayment: ownRequest?.repayment ?? null,
  };
}

function validateShare(requestId: string, amountCents: number): SupportRequest {
  const { request, maximumShareCents } = getRequestDetail(requestId);
  const remainingCents = request.amountCents - request.fundedCents;
  if (amountCents > maximumShareCents) {
    throw new Refusal(422, 'support_share_above_allowance', 'Cada pessoa apoia até 30% de um pedido.');
  }
  if (amountCents < remainingCents && remainingCents - amountCents < MINIMUM_SHARE_CENTS) {
    const validAmountsCents = [remainingCents - MINIMUM_SHARE_CENTS, remainingCents];
    throw new Refusal(422, 'support_share_small_remainder', 'Sobraria menos que o mínimo.', { validAmountsCents });
  }
  return request;
}

export const handlers = [
  defineHandler('get', '/support/terms', () => ({
    minimumRequestCents: 10_000,
    maximumRequestCents: 500_000,
    maximumInstallmentCount: 24,
    firstRequestMaximumCents: 50_000,
    minimumShareCents: MINIMUM_SHARE_CENTS,
    savingsMonthlyRate: '0.005',
    runningRequestId: support.ownRequests.find(({ status }) => !['repaid', 'cancelled'].includes(status))?.id ?? null,
  })),
  defineHandler('get', '/support/quote', ({ query: { amountCents, installmentCount } }) => ({
    monthlyRate: '0',
    annualRate: '0',
    rateReason: 'two_repaid_on_time' as const,
    latePenaltyEndsAt: null,
    installmentCents: Math.round(amountCents / installmentCount),
    totalCents: amountCents,
    schedule: buildSchedule(amountCents, installmentCount),
  })),
  defineHandler('post', '/support/requests', ({ body: { pin, purpose, amountCents, installmentCount } }) => {
    verifyPin(pin);
    const request = buildOwnRequest({ purpose, amountCents, installmentCount });
    support.ownRequests.push(request);
    return getRequestDetail(request.id);
  }),
  defineHandler('post', '/support/requests/{request_id}/cancel', ({ path }) => {
    getItemOrRefuse(support.ownRequests, path.request_id).status = 'cancelled';
    return undefined;
  }),
  defineHandler('get', '/support/requests', ({ query }) => ({
    items: support.openRequests.filter(({ requester }) => requester.isContact || !query.isFromContacts),
    nextCursor: null,
  })),
  defineHandler('get', '/support/own-requests', () => ({ items: support.ownRequests, nextCursor: null })),
  defineHandler('get', '/support/requests/{request_id}', ({ path }) => getRequestDetail(path.request_id)),
  defineHandler('get', '/support/requests/{request_id}/share-quote', ({ path, query }) => {
    validateShare(path.request_id, query.amountCents);
    return ESTIMATE;
  }),
  definePaymentHandler('/support/shares', ({ body: { requestId, amountCents, accountId } }) => {
    const request = validateShare(requestId, amountCents);
    debitAccount(amountCents, accountId);
    request.fundedCents += amountCents;
    support.shares.push(buildShare(request, amountCents));
  }),
  definePaymentHandler('/support/requests/{request_id}/installment-payments', ({ path, body }) => {
    const { schedule } = getItemOrRefuse(support.ownRequests, path.request_id).repayment;
    debitAccount(schedule[body.number - 1]!.amountCents);
  }),
  definePaymentHandler('/support/requests/{request_id}/payoff', ({ body }) => debitAccount(body.amountCents)),
  defineHandler('get', '/support/shares', () => ({ items: support.shares, nextCursor: null })),
  defineHandler('get', '/support/shares/{share_id}', ({ path }) => {
    const share = getItemOrRefuse(support.shares, path.share_id);
    const isRepaying = !['open', 'cancelled'].includes(share.request.status);
    const schedule = isRepaying ? buildSchedule(share.amountCents, share.request.installmentCount) : [];
    return { share, estimate: ESTIMATE, schedule };
  }),
  defineHandler('get', '/support/portfolio', () => ({
    ...ESTIMATE,
    supportedPeopleCount: support.shares.length,
    runningCents: sumShares(),
    givenCents: sumShares(),
    returnedCents: 0,
    lateCents: 0,
    months: [{ month: '2027-02-01', ...ESTIMATE }],
  })),
];
