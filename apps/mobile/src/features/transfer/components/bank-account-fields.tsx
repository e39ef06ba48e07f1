import { clsx } from 'clsx';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { FormTextField, SegmentedControl, useIsTextLarge } from '@/shared/components/ui';
import { formatTaxId } from '@/shared/lib/masks';

import { ACCOUNT_TYPES, type BankAccountValues } from '../lib/bank-account-schema';

// A check digit can be an X, and a CNPJ can have letters, so the keyboard needs both.
const ALPHANUMERIC_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'visible-password' } as const),
} as const;

export function BankAccountFields({ control }: { control: Control<BankAccountValues> }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'bankAccount' });
  const { field: typeField } = useController({ control, name: 'type' });
  const isTextLarge = useIsTextLarge();
  const typeOptions = ACCOUNT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));

  return (
    <>
      <SegmentedControl options={typeOptions} value={typeField.value} onChange={typeField.onChange} />
      <View className={clsx('gap-3', !isTextLarge && 'flex-row')}>
        <FormTextField
          control={control}
          name="branch"
          label={t('branch')}
          placeholder="0000"
          inputMode="numeric"
          maxLength={10}
          className={clsx(!isTextLarge && 'flex-[2]')}
        />
        <FormTextField
          control={control}
          name="number"
          label={t('number')}
          placeholder="00000-0"
          maxLength={30}
          className={clsx(!isTextLarge && 'flex-[3]')}
          {...ALPHANUMERIC_INPUT}
        />
      </View>
      <FormTextField control={control} name="taxId" label={t('taxId')} mask={formatTaxId} {...ALPHANUMERIC_INPUT} />
    </>
  );
}
