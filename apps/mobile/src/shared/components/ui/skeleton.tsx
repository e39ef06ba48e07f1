import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** One block of a loading layout. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('bg-border', className)} />;
}

/** Pulses the Skeleton blocks inside it and announces them as one loading indicator. */
export function SkeletonGroup({ className, children }: { className?: string; children: ReactNode }) {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} aria-busy style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2.5">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
          <Skeleton className="h-3.5 w-16 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
