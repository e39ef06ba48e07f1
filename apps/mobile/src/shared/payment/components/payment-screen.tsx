import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '../payment-request';
import type { PaymentCallbacks } from '../use-payment';
import { type AmountEntry, AmountScreen, type AmountScreenProps } from './amount-screen';
import { PaymentSheet } from './payment-sheet';

interface PaymentScreenProps extends Omit<AmountScreenProps, 'onSubmit' | 'isSubmitting'>, PaymentCallbacks {
  buildPayment: (entry: AmountEntry) => Omit<Payment, 'amountCents' | 'sourceAccountId'>;
}

/** The whole payment flow: amount, review with the PIN, processing and then the receipt. */
export function PaymentScreen({ buildPayment, onPaid, onRefusal, ...amountProps }: PaymentScreenProps) {
  const { t } = useTranslation('payment');
  const [payment, setPayment] = useState<Payment | null>(null);

  function openReview(entry: AmountEntry): void {
    const { rows = [], ...details } = buildPayment(entry);
    const noteRows = entry.note ? [{ label: t('note.label'), value: entry.note }] : [];
    const { amountCents, sourceAccountId } = entry;
    setPayment({ ...details, amountCents, sourceAccountId, rows: [...rows, ...noteRows] });
  }

  return (
    <>
      <AmountScreen {...amountProps} onSubmit={openReview} />
      <PaymentSheet payment={payment} onClose={() => setPayment(null)} onPaid={onPaid} onRefusal={onRefusal} />
    </>
  );
}
