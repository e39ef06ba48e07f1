import type { Schemas } from '@/shared/api';

import { createId, defineHandler, defineState, getItemOrRefuse } from '../define';
import { debitAccount, definePaymentHandler, verifyPin } from '../state';
import { addDaysToNow } from '../factories';

type Contact = Schemas['ContactResponse'];
type Recipient = Schemas['RecipientResponse'];
type MoneyRequest = Schemas['MoneyRequestDetailResponse'];
type Limit = Schemas['LimitResponse'];

const INSTITUTIONS = [
  { ispb: '90000003', name: 'Banco Buriti', code: '903' },
  { ispb: '90000008', name: 'Banco São Francisco', code: '908' },
];

export function buildContact(displayName = 'Jô'): Contact {
  return { id: createId(), displayName, phone: '+5511987650002' };
}

export function buildRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return {
    id: createId(),
    kind: 'pix_key',
    name: 'Helena Farias',
    taxId: '***.982.247-**',
    institution: 'Banco Buriti',
    amountCents: null,
    description: null,
    isFirstTime: false,
    ...overrides,
  };
}

export function buildMoneyRequest(overrides: Partial<MoneyRequest> = {}): MoneyRequest {
  return {
    id: createId(),
    isIncoming: true,
    counterparty: 'João Pereira',
    counterpartyTaxId: '***.716.450-**',
    amountCents: 4_250,
    note: 'Jantar',
    status: 'open',
    isFirstTime: false,
    createdAt: addDaysToNow(0),
    expiresAt: addDaysToNow(7),
    transactionId: null,
    ...overrides,
  };
}

export function buildLimit(overrides: Partial<Limit> = {}): Limit {
  const { limitCents = 500_000, usedCents = 0 } = overrides;
  return {
    period: 'day',
    limitCents,
    usedCents,
    remainingCents: limitCents - usedCents,
    isActive: true,
    resetsAt: addDaysToNow(1),
    pendingLimitCents: null,
    pendingEffectiveAt: null,
    ...overrides,
  };
}

export const transfers = defineState(() => ({
  contacts: [] as Contact[],
  syncedAt: null as string | null,
  recentRecipients: [] as Recipient[],
  moneyRequests: [] as MoneyRequest[],
  limits: [buildLimit(), buildLimit({ period: 'night', limitCents: 100_000, isActive: false })],
}));

const getSyncStatus = () => ({ syncedAt: transfers.syncedAt, contactCount: transfers.contacts.length });
const listLimits = () => ({ items: transfers.limits, maximumLimitCents: 5_000_000 });

function updateMoneyRequest(id: string, changes: Partial<MoneyRequest>): MoneyRequest {
  return Object.assign(getItemOrRefuse(transfers.moneyRequests, id), changes);
}

function changeLimit(limit: Limit, { limitCents, pin }: Schemas['LimitChangeRequest']): Limit {
  if (limitCents <= limit.limitCents) return buildLimit({ period: limit.period, limitCents });
  verifyPin(pin ?? '');
  return { ...limit, pendingLimitCents: limitCents, pendingEffectiveAt: addDaysToNow(1) };
}

export const handlers = [
  defineHandler('get', '/contacts', ({ query }) => ({
    items: transfers.contacts.filter(({ displayName }) => displayName.includes(query.search ?? '')),
    nextCursor: null,
  })),
  defineHandler('get', '/contacts/sync', getSyncStatus),
  defineHandler('post', '/contacts/sync', () => {
    transfers.syncedAt = addDaysToNow(0);
    return getSyncStatus();
  }),
  defineHandler('delete', '/contacts/sync', () => void Object.assign(transfers, { syncedAt: null, contacts: [] })),

  defineHandler('get', '/recipients/recent', () => ({ items: transfers.recentRecipients })),
  defineHandler('post', '/recipients/lookup', ({ body }) =>
    buildRecipient(body.contactId ? { kind: 'user', name: 'João Pereira', institution: 'Ciranda' } : {}),
  ),
  defineHandler('get', '/pix/institutions', () => ({ items: INSTITUTIONS })),
  definePaymentHandler('/pix/transfers', ({ body }) => debitAccount(body.amountCents, body.accountId)),

  defineHandler('get', '/money-requests', ({ query }) => ({
    items: transfers.moneyRequests.filter((item) => !query.awaiting || (item.isIncoming && item.status === 'open')),
    nextCursor: null,
  })),
  defineHandler('post', '/money-requests', ({ body: { contactId, amountCents, note = null } }) => {
    const counterparty = getItemOrRefuse(transfers.contacts, contactId).displayName;
    const moneyRequest = buildMoneyRequest({ isIncoming: false, counterparty, amountCents, note });
    transfers.moneyRequests.unshift(moneyRequest);
    return moneyRequest;
  }),
  defineHandler('get', '/money-requests/{money_request_id}', ({ path }) =>
    getItemOrRefuse(transfers.moneyRequests, path.money_request_id),
  ),
  definePaymentHandler('/money-requests/{money_request_id}/pay', ({ path, body }) => {
    debitAccount(getItemOrRefuse(transfers.moneyRequests, path.money_request_id).amountCents, body.accountId);
    updateMoneyRequest(path.money_request_id, { status: 'paid' });
  }),
  defineHandler('post', '/money-requests/{money_request_id}/decline', ({ path }) =>
    updateMoneyRequest(path.money_request_id, { status: 'declined' }),
  ),
  defineHandler('post', '/money-requests/{money_request_id}/cancel', ({ path }) =>
    updateMoneyRequest(path.money_request_id, { status: 'cancelled' }),
  ),

  defineHandler('get', '/limits', listLimits),
  defineHandler('patch', '/limits', ({ body }) => {
    transfers.limits = transfers.limits.map((limit) =>
      limit.period === body.period ? changeLimit(limit, body) : limit,
    );
    return listLimits();
  }),
];
