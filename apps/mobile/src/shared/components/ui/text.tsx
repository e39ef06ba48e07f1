import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, fontSizes, useTheme, type ColorToken } from '@/shared/theme';

type FontWeight = keyof typeof fontFamilies;

const VARIANTS = {
  amount: { size: 'amount', weight: 'bold', color: 'text' },
  display: { size: 'display', weight: 'bold', color: 'text' },
  title: { size: 'title', weight: 'bold', color: 'text' },
  heading: { size: 'heading', weight: 'bold', color: 'text' },
  body: { size: 'body', weight: 'medium', color: 'text' },
  label: { size: 'body', weight: 'semibold', color: 'text' },
  caption: { size: 'caption', weight: 'medium', color: 'mutedText' },
  micro: { size: 'micro', weight: 'semibold', color: 'text' },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  /** Gives every digit the same width, for amounts, codes and countdowns. */
  isTabular?: boolean;
}

/** Font and colour come from the props. Use `className` for layout and alignment only. */
export function Text({ variant = 'body', color, weight, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaults = VARIANTS[variant];
  const [fontSize, lineHeight] = fontSizes[defaults.size];

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        {
          fontSize,
          lineHeight,
          fontFamily: fontFamilies[weight ?? defaults.weight],
          color: colors[color ?? defaults.color],
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
