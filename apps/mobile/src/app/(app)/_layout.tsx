import { Stack } from 'expo-router';

import { ChatOutboxSender } from '@/features/chat/lib/outbox-sender';
import { NotificationToasts } from '@/features/notifications/components/notification-toasts';
import { ReusableCodeLoader } from '@/features/receive/components/reusable-code-loader';
import { SessionGate } from '@/features/shell/components/session-gate';
import { useRemoveActiveCodeOnSignOut } from '@/features/withdrawals/api/active-code-storage';
import { PaymentResolver } from '@/shared/payment';

// Puts the tabs below a screen that a link opens, so that going back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useRemoveActiveCodeOnSignOut();

  return (
    <SessionGate>
      <Stack screenOptions={{ headerShown: false }} />
      <ChatOutboxSender />
      <NotificationToasts />
      <PaymentResolver />
      <ReusableCodeLoader />
    </SessionGate>
  );
}
