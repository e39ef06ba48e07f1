import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { AmountField, type AmountFieldProps } from './amount-field';
import { TextField, type TextFieldProps } from './text-field';

/** Binds a field to react-hook-form. The schema's messages are shown as they are, so translate them. */
interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<AmountFieldProps, 'valueCents' | 'onChangeCents' | 'ref'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <AmountField
      ref={ref}
      valueCents={value ?? 0}
      error={fieldState.error?.message}
      onChangeCents={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
