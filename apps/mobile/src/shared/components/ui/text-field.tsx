import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/shared/theme';

import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** Formats the text on every change, for example `formatCpf`. */
  mask?: (text: string) => string;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  mask,
  prefix,
  trailing,
  className,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-muted';

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="caption" weight="semibold" color="text">
        {label}
      </Text>
      <View
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2 rounded-field border-[1.5px] bg-muted px-3.5',
          error ? 'border-danger' : validBorderClass,
          inputProps.editable === false && 'opacity-60',
        )}
      >
        {prefix ? <Text color="mutedText">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.mutedText}
          selectionColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 py-3 font-medium text-[16px] text-text outline-none',
            inputProps.multiline && 'min-h-24',
          )}
          onChangeText={(text) => onChangeText?.(mask ? mask(text) : text)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
