import type { Schemas } from '@/shared/api';
import { extractDigits } from '@/shared/lib/masks';

import { createId, defineHandler, defineState, Refusal } from '../define';
import { debitAccount, definePaymentHandler } from '../state';

export const BILL_LINE = '03399.12347 56700.000013 23456.701012 3 17020000018745';
export const BILL_BARCODE = '03393170200000187459123456700000012345670101';

export const bills = defineState(() => ({
  quote: {
    line: BILL_LINE,
    payeeName: 'Escola Girassol',
    payeeTaxId: '11.222.333/0001-81',
    dueDate: '2027-01-25',
    isOverdue: false,
    amountCents: 5_000,
    fineCents: 0,
    interestCents: 0,
    discountCents: 0,
    totalCents: 5_000,
  } as Omit<Schemas['BillQuoteResponse'], 'id'>,
  validQuoteId: null as string | null,
}));

export const handlers = [
  defineHandler('post', '/bills/lookup', ({ body }) => {
    if (![extractDigits(BILL_LINE), BILL_BARCODE].includes(extractDigits(body.line))) {
      throw new Refusal(422, 'boleto_invalid_check_digit', 'Código inválido. Algum número está diferente do boleto.');
    }
    bills.validQuoteId = createId();
    return { ...bills.quote, id: bills.validQuoteId };
  }),
  definePaymentHandler('/bills/pay', ({ body }) => {
    if (body.quoteId !== bills.validQuoteId) throw new Refusal(409, 'bill_quote_expired', 'Confirme de novo.');
    debitAccount(body.amountCents, body.accountId);
  }),
];
