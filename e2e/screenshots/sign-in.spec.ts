import { capture } from '../support/capture';
import { enterPin, expect, fillFields, pressButton, setDevSetting, test } from '../support/fixtures';
import {
  ADDRESS_FIELDS,
  enterSmsCode,
  NEW_PIN,
  requestSmsCode,
  submitPhotosAndPin,
  verifyPhone,
} from '../support/onboarding';

test('registration', async ({ page, simulator }) => {
  const phone = '+5581998760001';
  await page.goto('/');
  await expect(page.getByText('Entrar com meu celular')).toBeVisible();
  await capture(page, 'welcome');
  await pressButton(page, 'Entrar com meu celular');
  await capture(page, 'phone');
  await requestSmsCode(page, phone);
  await page.getByLabel('Código de 6 dígitos').fill('731');
  await capture(page, 'code');
  await enterSmsCode(page, simulator, phone);

  await fillFields(page, { 'Nome completo': 'Joana Ferreira', CPF: '52998224726', 'Data de nascimento': '23041990' });
  await capture(page, 'personal-data');
  await fillFields(page, { CPF: '52998224725' });
  await pressButton(page, 'Continuar');
  await fillFields(page, ADDRESS_FIELDS);
  await capture(page, 'address');
  await pressButton(page, 'Continuar');
  await capture(page, 'document');
  await pressButton(page, 'Tirar foto');
  await pressButton(page, 'Usar esta foto');
  await pressButton(page, 'Tirar foto');
  await expect(page.getByText('Usar esta foto')).toBeVisible();
  await capture(page, 'selfie');
  await pressButton(page, 'Usar esta foto');
  await enterPin(page, '123456');
  await capture(page, 'new-pin');
  await enterPin(page, NEW_PIN);
  await enterPin(page, NEW_PIN);

  await expect(page.getByRole('heading', { name: 'Cadastro em análise' })).toBeVisible();
  await capture(page, 'waiting');
  await simulator.post('/users/approvals', { phone });
  await expect(page.getByRole('heading', { name: 'Tudo pronto, Joana!' })).toBeVisible();
  await capture(page, 'approved');
});

test('sign-in PIN and recovery', async ({ page, simulator }) => {
  const user = await simulator.createUser();
  await page.goto('/sign-in');
  await verifyPhone(page, simulator, user.phone);
  await enterPin(page, '000111');
  await expect(page.getByText('Senha incorreta')).toBeVisible();
  await capture(page, 'pin');
  await pressButton(page, 'Esta conta não é minha');
  await capture(page, 'recycled-number');
  await pressButton(page, 'Cancelar');

  await pressButton(page, 'Esqueci minha senha');
  await capture(page, 'recovery');
  await pressButton(page, 'Começar');
  await fillFields(page, { CPF: user.cpf });
  await pressButton(page, 'Continuar');
  await submitPhotosAndPin(page);
  await expect(page.getByText('Pedido enviado')).toBeVisible();
  await capture(page, 'recovery-sent');
});

for (const [status, phone] of Object.entries({ rejected: '+5511987650012', blocked: '+5511987650013' })) {
  test(`${status} user`, async ({ page, openApp, simulator }) => {
    await openApp(await simulator.signIn(phone), '/registration/status');
    await expect(page.getByText('Motivo', { exact: true })).toBeVisible();
    await capture(page, status);
  });
}

test('app lock', async ({ page, openApp, simulator }) => {
  await setDevSetting(page, 'localAuthentication', 'denied');
  await openApp(await simulator.createUser());
  await expect(page.getByRole('button', { name: 'Desbloquear' })).toBeEnabled();
  await capture(page, 'app-lock');
});
