import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { hasError, isDynamicPix, isStaticPix, parsePix } from 'pix-utils';
import { PNG } from 'pngjs';

import { enterPin, expect, getHeading, pressKeypad, test } from '../support/fixtures';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).filter({ visible: true });

/** Reads the QR code from its pixels, as a payer's camera does. */
async function scanQrCode(page: Page): Promise<string> {
  const image = PNG.sync.read(await page.getByRole('img', { name: 'QR code do Pix' }).last().screenshot());
  const decoded = jsQR(new Uint8ClampedArray(image.data), image.width, image.height);
  if (!decoded) throw new Error('the screenshot contains no readable QR code');
  return decoded.data;
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`an independent Pix library accepts the reusable QR code in ${colorScheme} mode`, async ({
    page,
    simulator,
    openApp,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(await simulator.createUser({ name: 'Maria da Conceição Araújo dos Santos' }));

    await getButton(page, /^Receber$/).click();
    const pix = parsePix(await scanQrCode(page));

    expect(!hasError(pix) && isStaticPix(pix)).toBe(true);
    expect(pix).toMatchObject({
      merchantName: 'Maria da Conceicao Araujo',
      merchantCity: 'Sao Paulo',
      pixKey: expect.stringMatching(/^[0-9a-f-]{36}$/),
      txid: expect.stringMatching(/^[A-Z0-9]{25}$/),
    });
  });
}

test('a charge paid in the simulator turns into the paid state', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser();
  await openApp(user, '/receive');
  await getButton(page, 'Definir valor').click();
  await pressKeypad(page, '1250');
  await getButton(page, 'Criar cobrança').click();
  await expect(getHeading(page, 'Cobrança')).toBeVisible();
  const code = await scanQrCode(page);

  await simulator.post('/pix/pay', { code, payerName: 'Helena Ribeiro' });

  const pix = parsePix(code);
  expect(!hasError(pix) && isDynamicPix(pix)).toBe(true);
  await expect(getHeading(page, 'Pix recebido')).toBeVisible();
  await expect(page.getByRole('alert').getByText('Helena Ribeiro')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(1_250);
});

test('point-of-sale mode catches up on a sale that was paid while offline', async ({
  page,
  context,
  simulator,
  openApp,
}) => {
  await openApp(await simulator.createUser(), '/receive/point-of-sale');
  await expect(page.getByText('0 Pix')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Sem conexão para confirmar pagamentos')).toBeVisible();
  await pressKeypad(page, '800');
  await getButton(page, /^Cobrar/).click();
  await simulator.post('/pix/pay', { code: await scanQrCode(page), amountCents: 800, payerName: 'Caio Moreira' });
  const speech = page.waitForEvent('console', (message) => message.text().startsWith('speech:'));

  await context.setOffline(false);

  expect((await speech).text()).toBe('speech: Pix recebido: 8 reais, de Caio.');
  await expect(getHeading(page, 'Pix recebido')).toBeVisible();
  await expect(page.getByText('1 Pix')).toBeVisible();
});

test('part of a received Pix is refunded from its receipt', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser();
  await simulator.post('/pix/pay', { phone: user.phone, amountCents: 4_800, payerName: 'Helena Ribeiro' });
  await openApp(user);
  await getButton(page, /Helena Ribeiro/).click();
  await getButton(page, /^Devolver/).click();

  await page.getByText('Uma parte').click();
  await pressKeypad(page, '1000');
  await getButton(page, 'Continuar').click();
  await enterPin(page, user.pin);

  await expect(getHeading(page, 'Devolução feita')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(3_800);
});

test('a salary appears on Home and moves to the main account in one step', async ({
  page,
  simulator,
  openApp,
  createApi,
}) => {
  const user = await simulator.createUser();
  await openApp(user);
  await expect(getButton(page, /^Receber$/)).toBeVisible();

  await simulator.post('/pix/salary', { phone: user.phone, amountCents: 245_000 });
  await getButton(page, /^Conta salário/).click();
  await getButton(page, 'Passar para a conta principal').click();

  await expect(page.getByText('O saldo já está na conta principal')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(245_000);
});

test('a CPF key made the default goes into the QR code', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser();
  await openApp(user, '/receive');
  await getButton(page, /Minhas chaves Pix/).click();

  await getButton(page, /^CPF/).click();
  await getButton(page, /^Cadastrar$/).click();
  await expect(page.getByText('2 de 5', { exact: true })).toBeVisible();
  await getButton(page, /^CPF/).click();
  await getButton(page, /Usar como principal/).click();
  await expect(getButton(page, /^CPF.*Principal/)).toBeVisible();
  await getButton(page, 'Voltar').click();

  expect(parsePix(await scanQrCode(page))).toMatchObject({ pixKey: user.cpf });
});
