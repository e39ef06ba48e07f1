import { router, useLocalSearchParams } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, hasErrorCode, type RequestBody, useApiMutation } from '@/shared/api';
import { Banner, Button, DetailRow, QueryView, Screen, showToast, SwitchRow } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { PinSheet } from '@/shared/pin';
import { useMoneyRestriction } from '@/shared/session';

import { useSupportQuote, useSupportTerms } from '../api/queries';
import { InstallmentList } from '../components/installment-list';
import { QuoteCard } from '../components/quote-card';
import { RequestSkeleton } from '../components/request-skeleton';

type ReviewParams = { amountCents: string; installmentCount: string; purpose: string };

export function RequestReviewScreen() {
  const { t } = useTranslation('support');
  const { purpose, ...params } = useLocalSearchParams<ReviewParams>();
  const input = { amountCents: Number(params.amountCents), installmentCount: Number(params.installmentCount) };
  const quote = useSupportQuote(input);
  const terms = useSupportTerms().data;
  const restriction = useMoneyRestriction();
  const [allowsSalaryDebit, setAllowsSalaryDebit] = useState(false);
  const [acceptedRate, setAcceptedRate] = useState<string | null>(null);

  const creation = useApiMutation({
    mutationFn: (body: RequestBody<'post', '/support/requests'>, idempotencyKey) =>
      api.post('/support/requests', { body, idempotencyKey }),
    invalidates: ['support'],
    onSuccess: () => {
      setAcceptedRate(null);
      showToast(t('review.created'));
      router.dismissTo('/support?tab=ask');
    },
    onError: (error) => {
      if (!hasErrorCode(error, 'support_rate_changed')) return;
      setAcceptedRate(null);
      showToast(error.message, { kind: 'error' });
      void quote.refetch();
    },
  });

  const acceptButton = quote.data && (
    <Button
      label={t('review.accept')}
      disabledReason={restriction?.message}
      onPress={() => setAcceptedRate(quote.data.monthlyRate)}
    />
  );

  return (
    <Screen title={t('review.title')} className="gap-3" footer={acceptButton}>
      <QueryView query={quote} skeleton={<RequestSkeleton />}>
        {(data) => (
          <>
            {terms && <QuoteCard quote={data} terms={terms} />}
            <Banner tone="primary" icon={UsersRound} message={t('review.fundingNotice')} />
            <View>
              <DetailRow label={t('review.receive')} value={formatMoney(input.amountCents)} />
              <DetailRow label={t('ask.purpose')} value={purpose} />
              <DetailRow
                label={t('terms.debit')}
                value={t(allowsSalaryDebit ? 'terms.mainAndSalary' : 'terms.mainOnly')}
              />
              <SwitchRow
                title={t('review.salaryDebit')}
                subtitle={t('review.salaryDebitHint')}
                value={allowsSalaryDebit}
                onChange={setAllowsSalaryDebit}
              />
            </View>
            <InstallmentList schedule={data.schedule} isEstimate />
          </>
        )}
      </QueryView>
      {acceptedRate !== null && (
        <PinSheet
          isOpen
          title={t('review.pinTitle', { amount: formatMoney(input.amountCents) })}
          onClose={() => setAcceptedRate(null)}
          onSubmit={(pin) =>
            creation.mutateAsync({ ...input, purpose, allowsSalaryDebit, monthlyRate: acceptedRate, pin })
          }
        />
      )}
    </Screen>
  );
}
