import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSockets } from '@test/fake-socket';
import {
  advanceTime,
  bank,
  buildBlockedUser,
  fakeApi,
  fillFields,
  launchApp,
  pressButton,
  renderApp,
  USER_ID,
} from '@test/index';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { setUnsentMessageCount } from '@/shared/session';

import manifest from '../../../../package.json';
import licenses from '../licenses.json';

async function selectOption(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: optionName })));
}

async function signOut() {
  await pressButton('Sair da conta');
  await pressButton('Sair');
  await advanceTime(2_000);
}

describe('Profile', () => {
  it("shows a blocked user's status", async () => {
    await renderApp({ route: '/profile', user: buildBlockedUser() });

    expect(screen.getByText('Sua conta está bloqueada. Veja o motivo.')).toBeOnTheScreen();
  });

  it('disables the Pix keys for a blocked user', async () => {
    await renderApp({ route: '/profile', user: buildBlockedUser() });

    expect(screen.getByRole('button', { name: 'Chaves Pix' })).toBeDisabled();
  });

  it('changes the language in the app and on the server', async () => {
    await renderApp({ route: '/profile' });

    await selectOption(/Idioma/, 'English');

    expect(screen.getByText('Personal details')).toBeOnTheScreen();
    expect(bank.user.language).toBe('en');
  });

  it('keeps the theme after a restart', async () => {
    const app = await renderApp({ route: '/profile' });
    await selectOption(/Aparência/, 'Escura');
    app.unmount();

    await launchApp(app.services, { route: '/profile' });

    expect(screen.getByText('Escura')).toBeOnTheScreen();
  });

  it('lists the licence of every dependency', () => {
    expect(licenses.libraries.map(({ name }) => name)).toEqual(Object.keys(manifest.dependencies));
  });
});

describe('sign-out', () => {
  it('revokes the session and returns to Welcome', async () => {
    const app = await renderApp({ route: '/profile' });

    await signOut();

    expect(fakeApi.getRequests('post', '/auth/sign-out')).toHaveLength(1);
    expect(app.getPathname()).toBe('/welcome');
  });

  it("removes the tokens, the socket and the user's cache", async () => {
    const { services } = await renderApp({ route: '/profile' });

    await signOut();

    expect(await services.secureStorage.getItem('ciranda.session')).toBeNull();
    expect(openSockets.size).toBe(0);
    expect(String(await AsyncStorage.getAllKeys())).not.toContain(USER_ID);
  });

  it('works offline', async () => {
    const app = await renderApp({ route: '/profile', isOnline: false });

    await signOut();

    expect(app.getPathname()).toBe('/welcome');
  });

  it('warns about unsent chat messages', async () => {
    await renderApp({ route: '/profile' });
    act(() => setUnsentMessageCount(2));

    await pressButton('Sair da conta');

    expect(screen.getByText(/2 mensagens do chat ainda não foram enviadas/)).toBeOnTheScreen();
  });
});

describe('address', () => {
  async function editStreet(street: string) {
    await renderApp({ route: '/profile/personal-data' });
    await pressButton(/Endereço/);
    await fillFields({ Rua: street });
  }

  it('shows the saved address', async () => {
    await editStreet('Rua Augusta');

    await pressButton('Salvar');

    expect(await screen.findByText(/Rua Augusta, 1000/)).toBeOnTheScreen();
  });

  it('explains an empty field', async () => {
    await editStreet('  ');

    await pressButton('Salvar');

    expect(screen.getByText('Digite o nome da rua.')).toBeOnTheScreen();
  });

  it('keeps the text when the save fails', async () => {
    fakeApi.failNext('patch', '/me');
    await editStreet('Rua Augusta');

    await pressButton('Salvar');

    expect(await screen.findByText('Algo deu errado do nosso lado.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rua')).toHaveDisplayValue('Rua Augusta');
  });

  it('asks before discarding a change', async () => {
    await editStreet('Rua Augusta');

    await pressButton('Voltar');

    expect(screen.getByText('Sair sem terminar?')).toBeOnTheScreen();
  });
});
