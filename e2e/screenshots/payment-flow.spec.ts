import { capture } from '../support/capture';
import { enterPin, expect, pressButton, pressKeypad, test } from '../support/fixtures';
import { createMerchant } from '../support/merchants';
import { dropPaymentResponses, WRONG_PIN } from '../support/payment';

test('amount, review and PIN lock', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser({ balanceCents: 280_760 });
  await createApi(user).post('/accounts', { name: 'Viagem', kind: 'personal' });
  await openApp(user, `/m/${(await createMerchant(simulator)).code}`);
  await pressKeypad(page, '179099999');
  await capture(page, 'shortfall');
  for (let index = 0; index < 5; index += 1) await pressButton(page, 'Apagar');
  await capture(page, 'amount');

  await pressButton(page, 'Continuar');
  await enterPin(page, '271');
  await capture(page, 'review');
  await enterPin(page, '000');
  await expect(page.getByText('Senha incorreta')).toBeVisible();
  await capture(page, 'wrong-pin');
  for (let attempt = 0; attempt < 4; attempt += 1) await enterPin(page, WRONG_PIN);
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(page, 'pin-lock');
});

test('processing', async ({ page, simulator, openApp }) => {
  const user = await simulator.createUser({ balanceCents: 280_760 });
  await openApp(user, `/m/${(await createMerchant(simulator)).code}?amount=17.90`);
  await pressButton(page, 'Continuar');
  await dropPaymentResponses(page);
  await enterPin(page, user.pin);
  await expect(page.getByRole('heading', { name: 'Processando' })).toBeVisible();
  await capture(page, 'processing');
});
