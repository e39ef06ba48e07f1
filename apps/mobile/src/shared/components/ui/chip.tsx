import { clsx } from 'clsx';
import { View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  icon?: IconComponent;
  disabledReason?: string | null;
  className?: string;
}

export function Chip({ label, onPress, isSelected, icon, ...touchableProps }: ChipProps) {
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
          'my-1 min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1',
          isSelected ? 'bg-text' : 'bg-muted',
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
