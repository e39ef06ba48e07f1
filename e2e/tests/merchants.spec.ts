import type { Page } from '@playwright/test';

import {
  test as base,
  confirmPayment,
  enterPin,
  expect,
  pressButton,
  pressKeypad,
  scanCode,
  type TestUser,
} from '../support/fixtures';
import { createMerchant, type TestMerchant } from '../support/merchants';

const test = base.extend<{ user: TestUser; merchant: TestMerchant }>({
  user: ({ simulator }, use) => simulator.createUser({ balanceCents: 10_000 }).then(use),
  merchant: ({ simulator }, use) => createMerchant(simulator).then(use),
});

async function typeCode(page: Page, code: string): Promise<void> {
  await pressButton(page, 'Digitar');
  await page.getByLabel('Código da loja').fill(code);
  await pressButton(page, 'Continuar');
}

test('a QR code with an amount is paid in two taps from Home', async ({ page, openApp, createApi, user, merchant }) => {
  await openApp(user);

  await pressButton(page, 'Pagar');
  await scanCode(page, `${merchant.link}?amount=17.90&order=1042`);
  await confirmPayment(page, user.pin);

  await expect(page.getByText('Pagamento feito')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(8_210);
});

test('a typed code is paid', async ({ page, openApp, createApi, user, merchant }) => {
  await openApp(user, '/pay');

  await typeCode(page, ` ${merchant.code.slice(0, 3)} - ${merchant.code.slice(3)}`.toLowerCase());
  await pressKeypad(page, '2500');
  await confirmPayment(page, user.pin);

  await expect(page.getByText('Pagamento feito')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(7_500);
});

test('a merchant found in the directory is paid', async ({ page, simulator, openApp, createApi, user }) => {
  await createMerchant(simulator, 'Açaí do Ver-o-Peso');
  await openApp(user, '/pay');

  await pressButton(page, 'Lojas');
  await page.getByRole('searchbox').fill('acai');
  await expect(page.getByText('Padaria Aurora')).toHaveCount(0);
  await pressButton(page, /Açaí do Ver-o-Peso/);
  await expect(page.getByText('Seus pagamentos')).toBeVisible();
  await pressButton(page, 'Pagar');
  await pressKeypad(page, '1200');
  await confirmPayment(page, user.pin);

  await expect(page.getByText('Pagamento feito')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(8_800);
});

test("a gallery picture of the console's poster opens the review", async ({
  page,
  openApp,
  openConsole,
  user,
  merchant,
}) => {
  const consolePage = await openConsole(`/console/merchants/${merchant.id}/poster?amount=17,90`);
  const buffer = await consolePage.getByRole('article').screenshot();
  await openApp(user, '/pay');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Galeria');
  await (await fileChooser).setFiles({ name: 'poster.png', mimeType: 'image/png', buffer });

  await expect(page.getByText('Padaria Aurora')).toBeVisible();
  await expect(page.getByLabel('R$ 17,90')).toBeVisible();
});

test('a scanned Pix code continues to the Pix review', async ({ page, simulator, openApp, user }) => {
  const { code } = await simulator.post<{ code: string }>('/pix/external-charges', { amountCents: 5_990 });
  await openApp(user, '/pay');

  await scanCode(page, code);

  await expect(page).toHaveURL(/\/transfer\/pix/);
  await expect(page.getByLabel('R$ 59,90')).toBeVisible();
});

test('a scanned boleto continues to the bill', async ({ page, simulator, openApp, user }) => {
  const { line } = await simulator.post<{ line: string }>('/bills/issue', { amountCents: 5_000, daysUntilDue: 5 });
  await openApp(user, '/pay');

  await scanCode(page, line);

  await expect(page.getByText('Escola Girassol')).toBeVisible();
});

test('an unknown code is refused', async ({ page, openApp, createApi, user }) => {
  await openApp(user, '/pay');

  await typeCode(page, 'A1R-0R9');

  await expect(page.getByText('Não encontramos nenhuma loja com este código.')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(10_000);
});

test('a merchant suspended during the review is refused', async ({
  page,
  simulator,
  openApp,
  createApi,
  user,
  merchant,
}) => {
  await openApp(user, `/m/${merchant.code}?amount=17.90`);
  await pressButton(page, 'Continuar');

  await simulator.post('/merchants/suspensions', { code: merchant.code });
  await enterPin(page, user.pin);

  await expect(page.getByText('Padaria Aurora está com o credenciamento suspenso')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(10_000);
});

test('insufficient funds are stated before the PIN', async ({ page, openApp, createApi, user, merchant }) => {
  await openApp(user, '/pay');

  await scanCode(page, `${merchant.link}?amount=150.00`);

  await expect(page.getByText('Saldo insuficiente. Faltam R$ 50,00.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continuar' })).toBeDisabled();
  expect(await createApi(user).getBalanceCents()).toBe(10_000);
});

test('a paid order is refused', async ({ page, openApp, createApi, user, merchant }) => {
  const api = createApi(user);
  await api.post(`/merchants/${merchant.code}/pay`, { amountCents: 1_790, orderReference: '1042', pin: user.pin });
  await openApp(user, '/pay');

  await scanCode(page, `${merchant.link}?amount=17.90&order=1042`);

  await expect(page.getByText('O pedido 1042 já foi pago.')).toBeVisible();
  expect(await api.getBalanceCents()).toBe(8_210);
});

test('the same amount is paid again after a confirmation', async ({ page, openApp, createApi, user, merchant }) => {
  const api = createApi(user);
  await api.post(`/merchants/${merchant.code}/pay`, { amountCents: 1_790, pin: user.pin });
  await openApp(user, `/m/${merchant.code}?amount=17.90`);

  await pressButton(page, 'Continuar');
  await pressButton(page, 'Sim, pagar de novo');
  await enterPin(page, user.pin);

  await expect(page.getByText('Pagamento feito')).toBeVisible();
  expect(await api.getBalanceCents()).toBe(6_420);
});

test("an operator's refund reaches the open app", async ({ page, openApp, openConsole, createApi, user, merchant }) => {
  await createApi(user).post(`/merchants/${merchant.code}/pay`, { amountCents: 5_000, pin: user.pin });
  await openApp(user);
  const consolePage = await openConsole(`/console/merchants/${merchant.id}`);

  await consolePage.getByRole('link', { name: user.name }).click();
  await consolePage.getByLabel('Valor do estorno').fill('12,90');
  await consolePage.getByLabel('Motivo').fill('Item em falta.');
  await consolePage.getByRole('button', { name: 'Fazer estorno' }).click();

  await expect(page.getByLabel('R$ 62,90')).toBeVisible();
});
