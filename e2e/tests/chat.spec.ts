import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Mensagem' }).fill(text);
  await page.getByRole('button', { name: 'Enviar' }).click();
}

test('acceptance 11: an offline message is queued and then sent, and Pay is disabled offline', async ({
  page,
  context,
  simulator,
  openApp,
}) => {
  await openApp(await simulator.createUser({ balanceCents: 10_000 }), '/chat');
  await expect(page.getByText('Como podemos ajudar?')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Início' }).click();
  await expect(page.getByRole('button', { name: 'Pagar', exact: true })).toBeDisabled();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Outro assunto' }).click();
  await sendMessage(page, 'Estou sem sinal');
  await expect(page.getByTestId('chat-message')).toContainText('Na fila');

  await context.setOffline(false);
  await expect(page.getByTestId('chat-message')).toContainText('Enviada');
});

test('an agent and a user see each other’s messages without a reload', async ({
  page,
  simulator,
  openApp,
  openConsole,
}) => {
  const user = await simulator.createUser({ name: 'Teresa Quintana', status: 'pending_review' });
  const consolePage = await openConsole('/console/chat', 'agent');
  await openApp(user, '/chat');
  await page.getByRole('button', { name: 'Meu cadastro' }).click();
  await sendMessage(page, 'Quanto tempo leva a análise?');

  await consolePage.getByRole('link', { name: user.name }).click();
  await consolePage.getByLabel('Resposta').fill('Até um dia útil, Teresa.');
  await sendMessage(page, 'Enviei hoje cedo.');
  await expect(consolePage.getByRole('log')).toContainText('Enviei hoje cedo.');
  await consolePage.getByRole('button', { name: 'Enviar' }).click();
  await expect(page.getByTestId('chat-message').first()).toContainText('Até um dia útil, Teresa.');

  await consolePage.getByRole('button', { name: 'Resolver' }).click();
  await expect(page.getByText(/Conversa resolvida/)).toBeVisible();
});

test('cash that did not come out is disputed from the chat and refunded', async ({
  page,
  simulator,
  createApi,
  openApp,
  openConsole,
}) => {
  const user = await simulator.createUser({ name: 'Otávio Brandão', balanceCents: 10_000 });
  const api = createApi(user);
  const { transactionId } = await api.post<{ transactionId: string }>('/withdrawals', {
    amountCents: 4_000,
    pin: user.pin,
  });
  const { code } = await api.get<{ code: string }>('/withdrawals/current');
  const { reference } = await simulator.post<{ reference: string }>('/withdrawals/confirm', {
    phone: user.phone,
    code,
    amountCents: 4_000,
  });
  await openApp(user, `/receipt/${transactionId}`);
  await page.getByRole('button', { name: 'Não recebi o dinheiro' }).click();
  await sendMessage(page, 'Não saiu nenhuma nota.');

  const consolePage = await openConsole('/console/chat', 'agent');
  await consolePage.getByRole('link', { name: user.name }).click();
  await consolePage.getByRole('button', { name: 'Contestar saque' }).click();
  await page.getByRole('button', { name: 'Voltar' }).click();
  await expect(page.getByText('Contestação em análise')).toBeVisible();
  await simulator.post('/withdrawals/reverse', { reference });

  await expect(consolePage.getByText('Valor devolvido')).toBeVisible();
  expect(await api.getBalanceCents()).toBe(10_000);
});
