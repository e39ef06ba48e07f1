import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HIDDEN_DIGITS, useIsBalanceHidden, useMaskedMoneyFormat } from '@/shared/lib/hide-balance';
import { CURRENCY_SYMBOL, formatDecimal, formatMoney, formatSignedMoney, splitAmount } from '@/shared/lib/money';
import { SCREEN_PADDING, type ColorToken } from '@/shared/theme';

import { Text, type TextProps } from './text';
import { useAnimatedCents } from './use-animated-cents';

const LARGE_AMOUNT_SIZES = { small: 28, medium: 38, large: 48 };
const SYMBOL_SCALE = 0.55;
const CHARACTER_WIDTH_EM = 0.6;

interface LargeAmountProps {
  cents: number;
  size?: keyof typeof LARGE_AMOUNT_SIZES;
  color?: ColorToken;
  /** A balance has small centavos, counts to a new value and obeys the hide-balance preference. */
  isBalance?: boolean;
  className?: string;
}

/** Shrinks `preferredSize` until the amount fits one line, at any system text size. */
function useFittingFontSize(cents: number, preferredSize: number): number {
  const { width, fontScale } = useWindowDimensions();
  const characterCount = formatDecimal(cents).length + CURRENCY_SYMBOL.length;
  const maxSize = (width - 3 * SCREEN_PADDING) / (characterCount * CHARACTER_WIDTH_EM);
  return Math.floor(Math.min(preferredSize * Math.min(fontScale, 1.5), maxSize));
}

export function LargeAmount({ cents, size = 'medium', color, isBalance = false, className }: LargeAmountProps) {
  const { t } = useTranslation('ui');
  const isHidden = useIsBalanceHidden() && isBalance;
  const { integerPart, fractionPart } = splitAmount(useAnimatedCents(cents, isBalance));
  const fontSize = useFittingFontSize(cents, LARGE_AMOUNT_SIZES[size]);
  const lineHeight = Math.round(fontSize * 1.25);
  const smallTextProps = {
    color: 'mutedText',
    weight: 'semibold',
    allowFontScaling: false,
    style: { fontSize: Math.round(fontSize * SYMBOL_SCALE), lineHeight },
  } as const;

  return (
    <Text
      variant="amount"
      color={color}
      aria-label={isHidden ? t('hiddenAmount') : formatMoney(cents)}
      allowFontScaling={false}
      numberOfLines={1}
      isTabular
      className={className}
      style={{ fontSize, lineHeight, letterSpacing: -0.5 }}
    >
      <Text {...smallTextProps}>{CURRENCY_SYMBOL}</Text>
      {'\u00a0'}
      {isHidden ? HIDDEN_DIGITS : integerPart}
      {!isHidden && (isBalance ? <Text {...smallTextProps}>,{fractionPart}</Text> : `,${fractionPart}`)}
    </Text>
  );
}

interface AmountProps extends Omit<TextProps, 'children'> {
  cents: number;
  /** Prefixes a positive amount with "+". */
  isSigned?: boolean;
}

/** An inline amount that obeys the hide-balance preference. Within a payment use `formatMoney`. */
export function Amount({ cents, isSigned = false, ...textProps }: AmountProps) {
  const { t } = useTranslation('ui');
  const isHidden = useIsBalanceHidden();
  const format = useMaskedMoneyFormat(isSigned ? formatSignedMoney : formatMoney);

  return (
    <Text variant="label" isTabular aria-label={isHidden ? t('hiddenAmount') : undefined} {...textProps}>
      {format(cents)}
    </Text>
  );
}
