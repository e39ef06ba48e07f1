import { api } from '@/shared/api';

import { clearSession } from './session-store';

const REVOCATION_TIMEOUT_MS = 4_000;

/** Revokes the session and clears this device. Without a connection, only the device is cleared. */
export async function signOut(): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REVOCATION_TIMEOUT_MS);
  await api.post('/auth/sign-out', { signal: controller.signal }).catch(() => undefined);
  clearTimeout(timer);
  await clearSession();
}
