import { zodResolver } from '@hookform/resolvers/zod';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '@/shared/api';
import { HolderNameField } from '@/shared/cards';
import { Banner, Button, FormTextField, Screen, SwitchRow } from '@/shared/components/ui';
import { UnsavedChangesGuard } from '@/shared/components/unsaved-changes-guard';
import { useMoneyRestriction } from '@/shared/session';

import {
  buildSubAccountSchema,
  MAX_NAME_LENGTH,
  type SubAccount,
  type SubAccountValues,
  toFormValues,
} from '../lib/sub-account-schema';
import { GoalFields } from './goal-fields';
import { KindSelector } from './kind-selector';

function LinkedCardFields({ form }: { form: UseFormReturn<SubAccountValues> }) {
  const { t } = useTranslation('subAccounts');
  const [kind, name, hasCard] = useWatch({ control: form.control, name: ['kind', 'name', 'hasCard'] });

  function setHasCard(value: boolean): void {
    form.setValue('hasCard', value);
    form.setValue('holderName', '');
  }

  return (
    <>
      <SwitchRow
        icon={CreditCard}
        title={t('form.card')}
        subtitle={t('card.hint')}
        hasDivider={false}
        value={hasCard}
        onChange={setHasCard}
      />
      {hasCard && <HolderNameField control={form.control} name="holderName" account={{ kind, name }} />}
    </>
  );
}

interface SubAccountFormProps {
  title: string;
  submitLabel: string;
  /** The account being edited; undefined for a new one. */
  account?: SubAccount;
  /** A rejection is shown in the form, which keeps its values. */
  onSubmit: (values: SubAccountValues) => Promise<void>;
}

export function SubAccountForm({ title, submitLabel, account, onSubmit }: SubAccountFormProps) {
  const { t } = useTranslation('subAccounts');
  const restriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const form = useForm({
    resolver: zodResolver(buildSubAccountSchema(account?.goalDate ?? null)),
    defaultValues: toFormValues(account),
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const kind = useWatch({ control: form.control, name: 'kind' });
  const isBusy = isSubmitting || isSubmitSuccessful;

  const submit = form.handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) => {
      const field = hasErrorCode(error, 'goal_date_out_of_range') ? 'goalDate' : 'root';
      form.setError(field, { message: getErrorMessage(error) });
    }),
  );

  const footer = (
    <>
      {errors.root?.message && <Banner tone="danger" message={errors.root.message} className="mb-2" />}
      <Button
        label={submitLabel}
        isLoading={isBusy}
        disabledReason={restriction?.message}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <Screen title={title} className="gap-4" footer={footer}>
      <KindSelector value={kind} onChange={(value) => form.setValue('kind', value, { shouldDirty: true })} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t(`form.namePlaceholders.${kind}`)}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize={kind === 'family' ? 'words' : 'sentences'}
      />
      <GoalFields form={form} balanceCents={account?.balanceCents ?? 0} />
      {!account && <LinkedCardFields form={form} />}
      <UnsavedChangesGuard hasChanges={isDirty && !isBusy} />
    </Screen>
  );
}
