import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatCompactMoney } from '@/shared/lib/money';

import { useSupportTerms } from '../api/queries';

export const PURPOSE_LENGTH = { minimum: 3, maximum: 60 };
const DEFAULT_VALUES = { amountCents: 0, installmentCount: 6, purpose: '' };

export type AskFormState = ReturnType<typeof useAskForm>;

/** Belongs to the screen and not to the form, so that the typed values survive a visit to the other tab. */
export function useAskForm() {
  const { t } = useTranslation('support');
  const { minimumRequestCents = 0, maximumRequestCents = 0, runningRequestId } = useSupportTerms().data ?? {};
  const amountRange = t('ask.amountRange', {
    minimum: formatCompactMoney(minimumRequestCents),
    maximum: formatCompactMoney(maximumRequestCents),
  });
  const schema = z.object({
    amountCents: z.number().min(minimumRequestCents, amountRange).max(maximumRequestCents, amountRange),
    installmentCount: z.number(),
    purpose: z.string().trim().min(PURPOSE_LENGTH.minimum, t('ask.purposeRequired')),
  });
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: DEFAULT_VALUES,
  });

  useEffect(() => {
    if (runningRequestId) reset();
  }, [runningRequestId, reset]);

  return { control, handleSubmit, setValue, schema, amountRange };
}
