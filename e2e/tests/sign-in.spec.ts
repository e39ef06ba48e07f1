import type { Page } from '@playwright/test';

import { enterPin, expect, fillFields, getHeading, pressButton, test } from '../support/fixtures';
import { completeRegistration, NEW_PIN, submitPhotosAndPin, takePhoto, verifyPhone } from '../support/onboarding';

async function openReview(consolePage: Page, name: string): Promise<void> {
  await consolePage.getByRole('link', { name }).click();
}

test('acceptance 1: a new user registers, waits for the review and cannot transfer', async ({
  page,
  simulator,
  createApi,
}) => {
  const phone = '+5581998760001';
  await page.goto('/');
  await pressButton(page, 'Entrar com meu celular');
  await verifyPhone(page, simulator, phone);

  await completeRegistration(page, { name: 'Joana Ferreira', cpf: '52998224725' });

  await expect(getHeading(page, 'Cadastro em análise')).toBeVisible();
  expect(await createApi(await simulator.signIn(phone)).get('/me')).toMatchObject({ status: 'pending_review' });
  await pressButton(page, 'Conhecer o app');
  await expect(page.getByRole('button', { name: 'Transferir' })).toBeDisabled();
});

test("an operator's approval reaches the open app", async ({ page, simulator, openApp, openConsole }) => {
  await openApp(
    await simulator.createUser({ name: 'Beatriz Tavares', status: 'pending_review' }),
    '/registration/status',
  );
  await expect(getHeading(page, 'Cadastro em análise')).toBeVisible();
  const consolePage = await openConsole('/console/registrations');

  await openReview(consolePage, 'Beatriz Tavares');
  await pressButton(consolePage, 'Aprovar');

  await pressButton(page, 'Ir para minha conta');
  await expect(page.getByRole('button', { name: 'Transferir' })).toBeEnabled();
});

test('a rejected user reads the reason and resubmits', async ({ page, simulator, openApp, openConsole }) => {
  await openApp(
    await simulator.createUser({ name: 'Caio Monteiro', status: 'pending_review' }),
    '/registration/status',
  );
  const consolePage = await openConsole('/console/registrations');
  await openReview(consolePage, 'Caio Monteiro');
  await consolePage.getByLabel('Motivo da recusa').fill('A selfie está escura.');
  await pressButton(consolePage, 'Recusar');
  await expect(page.getByRole('status').getByText('A selfie está escura.')).toBeVisible();

  await pressButton(page, 'Corrigir e reenviar');
  await pressButton(page, 'Continuar');
  await expect(getHeading(page, 'Onde você mora?')).toBeVisible();
  await pressButton(page, 'Continuar');
  await submitPhotosAndPin(page);

  await expect(getHeading(page, 'Cadastro em análise')).toBeVisible();
});

test('a link opened while signed out continues after the sign-in', async ({ page, simulator }) => {
  const user = await simulator.createUser();
  await page.goto('/profile/devices');

  await pressButton(page, 'Entrar com meu celular');
  await verifyPhone(page, simulator, user.phone);
  await enterPin(page, user.pin);

  await expect(getHeading(page, 'Aparelhos conectados')).toBeVisible();
});

test('a user who changed number recovers the account', async ({ page, simulator, openConsole }) => {
  const user = await simulator.createUser({ name: 'Denise Prado', balanceCents: 12_300 });
  const newPhone = '+5581998760002';
  await page.goto('/recovery');
  await pressButton(page, 'Começar');
  await verifyPhone(page, simulator, newPhone);
  await fillFields(page, { CPF: user.cpf });
  await pressButton(page, 'Continuar');
  await submitPhotosAndPin(page);
  await pressButton(page, 'Concluir');
  const consolePage = await openConsole('/console/recoveries');
  await openReview(consolePage, 'Denise Prado');
  await pressButton(consolePage, 'Aprovar');
  // A second code for the same number needs the resend interval to pass.
  await simulator.post('/clock', { minutes: 2 });

  await pressButton(page, 'Entrar com meu celular');
  await verifyPhone(page, simulator, newPhone);
  await enterPin(page, NEW_PIN);

  await expect(page.getByLabel(/^R\$\s123,00$/)).toBeVisible();
});

test('the new owner of a recycled number registers', async ({ page, simulator }) => {
  const previousOwner = await simulator.createUser();
  await page.goto('/sign-in');
  await verifyPhone(page, simulator, previousOwner.phone);

  await pressButton(page, 'Esta conta não é minha');
  await pressButton(page, 'Abrir minha conta');
  await completeRegistration(page, { name: 'Elias Moura', cpf: '16899535009' });

  await expect(getHeading(page, 'Cadastro em análise')).toBeVisible();
});

test('a gallery file that is not an image is refused at its step', async ({ page, simulator }) => {
  const user = await simulator.createUser();
  await page.goto('/recovery');
  await pressButton(page, 'Começar');
  await verifyPhone(page, simulator, user.phone);
  await fillFields(page, { CPF: user.cpf });
  await pressButton(page, 'Continuar');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Escolher da galeria');
  await (await fileChooser).setFiles({ name: 'rg.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await pressButton(page, 'Usar esta foto');
  await takePhoto(page);
  await enterPin(page, NEW_PIN);
  await enterPin(page, NEW_PIN);

  await expect(getHeading(page, 'Fotografe seu documento')).toBeVisible();
  await expect(page.getByText(/Não conseguimos abrir esta foto/)).toBeVisible();
});
