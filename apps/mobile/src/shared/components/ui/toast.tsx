import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 4500;
const TOAST_ICONS = { info: Info, success: CircleCheck, error: CircleAlert };

interface ToastOptions {
  kind?: keyof typeof TOAST_ICONS;
  description?: string;
  onPress?: () => void;
}

interface ToastState {
  toast: (ToastOptions & { message: string }) | null;
  hostIds: string[];
}

const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Shows `message` at the top of the screen, replacing the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** A modal covers the root host, so each sheet mounts its own and only the newest one draws. */
function useIsTopHost(): boolean {
  const hostId = useId();

  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastStore.setState(({ hostIds, toast }) => ({
        hostIds: hostIds.filter((id) => id !== hostId),
        toast: hostIds.length > 1 ? toast : null,
      }));
  }, [hostId]);

  return useToastStore((state) => state.hostIds.at(-1) === hostId);
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const isTopHost = useIsTopHost();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast || !isTopHost) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isTopHost]);

  if (!toast || !isTopHost) return null;

  const handlePress = () => {
    dismissToast();
    toast.onPress?.();
  };

  return (
    <Animated.View
      key={toast.message}
      entering={FadeInUp.duration(200)}
      // The offset leaves the header's buttons reachable.
      style={{ position: 'absolute', top: insets.top + 60, left: 16, right: 16 }}
    >
      <Pressable
        role="alert"
        className="min-h-[52px] flex-row items-center gap-3 rounded-[18px] bg-text px-4 py-3"
        onPress={handlePress}
      >
        <Icon icon={TOAST_ICONS[toast.kind ?? 'info']} color="background" />
        <View className="flex-1">
          <Text variant="label" color="background">
            {toast.message}
          </Text>
          {toast.description ? (
            <Text variant="caption" color="background" numberOfLines={2}>
              {toast.description}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </Animated.View>
  );
}
