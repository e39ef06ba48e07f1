import type { Page } from '@playwright/test';

import { confirmPayment, expect, test } from '../support/fixtures';
import type { Simulator } from '../support/simulator';

async function issueBill(simulator: Simulator): Promise<string> {
  const { line } = await simulator.post<{ line: string }>('/bills/issue', { amountCents: 5_000, daysUntilDue: 5 });
  return line;
}

async function typeLine(page: Page, line: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Código do boleto' }).pressSequentially(line.replace(/\D/g, ''));
}

async function openReview(page: Page, line: string): Promise<void> {
  await typeLine(page, line);
  await expect(page.getByText('Escola Girassol')).toBeVisible();
}

test('acceptance 3: a user with R$ 20 cannot pay a R$ 50 bill', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser({ balanceCents: 2_000 });
  await openApp(user, '/bills');

  await openReview(page, await issueBill(simulator));

  await expect(page.getByRole('alert')).toHaveText(/Saldo insuficiente. Faltam R\$\s30,00/);
  await expect(page.getByRole('button', { name: 'Continuar' })).toBeDisabled();
  expect(await createApi(user).getBalanceCents()).toBe(2_000);
});

test('acceptance 4: a wrong check digit shows "invalid code" and no amount', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.createUser({ balanceCents: 10_000 }), '/bills');

  await typeLine(page, '03399.12347 56700.000013 23456.701012 4 17020000018745');

  await expect(page.getByRole('alert')).toHaveText(/^Código inválido/);
  await expect(page.getByText(/R\$/).filter({ visible: true })).toHaveCount(0);
});

test('a paid bill leads to its receipt and cannot be paid again', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser({ balanceCents: 10_000 });
  const line = await issueBill(simulator);
  await openApp(user, '/bills');
  await openReview(page, line);

  await confirmPayment(page, user.pin);
  await expect(page.getByRole('heading', { name: 'Boleto pago' })).toBeVisible();
  await page.goto(`/bills?line=${encodeURIComponent(line)}`);

  await expect(page.getByText('Esse boleto já foi pago.')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(5_000);
});

for (const { fault, heading, expectedBalanceCents } of [
  { fault: 'none', heading: 'Boleto pago', expectedBalanceCents: 5_000 },
  { fault: 'reject', heading: 'Pagamento não concluído', expectedBalanceCents: 10_000 },
]) {
  test(`a timeout followed by fault=${fault} leaves ${expectedBalanceCents} centavos`, async ({
    page,
    simulator,
    openApp,
    advanceClock,
    createApi,
  }) => {
    const user = await simulator.createUser({ balanceCents: 10_000 });
    await openApp(user, '/bills');
    await openReview(page, await issueBill(simulator));
    await simulator.post('/faults', { partner: 'bill_service', fault: 'timeout' });
    await confirmPayment(page, user.pin);
    await expect(page.getByRole('heading', { name: 'Processando' })).toBeVisible();

    await simulator.post('/faults', { partner: 'bill_service', fault });
    await advanceClock({ minutes: 1 });

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    expect(await createApi(user).getBalanceCents()).toBe(expectedBalanceCents);
  });
}
