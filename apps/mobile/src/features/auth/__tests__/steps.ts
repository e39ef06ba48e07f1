import { ONE_TIME_CODE } from '@test/fake-api/handlers/identity';
import { advanceTime, enterPin, fillFields, pressButton } from '@test/index';

import { setVerification } from '../lib/verification-store';

beforeEach(() => setVerification(null));

export const NEW_PIN = '905172';
export const PERSONAL_DATA = {
  'Nome completo': 'Joana Ferreira',
  CPF: '52998224725',
  'Data de nascimento': '23041990',
};
const ADDRESS = {
  CEP: '50030230',
  Rua: 'Rua da Aurora',
  Número: '325',
  Bairro: 'Boa Vista',
  Cidade: 'Recife',
  UF: 'pe',
};

export async function requestCode(phone = '11987654321') {
  await fillFields({ 'Celular com DDD': phone });
  await pressButton('Receber código');
  await advanceTime(1);
}

export async function enterCode(code = ONE_TIME_CODE) {
  await fillFields({ 'Código de 6 dígitos': code });
  await advanceTime(1);
}

export async function verifyPhone() {
  await requestCode();
  await enterCode();
}

export async function submitFields(valuesByLabel: Record<string, string>) {
  await fillFields(valuesByLabel);
  await pressButton('Continuar');
}

export async function submitPersonalDataAndAddress() {
  await submitFields(PERSONAL_DATA);
  await submitFields(ADDRESS);
}

export async function takePhoto() {
  await pressButton('Tirar foto');
  await pressButton('Usar esta foto');
}

export async function createPin() {
  await enterPin(NEW_PIN);
  await enterPin(NEW_PIN);
  await advanceTime(100);
}

export async function submitPhotosAndPin() {
  await takePhoto();
  await takePhoto();
  await createPin();
}
