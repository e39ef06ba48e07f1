import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconCircle, type IconComponent } from './icon';
import { Text } from './text';
import type { Tone } from './tones';
import { Touchable } from './touchable';
import { useIsTextLarge } from './use-is-text-large';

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
  /** An amount or a status. It replaces the chevron, or goes below the subtitle when the text is large. */
  detail?: ReactNode;
  /** A control or an icon that replaces the chevron of a pressable row. */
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
  detail,
  trailing,
  hasDivider = true,
  onPress,
  disabledReason,
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const hasChevron = onPress && !detail;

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
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={isTextLarge ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {detail && isTextLarge ? <View className="flex-row flex-wrap items-center gap-x-2">{detail}</View> : null}
      </View>
      {detail && !isTextLarge ? <View className="max-w-[55%] items-end gap-0.5">{detail}</View> : null}
      {trailing ?? (hasChevron && <Icon icon={ChevronRight} color="mutedText" size={18} />)}
    </View>
  );

  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} disabledReason={disabledReason}>
      {content}
    </Touchable>
  );
}
