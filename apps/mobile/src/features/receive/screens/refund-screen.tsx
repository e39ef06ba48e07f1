import { useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, navigateBack, QueryView, Screen, SegmentedControl, Text } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { definePaymentRequest, PaymentScreen } from '@/shared/payment';

import { type RefundTerms, useRefundTerms } from '../api/payments';
import { PaymentRow } from '../components/payment-row';

const EXTENTS = ['whole', 'partial'] as const;

function RefundForm({ terms: { payment, refundableCents, refundDeadline } }: { terms: RefundTerms }) {
  const { t } = useTranslation('receive');
  const { formatDate } = useDateFormat();
  const [extent, setExtent] = useState<(typeof EXTENTS)[number]>('whole');
  const refundedCents = payment.amountCents - refundableCents;

  const header = (
    <View className="gap-3">
      <PaymentRow payment={payment} hasReceiptLink={false} />
      <SegmentedControl
        options={EXTENTS.map((value) => ({ value, label: t(`refund.extents.${value}`) }))}
        value={extent}
        onChange={setExtent}
      />
    </View>
  );

  return (
    <PaymentScreen
      title={t('refund.title')}
      header={header}
      source="fixed"
      fixedAmountCents={extent === 'whole' ? refundableCents : null}
      validateAmount={(cents) =>
        cents > refundableCents ? t('refund.tooLarge', { amount: formatMoney(refundableCents) }) : null
      }
      buildPayment={({ amountCents }) => ({
        request: definePaymentRequest('/pix/payments/{transaction_id}/refunds', {
          path: { transaction_id: payment.transactionId },
          body: { amountCents },
        }),
        description: payment.payerName ? t('refund.review', { name: payment.payerName }) : t('refund.title'),
      })}
    >
      {extent === 'whole' && (
        <Text variant="caption" className="mb-2 text-center">
          {refundedCents > 0 && `${t('refund.refunded', { amount: formatMoney(refundedCents) })} `}
          {t('refund.deadline', { date: formatDate(refundDeadline) })}
        </Text>
      )}
    </PaymentScreen>
  );
}

export function RefundScreen() {
  const { t } = useTranslation(['receive', 'common']);
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useRefundTerms(transactionId);

  if (query.data && query.data.refundableCents > 0 && !query.data.isPeriodEnded)
    return <RefundForm terms={query.data} />;
  return (
    <Screen title={t('refund.title')}>
      <QueryView query={query}>
        {({ refundableCents }) => (
          <EmptyState
            icon={Undo2}
            title={t(refundableCents === 0 ? 'refund.exhausted' : 'refund.periodEnded')}
            description={refundableCents === 0 ? undefined : t('refund.periodEndedHint')}
            action={{ label: t('common:actions.back'), onPress: navigateBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
