import { focusManager, type InfiniteData, onlineManager, type Query, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type ApiError, toApiError } from './errors';

/** The first element of every query key. The server names topics in its `refetch` event. */
export type Topic =
  | 'me'
  | 'accounts'
  | 'transactions'
  | 'notifications'
  | 'pix'
  | 'withdrawals'
  | 'merchants'
  | 'contacts'
  | 'limits'
  | 'cards'
  | 'support'
  | 'chat';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** `isPersisted: false` keeps a query out of the stored cache. */
    queryMeta: { isPersisted?: boolean };
  }
}

export const OUTCOME_POLL_INTERVAL_MS = 5_000;
const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 1;
const MAX_INACTIVE_PAGE_COUNT = 3;

const isOnline = () => onlineManager.isOnline();

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // A collected query would also leave the stored cache. Its `maxAge` bounds the size instead.
      gcTime: Infinity,
      // Offline, a query without data fails at once, and one with data keeps it without refetching.
      networkMode: 'always',
      refetchOnMount: isOnline,
      refetchOnWindowFocus: () => isOnline() && 'always',
      refetchOnReconnect: 'always',
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isOnline() && !toApiError(error).isRefusal,
    },
    // A paused mutation would run later without the user asking for it. Variables may hold a PIN.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function hasPages(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A refetch requests every cached page in turn, so a list that was once scrolled far would stay slow to open. */
function dropLaterPages(query: Query): void {
  const { data } = query.state;
  if (!hasPages(data) || data.pages.length <= MAX_INACTIVE_PAGE_COUNT) return;
  const pages = data.pages.slice(0, MAX_INACTIVE_PAGE_COUNT);
  query.setState({ data: { pages, pageParams: data.pageParams.slice(0, MAX_INACTIVE_PAGE_COUNT) } });
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'observerRemoved' && query.getObserversCount() === 0) dropLaterPages(query);
});

export async function invalidateTopics(topics: readonly Topic[]): Promise<void> {
  await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}

/** Reports connectivity and foreground changes to TanStack Query. */
export function trackDeviceState(): void {
  onlineManager.setEventListener((setOnline) => {
    const applyState = (state: NetworkState) => setOnline(state.isConnected !== false);
    const readState = () => void getNetworkStateAsync().then(applyState);
    readState();
    const subscriptions = [
      addNetworkStateListener(applyState),
      // Android reports no network to an app that it restricts in the background, and sends no event when that ends.
      AppState.addEventListener('change', (state) => state === 'active' && readState()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, isOnline);
}
