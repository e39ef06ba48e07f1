import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { TONE_STYLES, type Tone } from './tones';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  onPress?: () => void;
  className?: string;
}

export function Banner({ message, title, tone = 'warning', icon, onPress, className }: BannerProps) {
  const { backgroundClass, color } = TONE_STYLES[tone];
  const containerClassName = clsx(
    'flex-row items-center gap-2.5 rounded-field px-3 py-2.5',
    backgroundClass,
    className,
  );

  const content = (
    <>
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={color} size={18} />
      <View className="flex-1">
        {title ? (
          <Text variant="caption" weight="bold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" weight={title ? 'medium' : 'semibold'} color={color}>
          {message}
        </Text>
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable className={clsx('min-h-11', containerClassName)} onPress={onPress}>
        {content}
        <Icon icon={ChevronRight} color={color} size={18} />
      </Touchable>
    );
  }
  return (
    <View accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" className={containerClassName}>
      {content}
    </View>
  );
}
