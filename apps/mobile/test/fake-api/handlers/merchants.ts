import type { Schemas } from '@/shared/api';

import { createId, defineHandler, defineState, Refusal } from '../define';
import { debitAccount, definePaymentHandler } from '../state';

type Merchant = Schemas['MerchantResponse'];
type MerchantPayment = Schemas['MerchantPaymentResponse'];

export const MERCHANT_CODE = '7K4M9H';
export const MERCHANT_LINK = `https://ciranda.test/m/${MERCHANT_CODE}`;

export function buildMerchant(overrides: Partial<Merchant> = {}): Merchant {
  return {
    code: MERCHANT_CODE,
    formattedCode: '7K4-M9H',
    name: 'Padaria Aurora',
    formattedCnpj: '11.222.333/0001-81',
    category: 'restaurant',
    address: 'Rua Harmonia, 120',
    city: 'São Paulo',
    state: 'SP',
    isAccredited: true,
    ...overrides,
  };
}

export function buildMerchantPayment(overrides: Partial<MerchantPayment> = {}): MerchantPayment {
  return {
    id: createId(),
    transactionId: createId(),
    amountCents: 1_790,
    refundedCents: 0,
    orderReference: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export const directory = defineState(() => ({
  merchants: [buildMerchant()],
  favoriteCodes: new Set<string>(),
  /** The user's payments to the first merchant. All of them count as recent. */
  payments: [] as MerchantPayment[],
}));

function getMerchant(code: string): Merchant {
  const merchant = directory.merchants.find((candidate) => candidate.code === code);
  if (!merchant) throw new Refusal(404, 'merchant_not_found', 'Não encontramos nenhuma loja com este código.');
  return merchant;
}

function buildCheckout(code: string, amount?: string | null, order?: string | null): Schemas['CheckoutResponse'] {
  const merchant = getMerchant(code);
  if (!merchant.isAccredited) throw new Refusal(422, 'merchant_suspended', `${merchant.name} está suspensa.`);
  const orderPayment = directory.payments.find((payment) => order && payment.orderReference === order);
  if (orderPayment) {
    const details = { transactionId: orderPayment.transactionId };
    throw new Refusal(409, 'order_already_paid', `O pedido ${order} já foi pago.`, details);
  }
  const amountCents = amount ? Math.round(Number(amount) * 100) : null;
  return { merchant, amountCents, orderReference: order ?? null, recentPayments: directory.payments };
}

export const handlers = [
  defineHandler('get', '/merchants', ({ query }) => ({
    items: directory.merchants
      .filter(({ name, category }) => name.includes(query.search ?? '') && category === (query.category ?? category))
      .map((merchant) => ({
        id: merchant.code,
        merchant,
        section: directory.favoriteCodes.has(merchant.code) ? ('favorite' as const) : ('other' as const),
      })),
    nextCursor: null,
  })),
  defineHandler('get', '/merchants/{code}', ({ path }) => ({
    merchant: getMerchant(path.code),
    paymentLink: MERCHANT_LINK,
    isFavorite: directory.favoriteCodes.has(path.code),
    paymentCount: directory.payments.length,
    totalCents: directory.payments.reduce((total, payment) => total + payment.amountCents - payment.refundedCents, 0),
  })),
  defineHandler('get', '/merchants/{code}/payments', () => ({ items: directory.payments, nextCursor: null })),
  defineHandler('put', '/merchants/{code}/favorite', ({ path }) => void directory.favoriteCodes.add(path.code)),
  defineHandler('delete', '/merchants/{code}/favorite', ({ path }) => void directory.favoriteCodes.delete(path.code)),
  defineHandler('get', '/merchants/{code}/checkout', ({ path, query }) =>
    buildCheckout(path.code, query.amount, query.order),
  ),
  defineHandler('post', '/payment-codes/resolve', ({ body }) => {
    const query = new URLSearchParams(body.text.split('?')[1]);
    const code = body.text.startsWith(MERCHANT_LINK) ? MERCHANT_CODE : body.text;
    return {
      target: { kind: 'merchant' as const, checkout: buildCheckout(code, query.get('amount'), query.get('order')) },
    };
  }),
  definePaymentHandler('/merchants/{code}/pay', ({ path, body }) => {
    const { orderReference } = buildCheckout(path.code, null, body.orderReference);
    const repeatedPayment = directory.payments.find((payment) => payment.amountCents === body.amountCents);
    if (repeatedPayment && !body.isRepeatConfirmed) {
      throw new Refusal(409, 'merchant_payment_repeated', 'Pagamento repetido.', { paidAt: repeatedPayment.createdAt });
    }
    debitAccount(body.amountCents, body.accountId);
    const payment = buildMerchantPayment({ amountCents: body.amountCents, orderReference });
    directory.payments.unshift(payment);
    return { transactionId: payment.transactionId };
  }),
];
