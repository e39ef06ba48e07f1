import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateTopics } from '@/shared/api';
import { Button } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { definePaymentRequest, type Payment, PaymentSheet } from '@/shared/payment';
import { useMoneyRestriction } from '@/shared/session';

import type { SupportInstallment, SupportRepayment } from '../api/queries';
import { sumInstallments } from '../lib/installments';

interface RepaymentActionsProps {
  requestId: string;
  repayment: SupportRepayment;
}

export function RepaymentActions({ requestId, repayment: { schedule, payoffCents } }: RepaymentActionsProps) {
  const { t } = useTranslation('support');
  const restriction = useMoneyRestriction();
  const [payment, setPayment] = useState<Payment | null>(null);
  const unpaidInstallments = schedule.filter(({ paidAt }) => !paidAt);
  const [nextInstallment] = unpaidInstallments;
  const waivedInterestCents = sumInstallments(unpaidInstallments) - payoffCents;
  const path = { request_id: requestId };

  function reviewInstallment({ number, amountCents }: SupportInstallment): void {
    setPayment({
      request: definePaymentRequest('/support/requests/{request_id}/installment-payments', { path, body: { number } }),
      description: t('repay.installmentDescription', { number, total: schedule.length }),
      amountCents,
    });
  }

  function reviewPayoff(): void {
    setPayment({
      request: definePaymentRequest('/support/requests/{request_id}/payoff', {
        path,
        body: { amountCents: payoffCents },
      }),
      description: t('repay.payoffDescription'),
      amountCents: payoffCents,
      rows: waivedInterestCents > 0 ? [{ label: t('repay.waived'), value: formatMoney(waivedInterestCents) }] : [],
    });
  }

  function closeReview(): void {
    setPayment(null);
    // An automatic debit may have been the reason for a refusal.
    void invalidateTopics(['support']);
  }

  return (
    <>
      {nextInstallment && (
        <Button
          label={t('repay.payNow')}
          disabledReason={restriction?.message}
          onPress={() => reviewInstallment(nextInstallment)}
        />
      )}
      {(unpaidInstallments.length > 1 || waivedInterestCents > 0) && (
        <Button label={t('repay.payOff')} variant="text" disabledReason={restriction?.message} onPress={reviewPayoff} />
      )}
      <PaymentSheet payment={payment} onClose={closeReview} />
    </>
  );
}
