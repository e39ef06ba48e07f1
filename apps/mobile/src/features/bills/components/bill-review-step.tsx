import Barcode from 'lucide-react-native/icons/barcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ApiError, hasErrorCode } from '@/shared/api';
import { Badge, Banner, DetailRow, ListRow, Text } from '@/shared/components/ui';
import { getTaxIdLabel } from '@/shared/lib/masks';
import { formatMoney, formatSignedMoney } from '@/shared/lib/money';
import { useDateFormat } from '@/shared/lib/use-date-format';
import { definePaymentRequest, PaymentScreen } from '@/shared/payment';

import type { BillQuote } from '../api/bill-queries';
import { formatBoletoLine } from '../lib/boleto-line';

interface BillReviewStepProps {
  quote: BillQuote;
  /** True when this quote replaced one that had expired. */
  isRefreshed: boolean;
  onQuoteExpired: () => void;
}

function BillDetails({ quote, amountCents }: { quote: BillQuote; amountCents: number }) {
  const { t } = useTranslation('bills');
  const { formatDate } = useDateFormat();
  const adjustments = [
    { label: t('review.fine'), cents: quote.fineCents },
    { label: t('review.interest'), cents: quote.interestCents },
    { label: t('review.discount'), cents: -quote.discountCents },
  ].filter(({ cents }) => cents !== 0);

  return (
    <View>
      {quote.dueDate && (
        <DetailRow
          label={t(quote.isOverdue ? 'review.wasDue' : 'review.dueDate')}
          value={formatDate(quote.dueDate)}
          valueColor={quote.isOverdue ? 'warning' : undefined}
        />
      )}
      {adjustments.length > 0 && <DetailRow label={t('review.originalAmount')} value={formatMoney(amountCents)} />}
      {adjustments.map(({ label, cents }) => (
        <DetailRow key={label} label={label} value={formatSignedMoney(cents)} />
      ))}
      <View accessible className="gap-0.5 py-2.5">
        <Text color="mutedText">{t('line.label')}</Text>
        <Text variant="label" selectable>
          {formatBoletoLine(quote.line)}
        </Text>
      </View>
    </View>
  );
}

export function BillReviewStep({ quote, isRefreshed, onQuoteExpired }: BillReviewStepProps) {
  const { t } = useTranslation('bills');
  const { formatDate } = useDateFormat();

  function handleRefusal(error: ApiError): boolean {
    const isQuoteExpired = hasErrorCode(error, 'bill_quote_expired');
    if (isQuoteExpired) onQuoteExpired();
    return isQuoteExpired;
  }

  return (
    <PaymentScreen
      title={t('title')}
      fixedAmountCents={quote.totalCents}
      onRefusal={handleRefusal}
      header={
        <>
          {isRefreshed && <Banner message={t('review.refreshed')} className="mb-1" />}
          <ListRow
            icon={Barcode}
            tone="primary"
            title={quote.payeeName}
            subtitle={quote.payeeTaxId && `${getTaxIdLabel(quote.payeeTaxId)} ${quote.payeeTaxId}`}
            detail={quote.isOverdue && <Badge label={t('review.overdue')} tone="warning" />}
          />
          {quote.amountCents === null && (
            <Text variant="caption" color="primary" className="mt-2 text-center">
              {t('review.openAmount')}
            </Text>
          )}
        </>
      }
      buildPayment={({ amountCents, sourceAccountId }) => ({
        request: definePaymentRequest('/bills/pay', {
          body: { quoteId: quote.id, amountCents, accountId: sourceAccountId },
        }),
        description: t('review.description', { payeeName: quote.payeeName }),
        rows: quote.dueDate ? [{ label: t('review.dueDate'), value: formatDate(quote.dueDate) }] : [],
      })}
    >
      {quote.amountCents !== null && <BillDetails quote={quote} amountCents={quote.amountCents} />}
    </PaymentScreen>
  );
}
