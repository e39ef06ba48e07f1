import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTheme, type ColorToken } from '@/shared/theme';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  progress: number;
  label: string;
  color?: ColorToken;
  className?: string;
}

export function ProgressBar({ progress, label, color = 'primary', className }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.min(100, Math.max(0, progress * 100 || 0));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className={clsx('h-1.5 overflow-hidden rounded-full bg-muted', className)}
    >
      <View className="h-full rounded-full" style={{ width: `${percentage}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
