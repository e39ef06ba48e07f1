import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { extractDigits } from '@/shared/lib/masks';
import { CURRENCY_SYMBOL, formatDecimal, MAX_AMOUNT_CENTS } from '@/shared/lib/money';
import { parseAmount, type AmountError, type ParsedAmount } from '@/shared/lib/parse-amount';

import { TextField, type TextFieldProps } from './text-field';

export interface AmountFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText' | 'mask'> {
  /** Zero is shown as an empty field. */
  valueCents: number;
  onChangeCents: (cents: number) => void;
}

function isSingleKeystroke(previousText: string, text: string): boolean {
  const [shorter, longer] = text.length < previousText.length ? [text, previousText] : [previousText, text];
  return [...longer].some((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter);
}

/** Typed digits enter from the right, as on a card terminal; pasted text is read as reais. */
function parseEdit(previousText: string, text: string): ParsedAmount {
  if (text.length > 1 && !isSingleKeystroke(previousText, text)) return parseAmount(text);
  const amountCents = Number(extractDigits(text));
  return amountCents > MAX_AMOUNT_CENTS ? { error: 'amount_too_large' } : { amountCents };
}

export function AmountField({ valueCents, onChangeCents, error, ...fieldProps }: AmountFieldProps) {
  const { t } = useTranslation('ui');
  const [editError, setEditError] = useState<AmountError | null>(null);
  const displayedText = valueCents > 0 ? formatDecimal(valueCents) : '';

  const handleChangeText = (text: string) => {
    const result = parseEdit(displayedText, text);
    setEditError('error' in result ? result.error : null);
    if ('amountCents' in result) onChangeCents(result.amountCents);
  };

  return (
    <TextField
      prefix={CURRENCY_SYMBOL}
      placeholder={formatDecimal(0)}
      inputMode="numeric"
      value={displayedText}
      error={editError ? t(`amountError.${editError}`) : error}
      onChangeText={handleChangeText}
      {...fieldProps}
    />
  );
}
