import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: 'selection' | keyof typeof NOTIFICATION_TYPES): void {
  const feedback = kind === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
  // A device without a haptic engine rejects, which must not affect the action.
  Promise.resolve(feedback).catch(() => undefined);
}
