import { fakeApi, pressButton, renderApp } from '@test/index';
import { screen } from '@testing-library/react-native';

import { NEW_PIN, submitFields, submitPhotosAndPin, verifyPhone } from './steps';

async function sendRecovery() {
  const app = await renderApp({ user: null });
  await pressButton('Troquei de número ou esqueci a senha');
  await pressButton('Começar');
  await verifyPhone();
  await submitFields({ CPF: '11144477735' });
  await submitPhotosAndPin();
  return app;
}

it('sends the verified phone, the CPF and the new PIN', async () => {
  await sendRecovery();

  expect(fakeApi.getRequests('post', '/recovery')[0].form).toMatchObject({
    verificationToken: 'verification-token',
    cpf: '111.444.777-35',
    pin: NEW_PIN,
  });
  expect(screen.getByText('Pedido enviado')).toBeOnTheScreen();
});

it('ends on Welcome without a session', async () => {
  const app = await sendRecovery();

  await pressButton('Concluir');

  expect(app.getPathname()).toBe('/welcome');
});

it('reuses the phone verified on the way to the sign-in PIN', async () => {
  await renderApp({ user: null, route: '/sign-in' });
  await verifyPhone();

  await pressButton('Esqueci minha senha');
  await pressButton('Começar');

  expect(screen.getByText('Qual é o seu CPF?')).toBeOnTheScreen();
});

it("fills in a signed-in user's phone", async () => {
  await renderApp({ route: '/profile/personal-data' });

  await pressButton(/Trocar de número/);
  await pressButton('Começar');

  expect(screen.getByLabelText('Celular com DDD')).toHaveDisplayValue('(11) 98765-4321');
});
