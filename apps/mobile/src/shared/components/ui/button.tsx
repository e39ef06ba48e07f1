import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/shared/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  secondary: { backgroundClass: 'bg-primary-soft', color: 'primary' },
  neutral: { backgroundClass: 'bg-muted', color: 'text' },
  danger: { backgroundClass: 'bg-danger', color: 'onPrimary' },
  text: { backgroundClass: '', color: 'primary' },
  dangerText: { backgroundClass: '', color: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Disables the button; a tap then shows this text. */
  disabledReason?: string | null;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { backgroundClass, color } = VARIANTS[variant];
  const isTextOnly = backgroundClass === '';

  return (
    <Touchable aria-label={label} aria-busy={isLoading} disabled={isLoading} {...touchableProps}>
      <View
        className={clsx(
          'flex-row items-center justify-center gap-2 rounded-full px-4 py-2',
          isCompact || isTextOnly ? 'min-h-11' : 'min-h-[52px]',
          backgroundClass,
          touchableProps.disabledReason && 'opacity-40',
        )}
      >
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
        <Text
          color={color}
          weight={isTextOnly ? 'semibold' : 'bold'}
          maxFontSizeMultiplier={1.5}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
