import { clsx } from 'clsx';
import { TextInput, View } from 'react-native';

import { Text } from '@/shared/components/ui';
import { extractDigits } from '@/shared/lib/masks';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One box a digit, drawn under a single input so that autofill and paste work. */
export function CodeField({ label, value, hasError, onChange }: CodeFieldProps) {
  function getBorderClass(index: number): string {
    if (hasError) return 'border-danger';
    return index === value.length ? 'border-primary' : 'border-muted';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-[60px] flex-1 items-center justify-center rounded-field border-[1.5px] bg-muted',
              getBorderClass(index),
            )}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={1.5}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        selectionColor="transparent"
        // iOS ignores touches on a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
      />
    </View>
  );
}
