import { clsx } from 'clsx';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

interface PinDotsProps {
  filledCount: number;
  length?: number;
  /** The dots shake when this becomes true. */
  hasError?: boolean;
}

export function PinDots({ filledCount, length = 6, hasError = false }: PinDotsProps) {
  const { t } = useTranslation('ui');
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const emptyClass = hasError ? 'border-danger' : 'border-muted-text';

  useEffect(() => {
    if (!hasError) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 60 }))));
  }, [hasError, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t('pinProgress', { filledCount, length })}
        className="flex-row justify-center gap-4 py-2"
      >
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-3.5 w-3.5 rounded-full border-[1.5px]',
              index < filledCount ? 'border-primary bg-primary' : emptyClass,
            )}
          />
        ))}
      </View>
    </Animated.View>
  );
}
