import { openSockets } from '@test/fake-socket';
import {
  advanceTime,
  bank,
  buildApprovedUser,
  emitRefetch,
  fakeApi,
  launchApp,
  Refusal,
  renderApp,
  setOnline,
} from '@test/index';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/shared/api';

const unauthenticated = new Refusal(401, 'unauthenticated', 'Sua sessão terminou.');

describe('fresh data', () => {
  async function emitSocketEvents(isActive: boolean, ...eventNames: string[]) {
    for (const socket of openSockets) {
      socket.active = isActive;
      await act(async () => eventNames.forEach((eventName) => socket.emit(eventName)));
    }
  }

  async function reconnectNetwork() {
    await setOnline(false);
    await setOnline(true);
  }

  async function reconnectRejectedSocket() {
    await emitSocketEvents(false, 'connect_error');
    await advanceTime(3_000);
  }

  it.each([
    ['the server names its topic', () => emitRefetch('me')],
    ['the network returns', reconnectNetwork],
    ['the socket reconnects', () => emitSocketEvents(true, 'disconnect', 'connect')],
    ['the socket is accepted after a token refresh', reconnectRejectedSocket],
  ])('is fetched when %s', async (_name, triggerRefetch) => {
    await renderApp({ route: '/profile' });
    bank.user = buildApprovedUser({ name: 'Marina Souza' });

    await triggerRefetch();

    expect(await screen.findByText('Marina Souza')).toBeOnTheScreen();
  });
});

it('shows the stored cache after a restart without a server', async () => {
  const app = await renderApp({ route: '/profile' });
  await advanceTime(2_000);
  app.unmount();
  queryClient.clear();
  fakeApi.setReachable(false);

  await launchApp(app.services, { route: '/profile' });

  expect(screen.getByText('Marina Alves')).toBeOnTheScreen();
});

it('offers a retry when the user cannot be loaded', async () => {
  fakeApi.fail('get', '/me');

  await renderApp();
  await advanceTime(2_000);

  expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
});

it('returns to Welcome when the session was revoked', async () => {
  const app = await renderApp({ route: '/profile' });
  fakeApi.fail('get', '/me', unauthenticated);
  fakeApi.fail('post', '/auth/refresh', unauthenticated);

  await emitRefetch('me');
  await advanceTime(100);

  expect(app.getPathname()).toBe('/welcome');
});

it('switches tabs', async () => {
  const app = await renderApp();

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Perfil' })));

  expect(app.getPathname()).toBe('/profile');
});

it('explains an unknown link', async () => {
  await renderApp({ route: '/no-such-screen' });

  expect(screen.getByText('Este link não abre aqui')).toBeOnTheScreen();
});

it('reports a rendering error and offers a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('render failed');
  function BrokenScreen(): never {
    throw error;
  }

  const { services } = await renderApp({ route: '/broken', routes: { '(app)/broken': BrokenScreen } });
  consoleError.mockRestore();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
});
