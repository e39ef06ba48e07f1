import type { Page } from '@playwright/test';

import { storeMapCamera, waitUntilMapIsIdle } from '../support/cash-point-map';
import { enterPin, expect, setDevSetting, test, type TestUser } from '../support/fixtures';

/** Takes the three taps from Home to a code of R$ 40, and returns its digits. */
async function generateCode(page: Page, user: TestUser): Promise<string> {
  await page.getByRole('button', { name: 'Sacar' }).click();
  await page.getByRole('checkbox', { name: /^R\$\s40$/ }).click();
  await page.getByRole('button', { name: 'Gerar código' }).click();
  await enterPin(page, user.pin);
  return (await page.getByRole('img', { name: /^Código \d/ }).innerText()).replace(/\s/g, '');
}

test('acceptance 5: an unused code expires after 31 minutes and the balance is unchanged', async ({
  page,
  simulator,
  openApp,
  advanceClock,
  createApi,
}) => {
  const user = await simulator.createUser({ balanceCents: 10_000 });
  await openApp(user);
  await generateCode(page, user);

  await advanceClock({ minutes: 31 });

  await expect(page.getByText('Código expirado', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Nada saiu da sua conta/)).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(10_000);
});

test('a confirmed code turns into the receipt, which names the cash point', async ({
  page,
  simulator,
  openApp,
  createApi,
}) => {
  const user = await simulator.createUser({ balanceCents: 10_000 });
  await openApp(user);
  const code = await generateCode(page, user);

  const confirmation = { phone: user.phone, code, amountCents: 4_000, cashPointName: 'Mercado Jatobá' };
  await simulator.post('/withdrawals/confirm', confirmation);

  await expect(page.getByText('Saque feito', { exact: true })).toBeVisible();
  await expect(page.getByText('Mercado Jatobá', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Não recebi o dinheiro' })).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(6_000);
});

test('Home shows the hold until the code is cancelled', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser({ balanceCents: 10_000 });
  await openApp(user);
  await generateCode(page, user);
  await page.getByRole('button', { name: 'Voltar' }).click();
  await expect(page.getByText(/40,00 reservados para saque/)).toBeVisible();

  await page.getByRole('button', { name: 'Sacar' }).click();
  await page.getByRole('button', { name: 'Cancelar código' }).click();
  await page.getByRole('button', { name: 'Sim, cancelar' }).click();
  await expect(page.getByRole('button', { name: 'Gerar código' })).toBeVisible();
  await page.getByRole('button', { name: 'Voltar' }).click();

  await expect(page.getByText(/reservados para saque/)).toBeHidden();
});

test('the code stays visible offline and cannot be cancelled', async ({ page, context, simulator, openApp }) => {
  const user = await simulator.createUser({ balanceCents: 10_000 });
  await openApp(user);
  const code = await generateCode(page, user);

  await context.setOffline(true);

  await expect(page.getByRole('button', { name: 'Cancelar código' })).toBeDisabled();
  await expect(page.getByRole('img', { name: `Código ${[...code].join(' ')}` })).toBeVisible();
});

test('a tap on the map selects the point under it', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser();
  await storeMapCamera(page, user, -22.90447, -43.2093, 13);
  await openApp(user, '/withdraw/map');
  await waitUntilMapIsIdle(page);

  await page.getByTestId('map').click();

  await expect(page.getByRole('heading', { name: 'Farmácia Araucária' })).toBeVisible();
  await expect(page.getByText('Ponto de exemplo: este endereço não existe.')).toBeVisible();
});

test('a tap on a cluster zooms in', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser();
  // Manaus is far from other cities, so its cluster lies on the map's centre.
  await storeMapCamera(page, user, -3.1, -60.02, 5);
  await openApp(user, '/withdraw/map');
  await waitUntilMapIsIdle(page);
  await expect(page.getByText('Ver pontos perto de mim')).toBeVisible();

  await page.getByTestId('map').click();

  // The list offers the user's location only while the camera is far out.
  await expect(page.getByText('Ver pontos perto de mim')).toBeHidden();
});

test('the map works with the location permission denied', async ({ page, simulator, openApp }) => {
  await setDevSetting(page, 'locationPermission', 'denied');
  await openApp(await simulator.createUser(), '/withdraw/map');

  await page.getByRole('button', { name: 'Minha localização' }).click();

  await expect(page.getByText('Sem acesso à localização')).toBeVisible();
  await expect(page.getByRole('button', { name: / km/ }).first()).toBeVisible();
});

test('dragging the sheet up expands the list', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.createUser(), '/withdraw/map');
  await page.getByRole('heading', { name: 'Pontos mais próximos' }).hover();

  await page.mouse.down();
  await page.mouse.move(150, 200, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Mostrar o mapa' })).toBeVisible();
  await expect(page.getByRole('button', { name: / km/ }).nth(6)).toBeInViewport();
});
