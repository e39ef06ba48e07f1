import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, PanResponder, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionStore } from '@/shared/session/session-store';
import { ThemeScope, useTheme } from '@/shared/theme';

import { AppSwitcherCover } from './app-switcher-cover';
import { Text } from './text';
import { ToastHost } from './toast';

const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const REPLACEMENT_DELAY_MS = 100;

let openSheetCount = 0;

export interface SheetProps {
  isOpen: boolean;
  /** Called on a tap outside, a drag down and Android's back button. */
  onClose: () => void;
  title?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function useSheetMotion(onClose: () => void) {
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.set(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => {
          offset.set(withTiming(0, SLIDE_TIMING));
          if (dy > DISMISS_DISTANCE) onClose();
        },
      }),
    [offset, onClose],
  );

  return { slideStyle, panHandlers };
}

function SheetPanel({ onClose, title, footer, children }: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const { slideStyle, panHandlers } = useSheetMotion(onClose);

  return (
    <Animated.View style={[{ flexShrink: 1, marginTop: insets.top + 12 }, slideStyle]}>
      <View
        className="shrink rounded-t-sheet bg-surface"
        style={{ paddingBottom: Math.max(insets.bottom, 16) }}
        onAccessibilityEscape={onClose}
      >
        <View className="px-5 pb-3 pt-2.5" {...panHandlers}>
          <View className="h-1 w-9 self-center rounded-full bg-border" />
          {title ? (
            <Text variant="heading" role="heading" className="mt-4">
              {title}
            </Text>
          ) : null}
        </View>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName="px-5">
          {children}
        </ScrollView>
        {footer ? <View className="gap-1 px-5 pt-4">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}

/** iOS drops a modal that is presented while another is being dismissed, so a sheet that replaces one waits. */
function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(() => openSheetCount === 0);

  useEffect(() => {
    openSheetCount += 1;
    const timer = setTimeout(() => setCanPresent(true), REPLACEMENT_DELAY_MS);
    return () => {
      openSheetCount -= 1;
      clearTimeout(timer);
    };
  }, []);

  return canPresent;
}

function OpenSheet(panelProps: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation('ui');
  const { scheme } = useTheme();
  const canPresent = useCanPresentModal();
  if (!canPresent) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={panelProps.onClose}>
      <ThemeScope scheme={scheme} className="flex-1">
        <Pressable
          role="button"
          aria-label={t('close')}
          className="absolute inset-0 bg-scrim"
          onPress={panelProps.onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end' }}
        >
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
        <ToastHost />
        <AppSwitcherCover />
      </ThemeScope>
    </Modal>
  );
}

/** A bottom sheet for a short choice. Its content is unmounted while closed. */
export function Sheet({ isOpen, ...panelProps }: SheetProps) {
  // A modal is drawn above every screen, the app lock included.
  const isAppLocked = useSessionStore((session) => session.isAppLocked);
  return isOpen && !isAppLocked ? <OpenSheet {...panelProps} /> : null;
}
