import { useEffect } from 'react';

import type { KeyValueStorage } from '@/services';
import { onSignOut } from '@/shared/session';

const STORAGE_KEY = 'ciranda.activeWithdrawalCode';

export interface ActiveCode {
  id: string;
  code: string;
  amountCents: number;
  lifetimeSeconds: number;
  /** Epoch milliseconds on this phone's clock, derived from the time that the server said was left. */
  deadline: number;
}

export async function readActiveCode(secureStorage: KeyValueStorage): Promise<ActiveCode | null> {
  const activeCode: ActiveCode | null = JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? 'null');
  return activeCode && activeCode.deadline > Date.now() ? activeCode : null;
}

export function writeActiveCode(secureStorage: KeyValueStorage, activeCode: ActiveCode | null): Promise<void> {
  return activeCode
    ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(activeCode))
    : secureStorage.removeItem(STORAGE_KEY);
}

export function useRemoveActiveCodeOnSignOut(): void {
  useEffect(() => onSignOut((secureStorage) => writeActiveCode(secureStorage, null)), []);
}
