import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/shared/components/ui';
import { formatCep } from '@/shared/lib/masks';

import type { AddressValues } from './address';

type FieldName = keyof AddressValues;

const formatStateCode = (text: string) =>
  text
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .slice(0, 2);

/** The fields of `address` in the enclosing FormProvider. */
export function AddressFields() {
  const { t } = useTranslation('address');
  const { control, setFocus } = useFormContext<{ address: AddressValues }>();

  function bindField(name: FieldName, nextName?: FieldName) {
    const focusProps = nextName && {
      enterKeyHint: 'next' as const,
      submitBehavior: 'submit' as const,
      onSubmitEditing: () => setFocus(`address.${nextName}`),
    };
    return { control, name: `address.${name}` as const, label: t(`fields.${name}`), autoCorrect: false, ...focusProps };
  }

  return (
    <View className="gap-4">
      <FormTextField
        {...bindField('postalCode', 'street')}
        mask={formatCep}
        placeholder="00000-000"
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <FormTextField
        {...bindField('street', 'number')}
        maxLength={120}
        autoCapitalize="words"
        autoComplete="address-line1"
      />
      <View className="flex-row gap-3">
        <FormTextField {...bindField('number', 'complement')} maxLength={10} className="flex-[2]" />
        <FormTextField
          {...bindField('complement', 'neighborhood')}
          placeholder={t('optional')}
          maxLength={60}
          autoComplete="address-line2"
          className="flex-[3]"
        />
      </View>
      <FormTextField {...bindField('neighborhood', 'city')} maxLength={60} autoCapitalize="words" />
      <View className="flex-row gap-3">
        <FormTextField
          {...bindField('city', 'state')}
          maxLength={60}
          autoCapitalize="words"
          textContentType="addressCity"
          className="flex-[5]"
        />
        <FormTextField
          {...bindField('state')}
          mask={formatStateCode}
          autoCapitalize="characters"
          className="flex-[2]"
        />
      </View>
    </View>
  );
}
