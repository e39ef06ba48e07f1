import { capture } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { MARINA_PHONE } from '../support/seeded-users';

test('home', async ({ page, context, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE));
  await expect(page.getByText('Saldo na conta')).toBeVisible();
  await capture(page, 'home');

  await page.getByRole('button', { name: 'Ocultar valores' }).click();
  await capture(page, 'home-hidden');

  await page.getByRole('button', { name: 'Mostrar valores' }).click();
  await context.setOffline(true);
  await expect(page.getByText(/atualizado às/)).toBeVisible();
  await capture(page, 'home-offline');
});

for (const [status, phone] of Object.entries({ pending: '+5511987650011', blocked: '+5511987650013' })) {
  test(`home of a ${status} user`, async ({ page, simulator, openApp }) => {
    await openApp(await simulator.signIn(phone));
    await expect(page.getByText('Saldo na conta')).toBeVisible();
    await capture(page, `home-${status}`);
  });
}

test('home with a long name and a large balance', async ({ page, simulator, openApp }) => {
  const name = 'Maximiliana Aparecida dos Santos Albuquerque de Vasconcellos';
  await openApp(await simulator.createUser({ name, balanceCents: 999_999_999 }));
  await expect(page.getByText('Saldo na conta')).toBeVisible();
  await capture(page, 'home-large-balance');
});

test('statement', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/statement');
  await expect(page.getByRole('slider')).toBeVisible();
  await capture(page, 'statement');

  await page.getByRole('slider').hover();
  await page.mouse.down();
  await capture(page, 'statement-selection');
  await page.mouse.up();

  await page.getByRole('checkbox', { name: '12 meses' }).click();
  await capture(page, 'statement-year');

  await page.getByRole('checkbox', { name: '7 dias' }).click();
  await capture(page, 'statement-week');

  for (const [buttonName, screenshotName] of [
    ['Filtros', 'statement-filters'],
    ['Exportar extrato', 'statement-export'],
    ['Datas', 'statement-dates'],
  ] as const) {
    await page.getByRole('button', { name: buttonName }).click();
    await capture(page, screenshotName);
    await page.keyboard.press('Escape');
  }

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('Nada encontrado')).toBeVisible();
  await capture(page, 'statement-no-match');
});

test('receipts', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.signIn(MARINA_PHONE);
  const api = createApi(user);

  for (const type of ['internal', 'repayment', 'withdrawal', 'bill', 'card', 'merchant', 'p2p_out', 'pix_in']) {
    const { items } = await api.get<{ items: { id: string }[] }>(`/transactions?types=${type}&limit=1`);
    for (const { id } of items) {
      await openApp(user, `/receipt/${id}`);
      await expect(page.getByRole('button', { name: 'Compartilhar comprovante' })).toBeVisible();
      await capture(page, `receipt-${type}`);
    }
  }

  await page.getByText(/Comprovante Ciranda/).scrollIntoViewIfNeeded();
  await capture(page, 'receipt-identifiers');

  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
  await page.goto(`${API_URL}/r/${code}`);
  await capture(page, 'verification');
  await page.goto(`${API_URL}/r/0000-0000-0000`);
  await capture(page, 'verification-not-found');
});

test('notifications', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/notifications');
  await expect(page.getByRole('heading', { name: 'Notificações' })).toBeVisible();
  await capture(page, 'notifications');
});
