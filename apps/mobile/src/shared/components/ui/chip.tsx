import { clsx } from 'clsx';
import { View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const UNSELECTED_CLASSES = { neutral: 'border-muted bg-muted', surface: 'border-border bg-surface' };

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  icon?: IconComponent;
  /** "surface" is for a chip that floats over a picture or a map. */
  variant?: keyof typeof UNSELECTED_CLASSES;
  disabledReason?: string | null;
  className?: string;
}

export function Chip({ label, onPress, isSelected, icon, variant = 'neutral', ...touchableProps }: ChipProps) {
  const isToggle = isSelected !== undefined;
  const color = isSelected ? 'background' : 'text';

  const handlePress = () => {
    playHaptic('selection');
    onPress();
  };

  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      isRepeatable={isToggle}
      onPress={handlePress}
      {...touchableProps}
    >
      <View
        className={clsx(
          'my-1 min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-[13px] py-1',
          isSelected ? 'border-text bg-text' : UNSELECTED_CLASSES[variant],
          touchableProps.disabledReason && 'opacity-40',
        )}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
