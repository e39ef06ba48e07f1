import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  disabledReason?: string | null;
  /** The default fits five tiles in a row. */
  maxFontSizeMultiplier?: number;
  className?: string;
}

/** A round shortcut with its label below. */
export function ActionTile({
  icon,
  label,
  isPrimary = false,
  maxFontSizeMultiplier = 1.2,
  ...touchableProps
}: ActionTileProps) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <View className={clsx('items-center gap-1.5', touchableProps.disabledReason && 'opacity-40')}>
        <View
          className={clsx(
            'h-[50px] w-[50px] items-center justify-center rounded-full',
            isPrimary ? 'bg-primary' : 'bg-primary-soft',
          )}
        >
          <Icon icon={icon} color={isPrimary ? 'onPrimary' : 'primary'} />
        </View>
        <Text variant="micro" maxFontSizeMultiplier={maxFontSizeMultiplier} className="text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
