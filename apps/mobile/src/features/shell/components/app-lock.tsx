import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppSwitcherCover } from '@/shared/components/ui';
import { useSessionStore } from '@/shared/session';

import { useAutoLock } from '../hooks/use-auto-lock';
import { LockScreen } from '../screens/lock-screen';

/** Covers the app while it is locked or in the app switcher. The open route stays mounted. */
export function AppLock({ children }: PropsWithChildren) {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const isAppLocked = useSessionStore((state) => state.isAppLocked);
  useAutoLock();

  return (
    <>
      {/* A view that is flattened while unlocked would re-parent the native navigator on every lock. */}
      <View className="flex-1" collapsable={false} aria-hidden={isAppLocked}>
        {children}
      </View>
      {isAppLocked && <LockScreen />}
      {isSignedIn && !isAppLocked && <AppSwitcherCover />}
    </>
  );
}
