import { Stack } from 'expo-router';

import { AppProviders } from '@/features/shell/components/app-providers';
import { useSessionStore } from '@/shared/session';

export { CrashScreen as ErrorBoundary } from '@/features/shell/screens/crash-screen';

export default function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.session !== null);

  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        {/* `(app)` guards itself, so that it can remember the link that a signed-out user opened. */}
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
