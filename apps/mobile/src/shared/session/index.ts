export { setCurrentUser, useCurrentUser, type User } from './current-user';
export {
  clearSession,
  getSession,
  onSignOut,
  saveSession,
  setUnsentMessageCount,
  useSessionStore,
} from './session-store';
export {
  type MoneyRestriction,
  type RestrictionReason,
  useMoneyRestriction,
  usePinLockedUntil,
} from './use-money-restriction';
export { signOut } from './sign-out';
export { buildUserStorageKey } from './user-storage';
