import { i18n } from '@/shared/i18n';
import { getFirstName } from '@/shared/lib/names';

import type { ReceivedPayment } from '../api/payments';

const MAX_LISTED_PAYMENT_COUNT = 3;

/** 1250 gives "12 reais e 50 centavos". Speech engines read "R$ 12,50" inconsistently. */
function formatSpokenAmount(cents: number): string {
  const reais = i18n.t('receive:speech.reais', { count: Math.floor(cents / 100) });
  const centavos = i18n.t('receive:speech.centavos', { count: cents % 100 });
  if (cents < 100) return centavos;
  return cents % 100 === 0 ? reais : i18n.t('receive:speech.reaisAndCentavos', { reais, centavos });
}

function formatSpokenPayment({ amountCents, payerName }: ReceivedPayment): string {
  const amount = formatSpokenAmount(amountCents);
  if (!payerName) return i18n.t('receive:speech.payment', { amount });
  return i18n.t('receive:speech.paymentFrom', { amount, name: getFirstName(payerName) });
}

/** The text to speak for `payments`, which come newest first. A long backlog is summed up. */
export function buildAnnouncement(payments: ReceivedPayment[]): string {
  if (payments.length <= MAX_LISTED_PAYMENT_COUNT) return payments.map(formatSpokenPayment).reverse().join(' ');
  const totalCents = payments.reduce((sum, { amountCents }) => sum + amountCents, 0);
  return i18n.t('receive:speech.backlog', { paymentCount: payments.length, amount: formatSpokenAmount(totalCents) });
}
