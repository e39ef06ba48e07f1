import { capture } from '../support/capture';
import { expect, pressButton, test } from '../support/fixtures';
import { MARINA_PHONE } from '../support/seeded-users';

const HEADINGS_BY_SCREEN = {
  'personal-data': 'Dados pessoais',
  address: 'Endereço',
  email: 'E-mail',
  pin: 'Trocar senha',
  devices: 'Aparelhos conectados',
  licenses: 'Licenças',
  closure: 'Falta resolver',
};

test('profile', async ({ page, openApp, simulator }) => {
  await simulator.signIn(MARINA_PHONE);
  await openApp(await simulator.signIn(MARINA_PHONE), '/profile');
  await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();
  await capture(page, 'profile');
  await page.getByRole('button', { name: 'Aparência' }).click();
  await capture(page, 'theme');
  await page.getByRole('radio', { name: 'Igual à do celular' }).click();
  await pressButton(page, 'Sair da conta');
  await capture(page, 'sign-out');

  for (const [screenName, heading] of Object.entries(HEADINGS_BY_SCREEN)) {
    await page.goto(`/profile/${screenName}`);
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await capture(page, screenName);
  }
});

test('closing an empty account', async ({ page, openApp, simulator }) => {
  await openApp(await simulator.createUser(), '/profile/closure');
  await expect(page.getByText('Antes de encerrar')).toBeVisible();
  await capture(page, 'closure-consequences');
  await pressButton(page, 'Encerrar minha conta');
  await capture(page, 'closure-pin');
});
