import { capture } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { CARLA_PHONE, MARINA_PHONE } from '../support/seeded-users';

test('threads and conversations', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/chat');
  await expect(page.getByText('Resolvida')).toBeVisible();
  await capture(page, 'threads');

  await page.getByRole('button', { name: 'Nova conversa' }).click();
  await expect(page.getByText('Qual é o assunto?')).toBeInViewport();
  await capture(page, 'subjects');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /Pix agendado/ }).click();
  await expect(page.getByTestId('chat-message')).toHaveCount(4);
  await capture(page, 'conversation');
});

test('attached withdrawal', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(CARLA_PHONE), '/chat');
  await page.getByRole('button', { name: /O dinheiro não saiu/ }).click();
  await expect(page.getByText(/Recebemos sua mensagem/)).toBeVisible();
  await capture(page, 'attachment');
});

test('first conversation, refused and offline', async ({ page, context, simulator, openApp }) => {
  await openApp(await simulator.createUser(), '/chat');
  await expect(page.getByText('Como podemos ajudar?')).toBeVisible();
  await capture(page, 'empty');

  await page.getByRole('button', { name: 'Senha e segurança' }).click();
  await expect(page.getByText('Conte o que aconteceu')).toBeVisible();
  await capture(page, 'new');

  const composer = page.getByRole('textbox', { name: 'Mensagem' });
  const refusal = { code: 'chat_too_many_open_threads', message: 'Você já tem muitas conversas abertas.', details: {} };
  await page.route(`${API_URL}/chat`, (route) => route.fulfill({ status: 409, json: refusal }));
  await composer.fill('Recebi um SMS estranho pedindo minha senha.');
  await page.getByRole('button', { name: 'Enviar' }).click();
  await expect(page.getByText(/^Não enviada\./)).toBeVisible();
  await context.setOffline(true);
  await composer.fill('Não respondi nada. Preciso trocar a senha?');
  await page.getByRole('button', { name: 'Enviar' }).click();
  await composer.fill('O número que mandou a mensagem termina em 4410 e dizia ser do banco.');
  await capture(page, 'unsent');
});
