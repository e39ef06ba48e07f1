import { useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Redirect, router, useUnstableGlobalHref } from 'expo-router';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_POLL_INTERVAL_MS, queryClient } from '@/shared/api';
import { Button, QueryFallback, Screen } from '@/shared/components/ui';
import { signOut, useSessionStore } from '@/shared/session';
import { CurrentUserContext, currentUserQuery } from '@/shared/session/current-user';
import { createPersistOptions } from '@/shared/session/query-persistence';
import { useLiveUpdates } from '@/shared/session/use-live-updates';

function RedirectToWelcome({ shouldRememberHref }: { shouldRememberHref: boolean }) {
  const [requestedHref] = useState(useUnstableGlobalHref());

  useEffect(() => {
    if (shouldRememberHref && requestedHref !== '/') useSessionStore.setState({ pendingHref: requestedHref });
  }, [shouldRememberHref, requestedHref]);

  return <Redirect href="/welcome" />;
}

function PendingHrefOpener() {
  useEffect(() => {
    const { pendingHref } = useSessionStore.getState();
    if (!pendingHref) return;
    useSessionStore.setState({ pendingHref: null });
    router.push(pendingHref);
  }, []);

  return null;
}

function CurrentUserProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('session');
  const query = useQuery({
    ...currentUserQuery,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => state.data?.status === 'pending_review' && OUTCOME_POLL_INTERVAL_MS,
  });
  useLiveUpdates();

  if (!query.data) {
    const signOutButton = <Button label={t('signOut.action')} variant="text" onPress={() => void signOut()} />;
    return (
      <Screen navigation="none" footer={query.isError && signOutButton}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  return (
    <CurrentUserContext value={query.data}>
      {children}
      <PendingHrefOpener />
    </CurrentUserContext>
  );
}

/** Renders `children` for a signed-in user, with that user's stored cache. Others go to Welcome. */
export function SessionGate({ children }: PropsWithChildren) {
  const userId = useSessionStore((state) => state.session?.userId);
  // A route opened while signed out is a link to continue; the route left by signing out is not.
  const [wasOpenedSignedOut] = useState(userId === undefined);
  const persistOptions = useMemo(() => userId && createPersistOptions(userId), [userId]);

  if (!persistOptions) return <RedirectToWelcome shouldRememberHref={wasOpenedSignedOut} />;

  return (
    <PersistQueryClientProvider key={userId} client={queryClient} persistOptions={persistOptions}>
      <CurrentUserProvider>{children}</CurrentUserProvider>
    </PersistQueryClientProvider>
  );
}
