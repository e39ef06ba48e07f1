import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, PropsWithChildren } from 'react';

import { type Services, ServicesContext } from '@/services';
import type { Topic } from '@/shared/api';
import { startApp } from '@/start-app';

import { buildApprovedUser, buildMainAccount } from './fake-api/factories';
import { fakeApi } from './fake-api/server';
import { bank, type Bank } from './fake-api/state';
import { setConnected } from './fake-network';
import { createFakeServices } from './fake-services';
import { openSockets } from './fake-socket';

interface RenderAppOptions {
  route?: string;
  /** Null starts signed out. */
  user?: Bank['user'] | null;
  /** The balance of the main account. Ignored when `accounts` is given. */
  balanceCents?: number;
  accounts?: Bank['accounts'];
  /** False loads the route online and then disconnects, so that the screen has cached data. */
  isOnline?: boolean;
  services?: Partial<Services>;
  /** Extra route files, such as `{ '(app)/example': ExampleScreen }`. */
  routes?: Record<string, ComponentType>;
}

const SETTLE_DURATION_MS = 50;

/** Advances the fake timers and runs the promises that they resolve. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setOnline(isOnline: boolean): Promise<void> {
  fakeApi.setReachable(isOnline);
  await act(async () => setConnected(isOnline));
}

/** Sends the server's `refetch` event. */
export async function emitRefetch(...topics: Topic[]): Promise<void> {
  await act(async () => openSockets.forEach((socket) => socket.emit('refetch', { topics })));
}

/** Starts the app from what the device has stored, as a cold start does. */
export async function launchApp(services: Services, { route = '/', routes = {} }: RenderAppOptions = {}) {
  await startApp(services, 'https://api.test');

  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  const view = renderRouter({ appDir: 'src/app', overrides: routes }, { initialUrl: route, wrapper: Wrapper });
  // Each step lets one layer mount: the stored cache, the user, then the screen's own queries.
  for (let step = 0; step < 3; step += 1) await advanceTime(SETTLE_DURATION_MS);
  return Object.assign(view, { services });
}

/** Renders the whole app at `route`, against the fake API. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { user = buildApprovedUser(), balanceCents, accounts, isOnline = true } = options;
  const services = { ...createFakeServices(), ...options.services };

  if (accounts) bank.accounts = accounts;
  else if (balanceCents !== undefined) bank.accounts = [buildMainAccount({ balanceCents })];
  if (user) {
    bank.user = user;
    const session = { userId: user.id, accessToken: 'access-token', refreshToken: 'refresh-token' };
    await services.secureStorage.setItem('ciranda.session', JSON.stringify(session));
  }

  const view = await launchApp(services, options);
  if (!isOnline) await setOnline(false);
  return view;
}
