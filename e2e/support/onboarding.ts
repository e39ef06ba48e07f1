import type { Page } from '@playwright/test';

import { enterPin, fillFields, pressButton } from './app-page';
import type { Simulator } from './simulator';

export const NEW_PIN = '482915';

export const ADDRESS_FIELDS = {
  CEP: '50030230',
  Rua: 'Rua da Aurora',
  Número: '325',
  Bairro: 'Boa Vista',
  Cidade: 'Recife',
  UF: 'pe',
};

export async function requestSmsCode(page: Page, phone: string): Promise<void> {
  await fillFields(page, { 'Celular com DDD': phone });
  await pressButton(page, 'Receber código');
  await page.getByLabel('Código de 6 dígitos').waitFor();
}

export async function enterSmsCode(page: Page, simulator: Simulator, phone: string): Promise<void> {
  await page.getByLabel('Código de 6 dígitos').fill(await simulator.getSmsCode(phone));
}

export async function verifyPhone(page: Page, simulator: Simulator, phone: string): Promise<void> {
  await requestSmsCode(page, phone);
  await enterSmsCode(page, simulator, phone);
}

export async function takePhoto(page: Page): Promise<void> {
  await pressButton(page, 'Tirar foto');
  await pressButton(page, 'Usar esta foto');
}

/** Completes the document, selfie and PIN steps that registration and recovery share. */
export async function submitPhotosAndPin(page: Page): Promise<void> {
  await takePhoto(page);
  await takePhoto(page);
  await enterPin(page, NEW_PIN);
  await enterPin(page, NEW_PIN);
}

export async function completeRegistration(page: Page, applicant: { name: string; cpf: string }): Promise<void> {
  await fillFields(page, { 'Nome completo': applicant.name, CPF: applicant.cpf, 'Data de nascimento': '23041990' });
  await pressButton(page, 'Continuar');
  await fillFields(page, ADDRESS_FIELDS);
  await pressButton(page, 'Continuar');
  await submitPhotosAndPin(page);
}
