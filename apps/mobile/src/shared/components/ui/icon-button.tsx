import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from './badge';
import { Icon, type IconComponent } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  plain: { backgroundClass: '', color: 'text' },
  neutral: { backgroundClass: 'bg-muted', color: 'text' },
  surface: { backgroundClass: 'border border-border bg-surface', color: 'text' },
  secondary: { backgroundClass: 'bg-primary-soft', color: 'primary' },
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
} as const;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  disabledReason?: string | null;
  isRepeatable?: boolean;
  className?: string;
}

export function IconButton({ icon, label, variant = 'plain', badgeCount = 0, ...touchableProps }: IconButtonProps) {
  const { t } = useTranslation('ui');
  const { backgroundClass, color } = VARIANTS[variant];

  return (
    <Touchable aria-label={badgeCount > 0 ? t('badgeLabel', { label, badgeCount }) : label} {...touchableProps}>
      <View
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full',
          backgroundClass,
          touchableProps.disabledReason && 'opacity-40',
        )}
      >
        <Icon icon={icon} color={color} size={variant === 'plain' ? 22 : 20} />
        <CountBadge count={badgeCount} className="absolute right-1 top-1" />
      </View>
    </Touchable>
  );
}
