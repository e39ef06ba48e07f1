import type { Schemas } from '@/shared/api';

import { createId, defineHandler, defineState, getItemOrRefuse, Refusal } from '../define';
import { buildApprovedUser, MAIN_ACCOUNT_ID } from '../factories';
import { debitAccount, definePaymentHandler, verifyPin } from '../state';

type Card = Schemas['CardResponse'];
type Purchase = Schemas['CardPurchaseResponse'];

export const CARD_CREDENTIALS = { number: '5555555555557305', expiryMonth: 3, expiryYear: 2032, cvc: '418' };
export const CHIP_PIN = '6042';
export const LAST4 = '7305';

export const issuer = defineState(() => ({ cards: [] as Card[], purchases: [] as Purchase[] }));

export function buildCard(overrides: Partial<Card> = {}): Card {
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    accountId: MAIN_ACCOUNT_ID,
    kind: 'virtual',
    status: 'active',
    holderName: 'Marina Alves',
    last4: LAST4,
    monthlyLimitCents: null,
    spentThisMonthCents: 0,
    deliveryAddress: null,
    trackingCode: null,
    createdAt,
    shippedAt: null,
    activatedAt: createdAt,
    ...overrides,
  };
}

export function buildUndeliveredCard(overrides: Partial<Card> = {}): Card {
  const deliveryAddress = buildApprovedUser().address;
  return buildCard({
    kind: 'physical',
    status: 'requested',
    last4: null,
    activatedAt: null,
    deliveryAddress,
    ...overrides,
  });
}

export function buildPurchase(card: Card, overrides: Partial<Purchase> = {}): Purchase {
  return {
    id: createId(),
    cardId: card.id,
    status: 'settled',
    declineReason: null,
    merchantName: 'Loja Central',
    merchantCategoryCode: '5311',
    amountCents: 12_000,
    iofCents: 0,
    iofRate: null,
    originalCurrency: null,
    originalAmount: null,
    refundedCents: 0,
    shortfallCents: 0,
    transactionId: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function addCard({ kind, accountId, holderName }: Pick<Card, 'kind' | 'accountId' | 'holderName'>): Card {
  const card = kind === 'virtual' ? buildCard({ last4: '9910' }) : buildUndeliveredCard();
  issuer.cards.push(Object.assign(card, { accountId, holderName }));
  return card;
}

function updateCard(cardId: string, changes: Partial<Card>): Card {
  return Object.assign(getItemOrRefuse(issuer.cards, cardId), changes);
}

export const handlers = [
  defineHandler('get', '/cards', () => ({
    items: issuer.cards.filter(({ status }) => status !== 'cancelled'),
    unpaidPurchase: issuer.purchases.find(({ shortfallCents }) => shortfallCents > 0) ?? null,
  })),
  defineHandler('post', '/cards', ({ body }) => addCard(body)),
  defineHandler('post', '/cards/{card_id}/replacement', ({ path }) =>
    addCard(updateCard(path.card_id, { status: 'cancelled' })),
  ),
  defineHandler('delete', '/cards/{card_id}', ({ path }): undefined => {
    updateCard(path.card_id, { status: 'cancelled' });
  }),
  defineHandler('post', '/cards/{card_id}/freeze', ({ path }) => updateCard(path.card_id, { status: 'frozen' })),
  defineHandler('post', '/cards/{card_id}/unfreeze', ({ path, body }) => {
    verifyPin(body.pin);
    return updateCard(path.card_id, { status: 'active' });
  }),
  defineHandler('put', '/cards/{card_id}/limit', ({ path, body }) => updateCard(path.card_id, body)),
  defineHandler('post', '/cards/{card_id}/activation', ({ path, body }) => {
    verifyPin(body.pin);
    if (body.last4 !== LAST4) throw new Refusal(422, 'wrong_last_digits', 'Esses não são os 4 últimos números.');
    return updateCard(path.card_id, { status: 'active', last4: LAST4, activatedAt: new Date().toISOString() });
  }),
  defineHandler('post', '/cards/{card_id}/credentials', ({ body }) => {
    verifyPin(body.pin);
    return CARD_CREDENTIALS;
  }),
  defineHandler('post', '/cards/{card_id}/chip-pin', ({ body }) => {
    verifyPin(body.pin);
    return { chipPin: CHIP_PIN };
  }),
  defineHandler('get', '/cards/{card_id}/purchases', ({ path }) => ({
    items: issuer.purchases.filter(({ cardId }) => cardId === path.card_id),
    nextCursor: null,
  })),
  definePaymentHandler('/card-purchases/{purchase_id}/repayment', ({ path, body }) => {
    debitAccount(body.amountCents, body.accountId);
    getItemOrRefuse(issuer.purchases, path.purchase_id).shortfallCents -= body.amountCents;
  }),
];
