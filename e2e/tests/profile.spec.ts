import { enterPin, expect, fillFields, pressButton, test } from '../support/fixtures';
import { NEW_PIN, verifyPhone } from '../support/onboarding';

const WELCOME_ACTION = 'Entrar com meu celular';

test('a changed PIN signs in after a sign-out', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser();
  await openApp(user, '/profile');
  await pressButton(page, 'Trocar senha');
  for (const pin of [NEW_PIN, NEW_PIN, user.pin]) await enterPin(page, pin);
  await pressButton(page, 'Sair da conta');
  await pressButton(page, 'Sair');

  await pressButton(page, WELCOME_ACTION);
  await verifyPhone(page, simulator, user.phone);
  await enterPin(page, NEW_PIN);

  await expect(page.getByRole('button', { name: 'Transferir' })).toBeVisible();
});

test('an email address is confirmed by its code', async ({ page, simulator, openApp }) => {
  const email = 'marina@example.com';
  await openApp(await simulator.createUser(), '/profile/email');
  await fillFields(page, { 'Seu e-mail': email });
  await pressButton(page, 'Receber código');
  const readCode = () => simulator.get<{ code: string }>(`/mail-code?email=${email}`);
  await expect(readCode).toPass();

  await page.getByLabel('Código de 6 dígitos').fill((await readCode()).code);

  await expect(page.getByRole('button', { name: 'Trocar e-mail' })).toBeVisible();
});

test('a remote sign-out returns the other device to Welcome', async ({ page, simulator, openApp, openSecondApp }) => {
  const user = await simulator.createUser();
  const otherPage = await openSecondApp(user);
  await expect(otherPage.getByRole('button', { name: 'Transferir' })).toBeVisible();
  await openApp(await simulator.signIn(user.phone), '/profile/devices');

  await page.getByRole('button', { name: 'Último acesso' }).click();
  await pressButton(page, 'Desconectar');

  await expect(otherPage.getByText(WELCOME_ACTION)).toBeVisible();
});

test('an empty account is closed with the PIN', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser();
  await openApp(user, '/profile/closure');

  await pressButton(page, 'Encerrar minha conta');
  await enterPin(page, user.pin);

  await expect(page.getByText('Sua conta foi encerrada')).toBeVisible();
  await expect(page.getByText(WELCOME_ACTION)).toBeVisible();
});
