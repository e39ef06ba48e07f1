import { useEffect, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/shared/accounts';
import { FormTextField } from '@/shared/components/ui';
import { useCurrentUser } from '@/shared/session';

import { MAX_HOLDER_NAME_LENGTH, suggestHolderName } from './holder-name';

interface HolderNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  account: Pick<Account, 'kind' | 'name'>;
}

/** The name on a card. It follows the suggestion for `account` until the user edits it. */
export function HolderNameField<Values extends FieldValues>({ control, name, account }: HolderNameFieldProps<Values>) {
  const { t } = useTranslation('cardNames');
  const { value, onChange } = useController({ control, name }).field;
  const suggestion = suggestHolderName(account, useCurrentUser().name);
  const previousSuggestion = useRef('');

  useEffect(() => {
    if (suggestion === previousSuggestion.current) return;
    if (value === previousSuggestion.current) onChange(suggestion);
    previousSuggestion.current = suggestion;
  }, [suggestion, value, onChange]);

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(account.kind === 'family' ? 'dependantName' : 'holderName')}
      maxLength={MAX_HOLDER_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
