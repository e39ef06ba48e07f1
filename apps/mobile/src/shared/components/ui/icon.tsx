import { clsx } from 'clsx';
import type Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { getInitials } from '@/shared/lib/names';
import { useTheme, type ColorToken } from '@/shared/theme';

import { Text } from './text';
import { TONE_STYLES, type Tone } from './tones';

/** The default export of any `lucide-react-native/icons/<name>` module. */
export type IconComponent = typeof Check;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} strokeWidth={2} />;
}

interface CircleProps {
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = 44 }: CircleProps & { icon: IconComponent }) {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View
      className={clsx('items-center justify-center rounded-full', backgroundClass)}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.45)} />
    </View>
  );
}

export function Avatar({ name, tone = 'neutral', size = 44 }: CircleProps & { name: string }) {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', backgroundClass)}
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        color={color}
        weight="bold"
        style={{ fontSize: Math.round(size / 3), lineHeight: Math.round(size / 2) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
