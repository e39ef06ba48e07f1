import { identity, ONE_TIME_CODE } from '@test/fake-api/handlers/identity';
import {
  advanceTime,
  bank,
  buildApprovedUser,
  buildPinLockedUser,
  enterPin,
  fakeApi,
  fillFields,
  pressButton,
  renderApp,
  TEST_PIN,
} from '@test/index';
import { screen } from '@testing-library/react-native';

describe('email', () => {
  async function submitEmail(email: string) {
    await renderApp({ route: '/profile/email' });
    await fillFields({ 'Seu e-mail': email });
    await pressButton('Receber código');
  }

  it('is saved after its code is confirmed', async () => {
    await submitEmail(' Marina@Exemplo.com ');

    await fillFields({ 'Código de 6 dígitos': ONE_TIME_CODE });

    expect(await screen.findByText('marina@exemplo.com')).toBeOnTheScreen();
  });

  it('explains an incomplete address', async () => {
    await submitEmail('marina@exemplo');

    expect(screen.getByText(/Confira o e-mail/)).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    await renderApp({ route: '/profile/email', user: buildApprovedUser({ email: 'marina@exemplo.com' }) });

    await pressButton('Remover e-mail');
    await pressButton('Remover');

    expect(await screen.findByText('Qual é o seu e-mail?')).toBeOnTheScreen();
  });
});

describe('change PIN', () => {
  async function changePin(currentPin: string) {
    await renderApp({ route: '/profile/pin' });
    for (const pin of ['905172', '905172', currentPin]) await enterPin(pin);
  }

  it('replaces the PIN', async () => {
    await changePin(TEST_PIN);

    expect(bank.pin).toBe('905172');
    expect(screen.getByText('Senha trocada')).toBeOnTheScreen();
  });

  it('shows the attempts remaining after a wrong current PIN', async () => {
    await changePin('000111');

    expect(screen.getByText('Senha incorreta. Restam 4 tentativas.')).toBeOnTheScreen();
  });

  it('shows a lock that began on another device', async () => {
    await renderApp({ route: '/profile/pin', user: buildPinLockedUser() });

    expect(screen.getByText('Senha bloqueada')).toBeOnTheScreen();
  });
});

describe('devices', () => {
  const route = '/profile/devices';

  it('shows a skeleton while loading', async () => {
    fakeApi.delay('get', '/me/devices');

    await renderApp({ route });

    expect(screen.getByLabelText('Carregando')).toBeOnTheScreen();
  });

  it('loads on retry after an error', async () => {
    const restoreRoute = fakeApi.fail('get', '/me/devices');
    await renderApp({ route });
    await advanceTime(2_000);
    restoreRoute();

    await pressButton('Tentar de novo');

    expect(await screen.findByText('iPhone 11')).toBeOnTheScreen();
  });

  it('signs another device out', async () => {
    await renderApp({ route });

    await pressButton(/iPhone 11/);
    await pressButton('Desconectar');
    await advanceTime(100);

    expect(screen.queryByText('iPhone 11')).toBeNull();
  });

  it('disables the remote sign-out while offline', async () => {
    await renderApp({ route, isOnline: false });

    await pressButton(/iPhone 11/);

    expect(screen.getByRole('button', { name: 'Desconectar' })).toBeDisabled();
  });
});

describe('closure', () => {
  const route = '/profile/closure';
  const blocker = { code: 'balance_left', message: 'Ainda há R$ 12,00 nas suas contas.' };

  it('says what prevents it', async () => {
    identity.closureBlockers = [blocker];

    await renderApp({ route });

    expect(screen.getByText(blocker.message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Encerrar minha conta' })).toBeDisabled();
  });

  it('closes the account with the PIN and signs out', async () => {
    const app = await renderApp({ route });

    await pressButton('Encerrar minha conta');
    await enterPin();
    await advanceTime(100);

    expect(app.getPathname()).toBe('/welcome');
  });

  it('shows a blocker that appeared before the PIN', async () => {
    await renderApp({ route });
    await pressButton('Encerrar minha conta');
    identity.closureBlockers = [blocker];

    await enterPin();

    expect(await screen.findByText(blocker.message)).toBeOnTheScreen();
  });
});
