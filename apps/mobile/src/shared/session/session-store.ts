import { create } from 'zustand';

import type { KeyValueStorage } from '@/services';
import { queryClient } from '@/shared/api/query-client';

import { clearUserStorage } from './user-storage';

const SESSION_KEY = 'ciranda.session';

interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** The last known end of a PIN lock, as an ISO instant. */
  pinLockedUntil?: string | null;
}

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** Whether the app lock is waiting for the device's biometrics or passcode. */
  isAppLocked: boolean;
  /** The route to open once the user has signed in. */
  pendingHref: string | null;
  /** Chat messages that a sign-out would discard. */
  unsentMessageCount: number;
}

type SignOutListener = (secureStorage: KeyValueStorage) => void | Promise<void>;

const SIGNED_OUT_STATE = { session: null, isAppLocked: false, pendingHref: null, unsentMessageCount: 0 };

export const useSessionStore = create<SessionState>(() => ({ ...SIGNED_OUT_STATE, isRestored: false }));

const signOutListeners = new Set<SignOutListener>();
let secureStorage: KeyValueStorage;

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

async function readStoredSession(): Promise<Session | null> {
  try {
    return JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? 'null');
  } catch {
    // The keystore can lose its key, for example after an OS update. The user signs in again.
    return null;
  }
}

export async function restoreSession(storage: KeyValueStorage): Promise<void> {
  secureStorage = storage;
  const session = await readStoredSession();
  useSessionStore.setState({ isRestored: true, session, isAppLocked: session !== null });
}

export async function saveSession(session: Session): Promise<void> {
  useSessionStore.setState({ session });
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function updateSession(changes: Partial<Session>): Promise<void> {
  const session = getSession();
  if (session) await saveSession({ ...session, ...changes });
}

/** Registers the clean-up of user data that is held outside the query cache and the user storage. */
export function onSignOut(listener: SignOutListener): () => void {
  signOutListeners.add(listener);
  return () => void signOutListeners.delete(listener);
}

/** Removes the tokens and everything stored for the user from this device. */
export async function clearSession(): Promise<void> {
  const session = getSession();
  if (!session) return;

  const listeners = [...signOutListeners];
  useSessionStore.setState(SIGNED_OUT_STATE);
  queryClient.clear();
  await Promise.all([
    secureStorage.removeItem(SESSION_KEY),
    clearUserStorage(session.userId),
    ...listeners.map((listener) => listener(secureStorage)),
  ]);
}

export function setUnsentMessageCount(unsentMessageCount: number): void {
  useSessionStore.setState({ unsentMessageCount });
}
