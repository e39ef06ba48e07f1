import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/ui';
import { useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { definePaymentRequest, type Payment, PaymentSheet } from '@/shared/payment';

import type { CardPurchase } from '../api/queries';

/** Offers to pay the part of a purchase that the balance did not cover. */
export function ShortfallBanner({ purchase }: { purchase: CardPurchase | null }) {
  const { t } = useTranslation('cards');
  const formatAmount = useMaskedMoneyFormat();
  // The sheet outlives the banner, which a refetch can remove before the payment's response arrives.
  const [payment, setPayment] = useState<Payment | null>(null);

  function startPayment({ id, shortfallCents: amountCents, merchantName }: CardPurchase): void {
    setPayment({
      request: definePaymentRequest('/card-purchases/{purchase_id}/repayment', {
        path: { purchase_id: id },
        body: { amountCents },
      }),
      description: t('shortfall.paymentDescription', { merchant: merchantName }),
      amountCents,
    });
  }

  return (
    <>
      {purchase && (
        <Banner
          title={t('shortfall.title', { amount: formatAmount(purchase.shortfallCents) })}
          message={t('shortfall.message', { merchant: purchase.merchantName })}
          className="mb-3"
          onPress={() => startPayment(purchase)}
        />
      )}
      <PaymentSheet payment={payment} onClose={() => setPayment(null)} />
    </>
  );
}
