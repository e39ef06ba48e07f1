import type { Page } from '@playwright/test';

import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';

async function openLink(page: Page, name: string): Promise<void> {
  await page.getByRole('link', { name }).first().click();
  await page.waitForLoadState();
}

test('registrations and recoveries', async ({ openConsole }) => {
  const page = await openConsole('/console/registrations');
  await capture(page, 'registrations');
  await openLink(page, 'Paulo Nogueira');
  await capture(page, 'registration');

  await openLink(page, 'Cadastros');
  await page
    .getByRole('row', { name: /Número reciclado/ })
    .getByRole('link')
    .click();
  await expect(page.getByRole('checkbox')).toBeVisible();
  await capture(page, 'registration-recycled-number');

  await page.goto('/console/registrations?status=rejected');
  await openLink(page, 'Renata Dias');
  await capture(page, 'registration-rejected');

  await openLink(page, 'Recuperações');
  await capture(page, 'recoveries');
  await page.getByRole('table').getByRole('link').first().click();
  await expect(page.getByText('Fotos do cadastro')).toBeVisible();
  await capture(page, 'recovery');
});

test('chat, as an agent', async ({ openConsole }) => {
  const page = await openConsole('/console/chat', 'agent');
  await capture(page, 'chat-queue');
  await openLink(page, 'Carla Souza');
  await capture(page, 'chat-cash-thread');
  await page.goto('/console/chat?queue=answered');
  await openLink(page, 'Marina Alves');
  await capture(page, 'chat-thread');

  await page.goto('/console/users');
  await capture(page, 'forbidden');
});

test('users, suspense account, audit log and sign-in', async ({ openConsole }) => {
  const page = await openConsole('/console/users');
  await capture(page, 'users');
  await page.goto('/console/users?q=bruno+teixeira');
  await openLink(page, 'Bruno Teixeira');
  await capture(page, 'user-blocked');
  await page.getByRole('link', { name: 'Voltar' }).click();
  await page.getByRole('searchbox').fill('(11) 98765-4321');
  await page.getByRole('button', { name: 'Buscar' }).click();
  await expect(page.getByRole('heading', { name: 'Marina Alves' })).toBeVisible();
  await capture(page, 'user');

  await openLink(page, 'Conta transitória');
  await capture(page, 'suspense');
  await openLink(page, 'Auditoria');
  await capture(page, 'audit');

  await page.getByRole('button', { name: 'Sair' }).click();
  await expect(page.getByRole('heading', { name: 'Entrar no console' })).toBeVisible();
  await capture(page, 'sign-in');
});
