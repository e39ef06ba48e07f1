import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { toApiError } from '@/shared/api';
import { Button, QueryFallback, Screen, Sheet, Text } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { type AmountEntry, AmountScreen, definePaymentRequest, type Payment, PaymentSheet } from '@/shared/payment';

import {
  fetchShareQuote,
  type SupportRequestDetail,
  type SupportReturn,
  type SupportTerms,
  useSupportRequest,
  useSupportTerms,
} from '../api/queries';
import { RequestSkeleton } from '../components/request-skeleton';
import { RiskNotice } from '../components/risk-notice';
import { isSolidarity } from '../hooks/use-request-text';

const validAmountsSchema = z.array(z.number()).catch([]);

interface RefusalSheetProps {
  error: unknown;
  onChooseAmount: (amountCents: number) => void;
  onClose: () => void;
}

/** Explains a refused amount and offers the nearest valid ones. */
function RefusalSheet({ error, onChooseAmount, onClose }: RefusalSheetProps) {
  const { t } = useTranslation('support');
  const { message, details } = toApiError(error);
  const buttons = (
    <View className="gap-2">
      {validAmountsSchema.parse(details.validAmountsCents).map((cents) => (
        <Button
          key={cents}
          label={t('fund.withAmount', { amount: formatMoney(cents) })}
          variant="secondary"
          onPress={() => onChooseAmount(cents)}
        />
      ))}
      <Button label={t('fund.changeAmount')} variant="text" onPress={onClose} />
    </View>
  );
  return (
    <Sheet isOpen title={t('fund.refusedTitle')} footer={buttons} onClose={onClose}>
      <Text color="mutedText">{message}</Text>
    </Sheet>
  );
}

function ShareEntry({ detail, terms }: { detail: SupportRequestDetail; terms: SupportTerms }) {
  const { t } = useTranslation('support');
  const { request, maximumShareCents } = detail;
  const [payment, setPayment] = useState<Payment | null>(null);
  const title = t('fund.title', { name: request.requester.firstName });
  const range = t('fund.range', {
    minimum: formatMoney(terms.minimumShareCents),
    maximum: formatMoney(maximumShareCents),
  });

  function buildPayment({ amountCents, sourceAccountId }: AmountEntry, estimate: SupportReturn): Payment {
    const expectedReturn = isSolidarity(request) ? t('solidarityNoReturn') : formatMoney(estimate.expectedReturnCents);
    return {
      request: definePaymentRequest('/support/shares', {
        body: { requestId: request.id, amountCents, accountId: sourceAccountId },
      }),
      description: title,
      amountCents,
      sourceAccountId,
      rows: [
        { label: t('expectedReturn'), value: expectedReturn },
        { label: t('savingsReturn'), value: formatMoney(estimate.savingsReturnCents) },
      ],
    };
  }

  const quote = useMutation({
    mutationFn: (entry: AmountEntry) => fetchShareQuote(request.id, entry.amountCents),
    onSuccess: (estimate, entry) => setPayment(buildPayment(entry, estimate)),
  });

  return (
    <>
      <AmountScreen
        title={title}
        header={<RiskNotice request={request} />}
        validateAmount={(cents) => (cents < terms.minimumShareCents ? range : null)}
        isSubmitting={quote.isPending}
        onSubmit={quote.mutate}
      >
        <Text variant="caption" className="pb-1 text-center">
          {t('fund.maximum', { amount: formatMoney(maximumShareCents) })}
        </Text>
      </AmountScreen>
      {quote.isError && (
        <RefusalSheet
          error={quote.error}
          onChooseAmount={(amountCents) => quote.mutate({ ...quote.variables, amountCents })}
          onClose={quote.reset}
        />
      )}
      <PaymentSheet payment={payment} onClose={() => setPayment(null)} />
    </>
  );
}

export function FundScreen() {
  const { t } = useTranslation('support');
  const detail = useSupportRequest(useLocalSearchParams<{ id: string }>().id);
  const terms = useSupportTerms();

  if (detail.data && terms.data) return <ShareEntry detail={detail.data} terms={terms.data} />;
  return (
    <Screen title={t('tabs.give')}>
      <QueryFallback query={detail.data ? terms : detail} skeleton={<RequestSkeleton />} />
    </Screen>
  );
}
