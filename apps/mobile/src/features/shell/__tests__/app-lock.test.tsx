import { setConnected } from '@test/fake-network';
import { advanceTime, pressButton, renderApp } from '@test/index';
import { act, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Modal } from 'react-native';

const LOCK_TITLE = 'Sua conta está protegida';
const MINUTE_MS = 60_000;

const listeners = new Set<(state: AppStateStatus) => void>();

async function setAppState(state: AppStateStatus) {
  await act(async () => listeners.forEach((listener) => listener(state)));
}

async function renderLockableApp({ isOwner = false, isEnrolled = true, ...options } = {}) {
  const authenticate = jest.fn().mockResolvedValue(isOwner);
  const localAuthentication = { authenticate, isEnrolled: async () => isEnrolled };
  const app = await renderApp({ route: '/profile/devices', services: { localAuthentication }, ...options });
  return { app, authenticate };
}

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

it('hides the open screen on a cold start', async () => {
  await renderLockableApp();

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Aparelhos conectados')).toBeNull();
});

it('continues to the opened link after an unlock, offline too', async () => {
  const { authenticate } = await renderLockableApp({ isOnline: false });
  authenticate.mockResolvedValue(true);

  await pressButton('Desbloquear');

  expect(await screen.findByText('Aparelhos conectados')).toBeOnTheScreen();
});

it('opens on a device without biometrics or a passcode', async () => {
  await renderLockableApp({ isEnrolled: false });

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

it('lets the user sign out instead', async () => {
  const { app } = await renderLockableApp();

  await pressButton('Sair da conta');
  await pressButton('Sair');
  await advanceTime(100);

  expect(app.getPathname()).toBe('/welcome');
});

it.each([
  ['stays open after 4 minutes', 4, false],
  ['locks after 5 minutes', 5, true],
  ['locks after the clock was set back', -60, true],
])('%s in the background', async (_name, elapsedMinutes, isLocked) => {
  const { authenticate } = await renderLockableApp({ isOwner: true });
  authenticate.mockResolvedValue(false);

  await setAppState('background');
  jest.setSystemTime(Date.now() + elapsedMinutes * MINUTE_MS);
  await setAppState('active');
  await advanceTime(100);

  expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
});

it('covers the balances in the app switcher', async () => {
  await renderLockableApp({ isOwner: true });

  await setAppState('inactive');

  expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
});

it('covers an open sheet, which is drawn above the screen and its cover', async () => {
  await renderLockableApp({ isOwner: true, route: '/profile' });
  await pressButton(/Sair da conta/);

  await setAppState('inactive');

  expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('app-switcher-cover')).toBeOnTheScreen();
});

it('finds a connection that returned in the background without an event', async () => {
  await renderLockableApp({ isOwner: true, isOnline: false });
  setConnected(true, { emitsEvent: false });

  await setAppState('active');

  expect(screen.queryByText(/Sem internet/)).toBeNull();
});
