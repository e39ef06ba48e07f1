import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme';

import { BrandMark } from './brand-mark';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

export function RingIllustration({ icon, size = 128 }: { icon: IconComponent; size?: number }) {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size }}>
      <BrandMark size={size} dotColor={colors.primarySoft} />
      <View className="absolute inset-0 items-center justify-center">
        <Icon icon={icon} color="primary" size={size / 4} />
      </View>
    </View>
  );
}

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  description?: string;
  action?: ButtonProps;
  /** For a section of a screen rather than the whole screen. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, description, action, isCompact = false }: EmptyStateProps) {
  return (
    <View className={clsx('items-center justify-center px-4', isCompact ? 'py-5' : 'grow py-12')}>
      <RingIllustration icon={icon} size={isCompact ? 88 : 128} />
      <Text variant="heading" className={clsx('text-center', isCompact ? 'mt-3' : 'mt-6')}>
        {title}
      </Text>
      {description ? (
        <Text color="mutedText" className="mt-1 max-w-[300px] text-center">
          {description}
        </Text>
      ) : null}
      {action && <Button isCompact={isCompact} className="mt-5 min-w-40" {...action} />}
    </View>
  );
}
