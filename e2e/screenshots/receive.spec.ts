import type { Page } from '@playwright/test';

import { capture } from '../support/capture';
import { expect, pressKeypad, test } from '../support/fixtures';
import { MARINA_PHONE, ROSA_PHONE } from '../support/seeded-users';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).filter({ visible: true }).last().click();
const waitForText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('receive, share and keys', async ({ page, context, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/receive');
  await waitForText(page, 'Avisamos aqui quando cair');
  await capture(page, 'receive');

  await context.setOffline(true);
  await waitForText(page, 'Sem conexão para confirmar');
  await capture(page, 'receive-offline');
  await context.setOffline(false);
  await pressButton(page, 'Compartilhar');
  await capture(page, 'share');
  await page.keyboard.press('Escape');

  await pressButton(page, /Minhas chaves Pix/);
  await capture(page, 'keys');
  await pressButton(page, /^CPF/);
  await capture(page, 'key-add');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Chave aleatória [0-9a-f]/);
  await capture(page, 'key-actions');
  await pressButton(page, 'Excluir chave');
  await capture(page, 'key-delete');
});

test('charges and refund', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/receive/charges');
  await waitForText(page, 'Ajuste do paletó');
  await capture(page, 'charges');
  await pressButton(page, /Ajuste do paletó/);
  await capture(page, 'charge-open');
  await pressButton(page, 'Voltar');
  await pressButton(page, /Conserto da jaqueta/);
  await capture(page, 'charge-expired');
  await pressButton(page, 'Cobrar de novo');
  await capture(page, 'charge-new');
  await pressButton(page, 'Voltar');

  await pressButton(page, /Almoço de sábado/);
  await waitForText(page, 'Pix recebido');
  await capture(page, 'charge-paid');
  await pressButton(page, 'Ver comprovante');
  await pressButton(page, /^Devolver/);
  await waitForText(page, 'Uma parte');
  await capture(page, 'refund');
  await page.getByText('Uma parte').click();
  await pressKeypad(page, '1200');
  await capture(page, 'refund-partial');
});

test('point-of-sale mode', async ({ page, context, simulator, openApp, createApi }) => {
  const user = await simulator.signIn(ROSA_PHONE);
  await openApp(user, '/receive/point-of-sale');
  await pressKeypad(page, '1400');
  await capture(page, 'point-of-sale-keypad');
  await pressButton(page, /^Cobrar/);
  await waitForText(page, 'Cancelar venda');
  await capture(page, 'point-of-sale-code');

  const charges = await createApi(user).get<{ items: { brCode: string }[] }>('/pix/charges');
  await simulator.post('/pix/pay', { code: charges.items[0]?.brCode, payerName: 'Helena Ribeiro' });
  await waitForText(page, /^Pix recebido$/);
  await capture(page, 'point-of-sale-paid');
  await pressButton(page, /Recebido hoje/);
  await capture(page, 'point-of-sale-today');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Próxima venda');
  await context.setOffline(true);
  await pressKeypad(page, '800');
  await capture(page, 'point-of-sale-keypad-offline');
  await pressButton(page, /^Cobrar/);
  await capture(page, 'point-of-sale-code-offline');
});

test('salary account and empty states', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/receive/salary');
  await waitForText(page, 'Saldo na conta salário');
  await capture(page, 'salary');

  await openApp(
    await simulator.createUser({ name: 'Maria Aparecida da Conceição Albuquerque de Vasconcelos Neta' }),
    '/receive',
  );
  await waitForText(page, 'Avisamos aqui quando cair');
  await capture(page, 'receive-long-name');
  await pressButton(page, /Conta salário/);
  await capture(page, 'salary-unused');
  await pressButton(page, 'Voltar');
  await pressButton(page, /Minhas cobranças/);
  await capture(page, 'charges-empty');
});
