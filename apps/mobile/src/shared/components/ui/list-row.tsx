import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconCircle, type IconComponent } from './icon';
import { Text } from './text';
import type { Tone } from './tones';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Truncates the subtitle, which is otherwise shown in full. */
  subtitleLineCount?: number;
  icon?: IconComponent;
  /** Tints the icon; "danger" also colours the title. */
  tone?: Tone;
  /** Replaces the icon, for example with an Avatar. */
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  hasDivider?: boolean;
  onPress?: () => void;
  disabledReason?: string | null;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  trailing,
  hasDivider = true,
  onPress,
  disabledReason,
}: ListRowProps) {
  const content = (
    <View
      className={clsx(
        'min-h-14 flex-row items-center gap-3 py-2.5',
        hasDivider && 'border-b border-border',
        disabledReason && 'opacity-40',
      )}
    >
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="mutedText" size={18} />)}
    </View>
  );

  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} disabledReason={disabledReason}>
      {content}
    </Touchable>
  );
}
