import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { api, queryClient, type ResponseBody } from '@/shared/api';

import { getSession, updateSession } from './session-store';

export type User = ResponseBody<'get', '/me'>;

export const CurrentUserContext = createContext<User | null>(null);

async function fetchCurrentUser(): Promise<User> {
  const user = await api.get('/me');
  const pinLockedUntil = user.pinLockedUntil ?? null;
  if (pinLockedUntil !== getSession()?.pinLockedUntil) await updateSession({ pinLockedUntil });
  return user;
}

export const currentUserQuery = queryOptions({ queryKey: ['me'], queryFn: fetchCurrentUser });

export function setCurrentUser(user: User): void {
  queryClient.setQueryData(currentUserQuery.queryKey, user);
}

/** The signed-in user. Available on every route under `(app)`. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside CurrentUserContext');
  return user;
}
