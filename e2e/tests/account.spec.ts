import { readFile } from 'node:fs/promises';

import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('a received Pix updates Home and its toast opens the receipt', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser();
  await openApp(user);
  await expect(page.getByLabel('R$ 0,00')).toBeVisible();

  await simulator.post('/pix/pay', { phone: user.phone, amountCents: 4_800, payerName: 'João Pereira' });

  await expect(page.getByLabel('R$ 48,00')).toBeVisible();
  await page.getByRole('alert').click();
  await expect(page.getByRole('heading', { name: 'Pix recebido' })).toBeVisible();
});

test('a seller verifies a receipt by its code', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.createUser({ balanceCents: 10_000 }), '/statement');
  await page.getByRole('button', { name: /Pix recebido/ }).click();
  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  await page.goto(`${API_URL}/r`);
  await page.getByLabel('Código').fill(code.toLowerCase());
  await page.getByRole('button', { name: 'Conferir' }).click();

  await expect(page.getByRole('heading', { name: 'Pagamento confirmado' })).toBeVisible();
  await expect(page.getByText('R$ 100,00')).toBeVisible();
});

test('the exported statement keeps its byte order mark', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.createUser({ balanceCents: 10_000 }), '/statement');
  await page.getByRole('button', { name: 'Exportar extrato' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Compartilhar arquivo' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\ufeffData;Hora;.*;100,00;/s);
});

test('hidden amounts stay hidden after a restart', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.createUser({ balanceCents: 10_000 }));
  await page.getByRole('button', { name: 'Ocultar valores' }).click();

  await page.reload();

  await expect(page.getByLabel('Valor oculto').first()).toBeVisible();
  await expect(page.getByText('100,00')).toHaveCount(0);
});
