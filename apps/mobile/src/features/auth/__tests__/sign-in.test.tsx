import { advanceTime, bank, buildBlockedUser, enterPin, fakeApi, pressButton, Refusal, renderApp } from '@test/index';
import { screen } from '@testing-library/react-native';

import { enterCode, requestCode, verifyPhone } from './steps';

async function openSignIn(options = {}) {
  const app = await renderApp({ user: null, ...options });
  await pressButton('Entrar com meu celular');
  return app;
}

describe('Welcome', () => {
  it('is the first screen of a signed-out user', async () => {
    const app = await renderApp({ user: null });

    expect(app.getPathname()).toBe('/welcome');
  });

  it('switches the language', async () => {
    await renderApp({ user: null });

    await pressButton('Switch to English');

    expect(screen.getByText('Continue with my phone')).toBeOnTheScreen();
  });
});

describe('phone', () => {
  it.each(['11987654321', '+55 (11) 98765-4321', '011 98765 4321'])('accepts %s', async (phone) => {
    await openSignIn();

    await requestCode(phone);

    expect(screen.getByText(/Enviamos um SMS para \(11\) 98765-4321/)).toBeOnTheScreen();
  });

  it('explains a landline without calling the server', async () => {
    await openSignIn();

    await requestCode('1132550142');

    expect(screen.getByText('Digite o DDD e os 9 números do celular.')).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/auth/code')).toHaveLength(0);
  });

  it("shows the server's refusal beside the field", async () => {
    fakeApi.failNext('post', '/auth/code', new Refusal(429, 'code_limit_reached', 'Você pediu muitos códigos.'));
    await openSignIn();

    await requestCode();

    expect(screen.getByText('Você pediu muitos códigos.')).toBeOnTheScreen();
  });

  it('asks for the code that was sent moments ago', async () => {
    fakeApi.failNext('post', '/auth/code', new Refusal(429, 'code_resend_too_soon', '', { retryAfterSeconds: 42 }));
    await openSignIn();

    await requestCode();

    expect(screen.getByText('Novo código em 0:42')).toBeOnTheScreen();
  });

  it('disables the request while offline', async () => {
    await openSignIn({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Receber código' })).toBeDisabled();
  });
});

describe('SMS code', () => {
  beforeEach(async () => {
    await openSignIn();
    await requestCode();
  });

  it('empties the field after a wrong code', async () => {
    await enterCode('000000');

    expect(screen.getByText('Código incorreto.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Código de 6 dígitos')).toHaveDisplayValue('');
  });

  it('takes the code from a pasted message', async () => {
    await enterCode('Ciranda: seu código é 731904.');

    expect(screen.getByText('Digite sua senha')).toBeOnTheScreen();
  });

  it('sends a new code after the resend interval', async () => {
    await advanceTime(60_000);

    await pressButton('Enviar novo código');

    expect(fakeApi.getRequests('post', '/auth/code')).toHaveLength(2);
  });

  it('goes back to the typed number', async () => {
    await pressButton('Voltar');

    expect(screen.getByLabelText('Celular com DDD')).toHaveDisplayValue('(11) 98765-4321');
  });
});

describe('PIN', () => {
  async function signIn(options = {}) {
    const app = await openSignIn(options);
    await verifyPhone();
    await enterPin();
    await advanceTime(100);
    return app;
  }

  it('opens Home', async () => {
    const app = await signIn();

    expect(app.getPathname()).toBe('/');
  });

  it('continues to the link that was opened while signed out', async () => {
    const app = await signIn({ route: '/statement?accountId=abc' });

    expect(app.getPathnameWithParams()).toBe('/statement?accountId=abc');
  });

  it('tells a blocked user the reason', async () => {
    bank.user = buildBlockedUser({ blockReason: 'Suspeita de golpe.' });

    await signIn();

    expect(screen.getByText('Suspeita de golpe.')).toBeOnTheScreen();
  });

  it('shows the lock after five wrong PINs', async () => {
    await openSignIn();
    await verifyPhone();

    for (let attempt = 0; attempt < 5; attempt += 1) await enterPin('000111');

    expect(screen.getByText('Senha bloqueada')).toBeOnTheScreen();
  });

  it('asks for the phone again when the verification has expired', async () => {
    fakeApi.failNext('post', '/auth/pin', new Refusal(401, 'verification_expired', 'A confirmação venceu.'));

    await signIn();

    expect(screen.getByText('Qual é o seu celular?')).toBeOnTheScreen();
  });
});
