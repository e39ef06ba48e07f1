import type { Schemas } from '@/shared/api';

import { createId, defineHandler, defineState, getItemOrRefuse, Refusal } from '../define';
import { bank, creditAccount, debitAccount, definePaymentHandler, verifyPin } from '../state';
import { addDaysToNow, DAY_MS } from '../factories';

type Charge = Schemas['ChargeDetailResponse'];
type Payment = Schemas['ReceivedPaymentResponse'];

const MAXIMUM_KEY_COUNT = 5;
const OWN_VALUES = { cpf: '111.444.777-35', phone: '(11) 98765-4321', email: null, evp: null };

export function buildPixKey(overrides: Partial<Schemas['PixKeyResponse']> = {}): Schemas['PixKeyResponse'] {
  return {
    id: createId(),
    type: 'phone',
    value: '+5511987654321',
    displayValue: OWN_VALUES.phone,
    brCode: '000201-reusable-code',
    isActive: true,
    isDefault: false,
    ...overrides,
  };
}

export function buildCharge(overrides: Partial<Charge> = {}): Charge {
  const id = createId();
  return {
    id,
    status: 'open',
    amountCents: 1_250,
    description: null,
    brCode: `000201-charge-${id}`,
    paymentCount: 0,
    receivedCents: 0,
    payments: [],
    createdAt: new Date().toISOString(),
    expiresAt: overrides.amountCents === null ? null : addDaysToNow(1),
    ...overrides,
  };
}

export const pix = defineState(() => ({
  keys: [buildPixKey({ isDefault: true })],
  charges: [] as Charge[],
  payments: [] as Payment[],
  refundedCents: 0,
  /** How far the server's clock is ahead of the device's. */
  clockOffsetMs: 0,
  salaryAccount: {
    accountId: null,
    bankName: 'Banco Ipê',
    bankCode: '901',
    branch: '0001',
    number: '4820193-7',
    isAutomaticTransferEnabled: false,
  } as Schemas['SalaryAccountResponse'],
}));

const getServerTime = () => new Date(Date.now() + pix.clockOffsetMs).toISOString();

/** Credits a payment, as the partner's callback does. The app learns of it by an event or by polling. */
export function receivePayment(overrides: Partial<Payment> = {}): Payment {
  const payment: Payment = {
    transactionId: createId(),
    chargeId: null,
    amountCents: 1_250,
    payerName: 'João Pereira',
    payerTaxId: '***.716.450-**',
    payerInstitution: 'Banco Aroeira',
    message: null,
    settledAt: getServerTime(),
    creditedAt: getServerTime(),
    ...overrides,
  };
  pix.payments.unshift(payment);
  creditAccount(payment.amountCents);

  const charge = pix.charges.find(({ id }) => id === payment.chargeId);
  if (charge) {
    charge.payments.unshift(payment);
    charge.paymentCount += 1;
    charge.receivedCents += payment.amountCents;
    if (charge.amountCents !== null) charge.status = 'paid';
  }
  return payment;
}

function listKeys(): Schemas['PixKeyList'] {
  const options = (['cpf', 'phone', 'email', 'evp'] as const)
    .filter((type) => type === 'evp' || !pix.keys.some((key) => key.type === type))
    .map((type) => ({ type, displayValue: OWN_VALUES[type] }));
  return { items: bank.user.status === 'pending_review' ? [] : pix.keys, options, maximumCount: MAXIMUM_KEY_COUNT };
}

function getRefundTerms(transactionId: string): Schemas['RefundTermsResponse'] {
  const payment = pix.payments.find((candidate) => candidate.transactionId === transactionId);
  if (!payment) throw new Refusal(404, 'not_found', 'Não encontramos o que você procura.');
  const deadline = Date.parse(payment.settledAt) + 90 * DAY_MS;
  return {
    payment,
    refundableCents: payment.amountCents - pix.refundedCents,
    refundDeadline: new Date(deadline).toISOString(),
    isPeriodEnded: deadline < Date.now(),
  };
}

export const handlers = [
  defineHandler('get', '/pix/keys', listKeys),
  defineHandler('post', '/pix/keys', ({ body: { type } }) => {
    const value = OWN_VALUES[type] ?? createId();
    pix.keys.push(buildPixKey({ type, value, displayValue: value }));
    return listKeys();
  }),
  defineHandler('post', '/pix/keys/{key_id}/default', ({ path }) => {
    pix.keys = pix.keys.map((key) => ({ ...key, isDefault: key.id === path.key_id }));
    return listKeys();
  }),
  defineHandler('post', '/pix/keys/{key_id}/delete', ({ path, body }) => {
    verifyPin(body.pin);
    pix.keys = pix.keys.filter(({ id }) => id !== path.key_id);
    return listKeys();
  }),

  defineHandler('get', '/pix/charges', ({ query }) => ({
    items: pix.charges.filter(({ status }) => status === (query.status ?? status)),
    nextCursor: null,
  })),
  defineHandler('post', '/pix/charges', ({ body: { amountCents = null, description = null } }) => {
    const charge = buildCharge({ amountCents, description });
    pix.charges.unshift(charge);
    return charge;
  }),
  defineHandler('get', '/pix/charges/{charge_id}', ({ path }) => getItemOrRefuse(pix.charges, path.charge_id)),
  defineHandler('post', '/pix/charges/{charge_id}/cancel', ({ path }) => {
    const charge = getItemOrRefuse(pix.charges, path.charge_id);
    if (charge.status === 'paid') throw new Refusal(409, 'pix_charge_paid', 'Essa cobrança já foi paga.');
    charge.status = 'cancelled';
    return charge;
  }),

  defineHandler('get', '/pix/activity', ({ query }) => ({
    serverTime: getServerTime(),
    todayTotalCents: pix.payments.reduce((sum, { amountCents }) => sum + amountCents, 0),
    todayCount: pix.payments.length,
    openChargeCount: pix.charges.filter(({ status }) => status === 'open').length,
    revision: String(pix.payments.length),
    recentPayments: query.revision === String(pix.payments.length) ? null : pix.payments,
  })),
  defineHandler('get', '/pix/payments/{transaction_id}/refund-terms', ({ path }) =>
    getRefundTerms(path.transaction_id),
  ),
  definePaymentHandler('/pix/payments/{transaction_id}/refunds', ({ body }) => {
    debitAccount(body.amountCents);
    pix.refundedCents += body.amountCents;
  }),

  defineHandler('get', '/salary-account', () => pix.salaryAccount),
  defineHandler('patch', '/salary-account', ({ body }) => Object.assign(pix.salaryAccount, body)),
];
