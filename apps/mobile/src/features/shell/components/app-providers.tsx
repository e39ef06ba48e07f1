import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/shared/api';
import { ToastHost } from '@/shared/components/ui';
import { useSessionStore } from '@/shared/session';
import { ThemeProvider, useAppFonts } from '@/shared/theme';

import { AppLock } from './app-lock';

/** Keeps the splash screen up until the fonts and the stored session are ready. */
export function AppProviders({ children }: PropsWithChildren) {
  const areFontsReady = useAppFonts();
  const isReady = useSessionStore((state) => state.isRestored) && areFontsReady;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <AppLock>
              {children}
              <ToastHost />
            </AppLock>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
