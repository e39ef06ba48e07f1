import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, FormAmountField, FormTextField, QueryView, Skeleton, SkeletonGroup } from '@/shared/components/ui';
import { formatCompactMoney } from '@/shared/lib/money';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { useMoneyRestriction } from '@/shared/session';

import { type SupportTerms, useSupportQuote } from '../api/queries';
import { InstallmentStepper } from './installment-stepper';
import { QuoteCard } from './quote-card';

const DEFAULT_INSTALLMENT_COUNT = 6;
const PURPOSE_LENGTH = { minimum: 3, maximum: 60 };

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

export function AskForm({ terms }: { terms: SupportTerms }) {
  const { t } = useTranslation(['support', 'common']);
  const restriction = useMoneyRestriction();
  const amountRange = t('ask.amountRange', {
    minimum: formatCompactMoney(terms.minimumRequestCents),
    maximum: formatCompactMoney(terms.maximumRequestCents),
  });
  const schema = z.object({
    amountCents: z.number().min(terms.minimumRequestCents, amountRange).max(terms.maximumRequestCents, amountRange),
    installmentCount: z.number(),
    purpose: z.string().trim().min(PURPOSE_LENGTH.minimum, t('ask.purposeRequired')),
  });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: { amountCents: 0, installmentCount: DEFAULT_INSTALLMENT_COUNT, purpose: '' },
  });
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
