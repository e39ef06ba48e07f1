import { clsx } from 'clsx';
import { useRef, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';

import { showToast } from './toast';

export const DOUBLE_TAP_INTERVAL_MS = 350;

interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  onPress?: () => void;
  /** Disables the control; a tap then shows this text. Needs a single child that lays out the content. */
  disabledReason?: string | null;
  /** Accepts taps in quick succession, for keys and toggles. */
  isRepeatable?: boolean;
  children: ReactNode;
}

/** The base of every control: pressed state, double-tap guard and disabled reason. */
export function Touchable({
  onPress,
  disabledReason,
  isRepeatable = false,
  role = 'button',
  className,
  children,
  ...props
}: TouchableProps) {
  const lastPressTime = useRef(-Infinity);
  const pressableClassName = clsx('active:opacity-60', className);

  const handlePress = () => {
    const isDoubleTap = Math.abs(Date.now() - lastPressTime.current) < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap && !isRepeatable) return;
    lastPressTime.current = Date.now();
    onPress?.();
  };

  if (disabledReason) {
    const showReason = () => {
      playHaptic('warning');
      showToast(disabledReason);
    };
    // A disabled element receives no taps, so its wrapper takes them.
    return (
      <Pressable accessible={false} tabIndex={-1} className={pressableClassName} onPress={showReason}>
        <View
          accessible
          role={role}
          aria-disabled
          aria-label={props['aria-label']}
          aria-checked={props['aria-checked']}
          accessibilityHint={disabledReason}
          className="pointer-events-none"
        >
          {children}
        </View>
      </Pressable>
    );
  }

  return (
    <Pressable role={role} className={pressableClassName} onPress={handlePress} {...props}>
      {children}
    </Pressable>
  );
}
