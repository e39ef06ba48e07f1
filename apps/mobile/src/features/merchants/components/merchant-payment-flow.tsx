import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/shared/api';
import { ConfirmationSheet } from '@/shared/components/ui';
import { formatTime } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import { type AmountEntry, AmountScreen, definePaymentRequest, type Payment, PaymentSheet } from '@/shared/payment';

import type { Checkout } from '../api/types';
import { CheckoutHeader } from './checkout-header';

type ReviewStep = { name: 'review'; entry: AmountEntry; isRepeatConfirmed: boolean };
type Step = { name: 'amount' } | { name: 'repeatQuestion'; entry: AmountEntry; paidAt: string } | ReviewStep;

/** The shared payment flow, with the question "pay again?" between the amount and the PIN. */
export function MerchantPaymentFlow({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation('merchants');
  const { merchant, orderReference, recentPayments } = checkout;
  const [step, setStep] = useState<Step>({ name: 'amount' });

  // A sheet that closes itself after a refusal must not undo the step that the refusal opened.
  const closeStep = (name: Step['name']) =>
    setStep((current) => (current.name === name ? { name: 'amount' } : current));

  function submitAmount(entry: AmountEntry): void {
    const paidAt = recentPayments.find((payment) => payment.amountCents === entry.amountCents)?.createdAt;
    setStep(paidAt ? { name: 'repeatQuestion', entry, paidAt } : { name: 'review', entry, isRepeatConfirmed: false });
  }

  /** The server can know of a payment made since this screen opened, for example on another phone. */
  function handleRefusal(error: ApiError): boolean {
    const paidAt = error.code === 'merchant_payment_repeated' && error.getStringDetail('paidAt');
    if (!paidAt || step.name !== 'review') return false;
    setStep({ name: 'repeatQuestion', entry: step.entry, paidAt });
    return true;
  }

  function buildPayment({ entry, isRepeatConfirmed }: ReviewStep): Payment {
    const { amountCents, sourceAccountId, note } = entry;
    return {
      request: definePaymentRequest('/merchants/{code}/pay', {
        path: { code: merchant.code },
        body: { amountCents, accountId: sourceAccountId, orderReference, note, isRepeatConfirmed },
      }),
      description: t('checkout.description', { name: merchant.name }),
      amountCents,
      sourceAccountId,
      rows: [
        ...(orderReference ? [{ label: t('checkout.order'), value: orderReference }] : []),
        ...(note ? [{ label: t('checkout.note'), value: note }] : []),
      ],
    };
  }

  return (
    <>
      <AmountScreen
        title={t('checkout.title')}
        header={<CheckoutHeader checkout={checkout} />}
        fixedAmountCents={checkout.amountCents}
        hasNote
        isNotePrivate
        onSubmit={submitAmount}
      />
      {step.name === 'repeatQuestion' && (
        <ConfirmationSheet
          isOpen
          title={t('repeat.title')}
          description={t('repeat.description', {
            amount: formatMoney(step.entry.amountCents),
            name: merchant.name,
            time: formatTime(step.paidAt),
          })}
          confirmLabel={t('repeat.confirm')}
          onConfirm={() => setStep({ name: 'review', entry: step.entry, isRepeatConfirmed: true })}
          onClose={() => closeStep('repeatQuestion')}
        />
      )}
      <PaymentSheet
        payment={step.name === 'review' ? buildPayment(step) : null}
        onRefusal={handleRefusal}
        onClose={() => closeStep('review')}
      />
    </>
  );
}
