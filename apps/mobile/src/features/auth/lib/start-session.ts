import { api, type Schemas } from '@/shared/api';
import { getLanguage } from '@/shared/i18n';
import { saveSession, setCurrentUser, useSessionStore } from '@/shared/session';

import { setVerification } from './verification-store';

/** Stores the session, which makes the root layout leave the sign-in routes. */
export async function startSession({ user, accessToken, refreshToken }: Schemas['SessionResponse']): Promise<void> {
  if (user.status !== 'approved') useSessionStore.setState({ pendingHref: '/registration/status' });
  setCurrentUser(user);
  await saveSession({ userId: user.id, accessToken, refreshToken });
  setVerification(null);

  const language = getLanguage();
  // It only sets the language of SMS and email, so a failure does not interrupt the sign-in.
  if (language !== user.language) api.patch('/me', { body: { language } }).catch(() => undefined);
}
