import { defineHandler, getItemOrRefuse, Refusal } from '../define';
import { buildAccount } from '../factories';
import { bank, creditAccount, debitAccount, definePaymentHandler } from '../state';
import { addCard, issuer } from './cards';

export const handlers = [
  defineHandler('post', '/accounts', ({ body: { cardHolderName, ...fields } }) => {
    const account = buildAccount({ ...fields, balanceCents: 0 });
    bank.accounts.push(account);
    if (cardHolderName) addCard({ kind: 'virtual', accountId: account.id, holderName: cardHolderName });
    return account;
  }),
  defineHandler('put', '/accounts/{account_id}', ({ path, body }) =>
    Object.assign(getItemOrRefuse(bank.accounts, path.account_id), body),
  ),
  defineHandler('delete', '/accounts/{account_id}', ({ path }): undefined => {
    const account = getItemOrRefuse(bank.accounts, path.account_id);
    if (account.balanceCents > 0) throw new Refusal(409, 'sub_account_not_empty', 'Esta subconta ainda tem saldo.');
    bank.accounts = bank.accounts.filter(({ id }) => id !== account.id);
    issuer.cards = issuer.cards.filter(({ accountId }) => accountId !== account.id);
  }),
  definePaymentHandler('/accounts/transfers', ({ body }) => {
    debitAccount(body.amountCents, body.sourceAccountId);
    creditAccount(body.amountCents, body.destinationAccountId);
  }),
];
