import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getSession, useSessionStore } from '@/shared/session';

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

function hasLockTimeoutElapsed(backgroundedAt: number): boolean {
  const elapsedMs = Date.now() - backgroundedAt;
  // A negative duration means that the device's clock was set back.
  return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
}

/** Locks the app when it returns after `LOCK_TIMEOUT_MS` in the background. */
export function useAutoLock(): void {
  useEffect(() => {
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state === 'active' && backgroundedAt !== null) {
        if (getSession() && hasLockTimeoutElapsed(backgroundedAt)) useSessionStore.setState({ isAppLocked: true });
        backgroundedAt = null;
      }
    });
    return () => subscription.remove();
  }, []);
}
