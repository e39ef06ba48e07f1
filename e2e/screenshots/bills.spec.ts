import { capture } from '../support/capture';
import { expect, pressKeypad, test } from '../support/fixtures';
import { MARINA_PHONE } from '../support/seeded-users';

test('typed bill', async ({ page, simulator, openApp }) => {
  const bill = { payeeName: 'Condomínio Ipê Amarelo', amountCents: 35_000, daysUntilDue: -12 };
  const { line } = await simulator.post<{ line: string }>('/bills/issue', bill);
  await openApp(await simulator.signIn(MARINA_PHONE), '/bills');
  const field = page.getByRole('textbox', { name: 'Código do boleto' });
  await expect(field).toBeVisible();
  await capture(page, 'line');

  await field.fill(line.replace('3419', '3429'));
  await expect(page.getByText(/Código inválido/)).toBeVisible();
  await capture(page, 'invalid-line');

  await field.fill(line);
  await expect(page.getByText('Vencido')).toBeVisible();
  await capture(page, 'overdue');
});

test('bill without an amount', async ({ page, simulator, openApp }) => {
  const { line } = await simulator.post<{ line: string }>('/bills/issue', { payeeName: 'Cartão Lojas Sabiá' });
  await openApp(await simulator.signIn(MARINA_PHONE), `/bills?line=${encodeURIComponent(line)}`);
  await pressKeypad(page, '21450');
  await capture(page, 'open-amount');
});
