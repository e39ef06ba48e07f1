import type { Page } from '@playwright/test';

import type { OperatorLogin } from './simulator';

export async function signInToConsole(page: Page, { email, password, totp }: OperatorLogin): Promise<void> {
  await page.goto('/console/sign-in');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Senha').fill(password);
  await page.getByLabel('Código do autenticador').fill(totp);
  await page.getByRole('button', { name: 'Entrar' }).click();
  await page.getByRole('button', { name: 'Sair' }).waitFor();
}
