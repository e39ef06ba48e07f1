import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { BrandMark, Icon } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

const RING_SIZE = 64;
const CONFETTI_COUNT = 18;
const CONFETTI_DISTANCE = 76;
// Lets the screen's own transition finish first.
const START_DELAY_MS = 300;
const BURST_TIMING = { duration: 1400, easing: Easing.out(Easing.cubic) };

function ConfettiDot({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const angle = (2 * Math.PI * index) / CONFETTI_COUNT;
  const distance = CONFETTI_DISTANCE * (index % 2 === 0 ? 1 : 0.65);
  const backgroundColor = [colors.accent, colors.primary, colors.success][index % 3];
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.sin(angle) * distance * progress.get() },
      { translateY: Math.cos(angle) * distance * progress.get() },
    ],
  }));

  return (
    <Animated.View
      style={[{ position: 'absolute', width: 7, height: 7, borderRadius: 4, backgroundColor }, burstStyle]}
    />
  );
}

/** The ring turns once around a trophy, and confetti bursts from it. Reanimated skips both under reduced motion. */
export function GoalCelebration() {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const turnStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${progress.get() * 360}deg` }] }));

  useEffect(() => {
    progress.set(withDelay(START_DELAY_MS, withTiming(1, BURST_TIMING)));
  }, [progress]);

  return (
    <View aria-hidden className="pointer-events-none items-center justify-center">
      <Animated.View style={turnStyle}>
        <BrandMark size={RING_SIZE} dotColor={colors.success} />
      </Animated.View>
      <View className="absolute">
        <Icon icon={Trophy} color="success" size={20} />
      </View>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <ConfettiDot key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}
