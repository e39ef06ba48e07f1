import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/shared/components/ui';
import { useSessionStore } from '@/shared/session';

import { useAutoLock } from '../hooks/use-auto-lock';
import { LockScreen } from '../screens/lock-screen';

/** Covers the app while it is locked or in the app switcher. The open route stays mounted. */
export function AppLock({ children }: PropsWithChildren) {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const isAppLocked = useSessionStore((state) => state.isAppLocked);
  const { isInForeground } = useAutoLock();

  return (
    <>
      <View className="flex-1" aria-hidden={isAppLocked}>
        {children}
      </View>
      {isAppLocked && <LockScreen />}
      {isSignedIn && !isAppLocked && !isInForeground && (
        <View testID="app-switcher-cover" className="absolute inset-0 items-center justify-center bg-background">
          <BrandMark size={96} />
        </View>
      )}
    </>
  );
}
