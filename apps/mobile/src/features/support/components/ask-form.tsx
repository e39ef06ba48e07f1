import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormAmountField, FormTextField, QueryView, Skeleton, SkeletonGroup } from '@/shared/components/ui';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { useMoneyRestriction } from '@/shared/session';

import { type SupportTerms, useSupportQuote } from '../api/queries';
import { type AskFormState, PURPOSE_LENGTH } from '../hooks/use-ask-form';
import { InstallmentStepper } from './installment-stepper';
import { QuoteCard } from './quote-card';

interface LiveQuoteProps {
  terms: SupportTerms;
  amountCents: number;
  installmentCount: number;
}

function LiveQuote({ terms, amountCents, installmentCount }: LiveQuoteProps) {
  const settledInput = { amountCents: useDebouncedValue(amountCents), installmentCount };
  const quote = useSupportQuote(settledInput);
  const isOutdated = quote.isPlaceholderData || settledInput.amountCents !== amountCents;
  const skeleton = (
    <SkeletonGroup>
      <Skeleton className="h-40 rounded-card" />
    </SkeletonGroup>
  );

  return (
    <QueryView query={quote} skeleton={skeleton} isCompact>
      {(data) => <QuoteCard quote={data} terms={terms} isOutdated={isOutdated} />}
    </QueryView>
  );
}

export function AskForm({ terms, form }: { terms: SupportTerms; form: AskFormState }) {
  const { t } = useTranslation(['support', 'common']);
  const restriction = useMoneyRestriction();
  const { control, handleSubmit, setValue, schema, amountRange } = form;
  const [amountCents, installmentCount] = useWatch({ control, name: ['amountCents', 'installmentCount'] });
  const openReview = handleSubmit((params) => router.push({ pathname: '/support/review', params }));

  return (
    <View className="gap-3">
      <FormAmountField control={control} name="amountCents" label={t('ask.amount')} hint={amountRange} />
      <FormTextField
        control={control}
        name="purpose"
        label={t('ask.purpose')}
        placeholder={t('ask.purposePlaceholder')}
        hint={t('ask.purposeHint')}
        maxLength={PURPOSE_LENGTH.maximum}
        returnKeyType="done"
      />
      <InstallmentStepper
        value={installmentCount}
        maximum={terms.maximumInstallmentCount}
        onChange={(count) => setValue('installmentCount', count)}
      />
      {schema.shape.amountCents.safeParse(amountCents).success && (
        <LiveQuote terms={terms} amountCents={amountCents} installmentCount={installmentCount} />
      )}
      <Button label={t('common:actions.continue')} disabledReason={restriction?.message} onPress={openReview} />
    </View>
  );
}
