import type { Page } from '@playwright/test';

import { confirmPayment, enterPin, expect, pressKeypad, setDevSetting, test } from '../support/fixtures';
import type { Simulator } from '../support/simulator';

async function submitAmount(page: Page, digits: string, pin: string): Promise<void> {
  await pressKeypad(page, digits);
  await confirmPayment(page, pin);
}

async function sendUnansweredPix(page: Page, simulator: Simulator, pin: string): Promise<void> {
  await page.getByRole('searchbox').fill('helena@example.com');
  await page.getByRole('button', { name: /Transferir para esta chave/ }).click();
  await expect(page.getByText('1ª vez')).toBeVisible();
  await simulator.post('/faults', { partner: 'pix', fault: 'timeout' });
  await submitAmount(page, '3000', pin);
  await expect(page.getByRole('heading', { name: 'Processando' })).toBeVisible();
}

test('acceptance 2: R$ 30 goes to a contact with no fee, and both histories show it', async ({
  page,
  simulator,
  openApp,
  openSecondApp,
  createApi,
}) => {
  const sender = await simulator.createUser({ name: 'Marina Alves', balanceCents: 10_000 });
  const recipient = await simulator.createUser({ name: 'João Pereira' });
  await setDevSetting(page, 'contacts', JSON.stringify([{ name: 'Jô', phoneNumbers: [recipient.phone] }]));
  await openApp(sender, '/transfer/contacts-sync');
  await page.getByRole('button', { name: 'Sincronizar contatos' }).click();
  await expect(page.getByText('1 contato usa a Ciranda')).toBeVisible();
  const recipientPage = await openSecondApp(recipient);
  await page.goto('/');

  await page.getByRole('button', { name: 'Transferir', exact: true }).click();
  await page.getByRole('button', { name: /^Jô/ }).click();
  await submitAmount(page, '3000', sender.pin);

  await expect(page.getByRole('heading', { name: 'Transferência feita' })).toBeVisible();
  await expect(page.getByText('Grátis')).toBeVisible();
  await page.getByRole('button', { name: 'Fechar' }).click();
  await expect(page.getByRole('button', { name: /João Pereira.*30,00/ })).toBeVisible();
  await expect(recipientPage.getByRole('button', { name: /^Marina Alves.*30,00/ })).toBeVisible();
  expect(await createApi(sender).getBalanceCents()).toBe(7_000);
  expect(await createApi(recipient).getBalanceCents()).toBe(3_000);
});

for (const { fault, heading, expectedBalanceCents } of [
  { fault: 'none', heading: 'Pix enviado', expectedBalanceCents: 7_000 },
  { fault: 'reject', heading: 'Pagamento não concluído', expectedBalanceCents: 10_000 },
]) {
  test(`a Pix that times out and then meets fault=${fault} leaves ${expectedBalanceCents} centavos`, async ({
    page,
    simulator,
    openApp,
    advanceClock,
    createApi,
  }) => {
    const user = await simulator.createUser({ balanceCents: 10_000 });
    await openApp(user, '/transfer');
    await sendUnansweredPix(page, simulator, user.pin);

    await simulator.post('/faults', { partner: 'pix', fault });
    await advanceClock({ minutes: 1 });
    await simulator.runPeriodicTasks();

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    expect(await createApi(user).getBalanceCents()).toBe(expectedBalanceCents);
  });
}

test('a bank account is paid under the name that the partner returns', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser({ balanceCents: 10_000 });
  await openApp(user, '/transfer');

  await page.getByRole('button', { name: 'Agência e conta' }).click();
  await page.getByText('Banco Buriti').click();
  await page.getByLabel('Agência', { exact: true }).fill('1204');
  await page.getByLabel('Conta com dígito').fill('45678-9');
  await page.getByLabel('CPF ou CNPJ de quem recebe').fill('52998224725');
  await page.getByRole('button', { name: 'Continuar' }).click();
  await expect(page.getByText('***.982.247-** · Banco Buriti')).toBeVisible();
  await submitAmount(page, '3000', user.pin);

  await expect(page.getByRole('heading', { name: 'Pix enviado' })).toBeVisible();
});

test('a money request turns paid on the open screen of its requester', async ({
  page,
  simulator,
  openApp,
  openSecondApp,
  createApi,
}) => {
  const requester = await simulator.createUser({ name: 'Marina Alves', balanceCents: 100 });
  const payer = await simulator.createUser({ name: 'João Pereira', balanceCents: 10_000 });
  await createApi(requester).post('/p2p', { phone: payer.phone, amountCents: 100, pin: requester.pin });
  await openApp(requester, '/transfer/requests/new');
  await page.getByRole('button', { name: 'João Pereira Conta Ciranda' }).click();
  await pressKeypad(page, '2500');
  await page.getByRole('button', { name: 'Enviar pedido' }).click();
  await expect(page.getByText('Aguardando')).toBeVisible();

  const payerPage = await openSecondApp(payer, '/transfer');
  await payerPage.getByText('A pagar').click();
  await payerPage.getByRole('button', { name: 'Pagar', exact: true }).click();
  await enterPin(payerPage, payer.pin);

  await expect(page.getByText('Pago', { exact: true })).toBeVisible();
  expect(await createApi(requester).getBalanceCents()).toBe(2_500);
});
