import { defineHandler, Refusal } from '../define';
import { bank, debitAccount, definePaymentHandler } from '../state';

export const handlers = [
  defineHandler('get', '/me', () => bank.user),
  defineHandler('post', '/auth/refresh', () => ({ accessToken: 'refreshed-access-token' })),
  defineHandler('get', '/accounts', () => ({ items: bank.accounts, holds: bank.holds })),
  definePaymentHandler('/p2p', ({ body }) => debitAccount(body.amountCents, body.accountId)),
  defineHandler('get', '/payments/{idempotency_key}', ({ path }) => {
    const outcome = bank.paymentsByKey.get(path.idempotency_key);
    if (!outcome) throw new Refusal(404, 'not_found', 'Não encontramos o que você procura.');
    return outcome instanceof Refusal ? { payment: null, refusal: outcome.body } : { payment: outcome, refusal: null };
  }),
];
