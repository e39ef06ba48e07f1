import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { TONE_STYLES, type Tone } from './tones';

const MAX_DISPLAYED_COUNT = 9;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  className?: string;
}

export function Badge({ label, tone = 'primary', icon, className }: BadgeProps) {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-0.5', backgroundClass, className)}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** An unread count over an icon. The control's label announces the count. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={clsx('h-4 min-w-4 items-center justify-center rounded-full bg-danger px-1', className)}
    >
      <Text variant="micro" weight="bold" color="onPrimary" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
