import { capture } from '../support/capture';
import { API_URL } from '../support/environment';
import {
  test as base,
  enterPin,
  expect,
  pressKeypad,
  scanCode,
  setDevSetting,
  type TestUser,
} from '../support/fixtures';
import { MARINA_PHONE } from '../support/seeded-users';

const BAKERY_CODE = '7K4M9H';

const test = base.extend<{ marina: TestUser }>({
  marina: ({ simulator }, use) => simulator.signIn(MARINA_PHONE).then(use),
});

test('scanner', async ({ page, context, openApp, marina }) => {
  await openApp(marina, '/pay');
  await expect(page.getByTestId('camera')).toBeVisible();
  await capture(page, 'scanner');

  await scanCode(page, 'https://example.com/premio');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'scanner-refusal');

  await page.getByRole('button', { name: 'Digitar' }).click();
  await page.getByLabel('Código da loja').fill('7K4-M99');
  await page.getByRole('button', { name: 'Continuar' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'scanner-typed-code');

  await page.keyboard.press('Escape');
  await context.setOffline(true);
  await expect(page.getByText('Não dá para pagar agora')).toBeVisible();
  await capture(page, 'scanner-offline');
});

test('scanner without permission', async ({ page, openApp, marina }) => {
  await setDevSetting(page, 'cameraPermission', 'denied');
  await openApp(marina, '/pay');
  await expect(page.getByText('A câmera está sem permissão')).toBeVisible();
  await capture(page, 'scanner-denied');
});

test('directory', async ({ page, openApp, marina }) => {
  await openApp(marina, '/merchants');
  await expect(page.getByText('Favoritas')).toBeVisible();
  await capture(page, 'directory');

  await page.getByRole('searchbox').fill('marcenaria');
  await expect(page.getByText('Nenhuma loja encontrada')).toBeVisible();
  await capture(page, 'directory-empty');

  await page.getByRole('searchbox').fill('cooperativa');
  await page.getByRole('button', { name: 'Cooperativa' }).click();
  await expect(page.getByText('Nenhum pagamento aqui ainda')).toBeVisible();
  await capture(page, 'merchant-long-name');

  await page.getByRole('button', { name: 'Pagar', exact: true }).click();
  await pressKeypad(page, '999999999');
  await capture(page, 'checkout-shortfall');
});

test('merchant', async ({ page, openApp, marina }) => {
  await openApp(marina, `/merchants/${BAKERY_CODE}`);
  await expect(page.getByText('Total de')).toBeVisible();
  await capture(page, 'merchant');

  await page.getByRole('button', { name: 'Mostre para outra pessoa' }).click();
  await capture(page, 'merchant-qr-code');
});

test('payment', async ({ page, openApp, marina }) => {
  await openApp(marina, `/m/${BAKERY_CODE}`);
  await pressKeypad(page, '1790');
  await capture(page, 'checkout');

  const orderPath = `/m/${BAKERY_CODE}?amount=23.40&order=1042`;
  await page.goto(orderPath);
  await expect(page.getByText('Definido pela loja')).toBeVisible();
  await capture(page, 'checkout-order');

  await page.getByRole('button', { name: 'Continuar' }).click();
  await enterPin(page, marina.pin.slice(0, 3));
  await capture(page, 'review');

  await enterPin(page, marina.pin.slice(3));
  await expect(page.getByText('Pagamento feito')).toBeVisible();
  await capture(page, 'receipt');

  await page.goto(orderPath);
  await expect(page.getByText('Pedido já pago')).toBeVisible();
  await capture(page, 'checkout-order-paid');

  await page.goto(`/m/${BAKERY_CODE}?amount=23.40`);
  await page.getByRole('button', { name: 'Continuar' }).click();
  await capture(page, 'repeat-question');
});

test('link in a browser', async ({ page }) => {
  await page.goto(`${API_URL}/m/${BAKERY_CODE}?amount=17.90&order=1043`);
  await capture(page, 'link-page');
});

test('console', async ({ openConsole }) => {
  const page = await openConsole('/console/merchants');
  await capture(page, 'console-list');

  await page.goto(`/console/merchants?q=${BAKERY_CODE}`);
  await page.getByRole('link', { name: 'Padaria Aurora' }).click();
  const merchantUrl = page.url();
  await capture(page, 'console-merchant');

  await page.getByRole('link', { name: 'João Pereira' }).click();
  await capture(page, 'console-payment');

  for (const [name, urlSuffix] of Object.entries({ payouts: '?tab=payouts', form: '/edit', poster: '/poster' })) {
    await page.goto(merchantUrl + urlSuffix);
    await capture(page, `console-${name}`);
  }
});
