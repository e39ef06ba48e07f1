import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';
import { useIsTextLarge } from './use-is-text-large';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; disabledReason?: string | null };
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, action, trailing, className }: SectionHeaderProps) {
  const isTextLarge = useIsTextLarge();

  return (
    <View
      className={clsx('min-h-11 flex-row items-center justify-between gap-x-3', isTextLarge && 'flex-wrap', className)}
    >
      <Text variant="heading" role="heading" className="shrink">
        {title}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} disabledReason={action.disabledReason}>
          <View className={clsx('min-h-11 min-w-11 items-end justify-center', action.disabledReason && 'opacity-40')}>
            <Text variant="label" color="primary">
              {action.label}
            </Text>
          </View>
        </Touchable>
      )}
      {trailing}
    </View>
  );
}
