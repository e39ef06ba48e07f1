import { capture } from '../support/capture';
import { storeMapCamera, waitUntilMapIsIdle } from '../support/cash-point-map';
import { enterPin, expect, setDevSetting, test } from '../support/fixtures';
import { MARINA_PHONE } from '../support/seeded-users';

test('withdrawal code', async ({ page, simulator, openApp, advanceClock }) => {
  const user = await simulator.createUser({ balanceCents: 284_760 });
  await setDevSetting(page, 'locationPermission', 'granted');
  await openApp(user, '/withdraw');
  await page.getByRole('checkbox', { name: /^R\$\s40$/ }).click();
  await expect(page.getByText(/ m · /)).toBeVisible();
  await capture(page, 'amount');

  await page.getByRole('button', { name: 'Gerar código' }).click();
  await enterPin(page, user.pin);
  await expect(page.getByText('Seu código para sacar')).toBeVisible();
  await capture(page, 'code');

  await page.getByRole('button', { name: 'Cancelar código' }).click();
  await expect(page.getByRole('button', { name: 'Manter código' })).toBeInViewport({ ratio: 1 });
  await capture(page, 'cancel');
  await page.getByRole('button', { name: 'Manter código' }).click();

  await advanceClock({ minutes: 31 });
  await expect(page.getByText('Código expirado', { exact: true })).toBeVisible();
  await capture(page, 'expired');
});

test('withdrawal code offline', async ({ page, context, simulator, openApp }) => {
  const user = await simulator.createUser({ balanceCents: 284_760 });
  await openApp(user, '/withdraw');
  await page.getByRole('checkbox', { name: /^R\$\s40$/ }).click();
  await page.getByRole('button', { name: 'Gerar código' }).click();
  await enterPin(page, user.pin);
  await expect(page.getByText('Seu código para sacar')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Cancelar código' })).toBeDisabled();
  await capture(page, 'code-offline');
});

test('history', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/withdraw/history');
  await expect(page.getByText('Estornado')).toBeVisible();
  await capture(page, 'history');
});

for (const [name, latitude, longitude, zoom] of [
  ['map-state', -22.4, -45.6, 5.4],
  ['map-city', -22.88, -43.25, 9.2],
] as const) {
  test(name, async ({ page, simulator, openApp }) => {
    const user = await simulator.signIn(MARINA_PHONE);
    await storeMapCamera(page, user, latitude, longitude, zoom);
    await openApp(user, '/withdraw/map');
    await waitUntilMapIsIdle(page);
    await capture(page, name);
  });
}

test('map from the country to a point', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/withdraw/map');
  await waitUntilMapIsIdle(page);
  await capture(page, 'map-country');

  await page.getByRole('button', { name: 'Minha localização' }).click();
  await page
    .getByRole('button', { name: /^Farmácia Araucária/ })
    .first()
    .click();
  await expect(page.getByText(/Último saque aqui/)).toBeVisible();
  await waitUntilMapIsIdle(page);
  await capture(page, 'map-point');
});
