import { randomUUID } from 'node:crypto';

import { capture } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, pressKeypad, test } from '../support/fixtures';
import { CARLA_PHONE, MARINA_PHONE, ROSA_PHONE } from '../support/seeded-users';

test('giving', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/support');
  await expect(page.getByText('Freezer para a banca')).toBeVisible();
  await capture(page, 'give');

  await page.getByRole('button', { name: 'Ordenar e filtrar' }).click();
  await capture(page, 'filter');
  await page.getByRole('button', { name: 'Ver pedidos' }).click();

  await page.getByRole('button', { name: 'Como funciona' }).click();
  await capture(page, 'how-it-works');
  await page.getByRole('button', { name: 'Entendi' }).click();

  await page.getByText('Freezer para a banca').click();
  await expect(page.getByText(/Se você apoiar com/)).toBeVisible();
  await capture(page, 'request');

  await page.getByRole('button', { name: 'Apoiar Rosa' }).click();
  await pressKeypad(page, '35500');
  await capture(page, 'share-amount');

  await page.getByRole('button', { name: 'Continuar' }).click();
  await expect(page.getByText('Não deu para continuar')).toBeVisible();
  await capture(page, 'share-refused');

  await page.getByRole('button', { name: /Apoiar com R\$\s360,00/ }).click();
  await expect(page.getByTestId('pin-keypad')).toBeVisible();
  await capture(page, 'share-review');
});

test('portfolio', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/support/portfolio');
  await expect(page.getByText('Total apoiado')).toBeVisible();
  await capture(page, 'portfolio');

  await page.getByText('Máquina de costura').click();
  await expect(page.getByText('Você apoiou com')).toBeVisible();
  await capture(page, 'share');
});

test('asking', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/support?tab=ask');
  await page.getByLabel('De quanto você precisa?').fill('1.200');
  await page.getByLabel('Para quê?').fill('Bicicleta de entregas');
  await expect(page.getByText('6 parcelas de')).toBeVisible();
  await capture(page, 'ask');

  await page.getByRole('button', { name: 'Continuar' }).click();
  await expect(page.getByText('Você recebe')).toBeVisible();
  await capture(page, 'ask-review');
});

test('an open request', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(ROSA_PHONE), '/support?tab=ask');
  await expect(page.getByText('3 pessoas apoiaram')).toBeVisible();
  await capture(page, 'own-open');
});

test('a request being repaid', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(CARLA_PHONE), '/support?tab=ask');
  await expect(page.getByRole('button', { name: 'Pagar agora' })).toBeVisible();
  await capture(page, 'own-active');

  await page.getByRole('button', { name: 'Meus pedidos' }).click();
  await capture(page, 'history');
});

test('a payoff', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(CARLA_PHONE), '/support?tab=ask');
  await page.getByRole('button', { name: 'Quitar tudo' }).click();
  await expect(page.getByText('Juros que você economiza')).toBeVisible();
  await capture(page, 'payoff');
});

test('a shared link', async ({ page }) => {
  await page.goto(`${API_URL}/s/${randomUUID()}`);
  await expect(page.getByRole('link', { name: 'Abrir no app' })).toBeVisible();
  await capture(page, 'link');
});

test('an empty portfolio', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.createUser(), '/support/portfolio');
  await expect(page.getByText('Você ainda não apoiou ninguém')).toBeVisible();
  await capture(page, 'portfolio-empty');
});

test('the savings yield in the console', async ({ openConsole }) => {
  await capture(await openConsole('/console/settings'), 'console-settings');
});
