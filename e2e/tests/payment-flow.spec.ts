import { test as base, enterPin, expect, pressButton, pressKeypad, type TestUser } from '../support/fixtures';
import { createMerchant } from '../support/merchants';
import { dropPaymentResponses, WRONG_PIN } from '../support/payment';

const test = base.extend<{ user: TestUser; openReview: () => Promise<void> }>({
  user: ({ simulator }, use) => simulator.createUser({ balanceCents: 10_000 }).then(use),
  openReview: async ({ page, simulator, openApp, user }, use) => {
    const merchant = await createMerchant(simulator);
    await use(async () => {
      await openApp(user, `/m/${merchant.code}`);
      await pressKeypad(page, '3000');
      await pressButton(page, 'Continuar');
    });
  },
});

test('acceptance 12: five wrong PINs lock outgoing actions for 30 minutes', async ({
  page,
  user,
  openReview,
  advanceClock,
  createApi,
}) => {
  const transferButton = page.getByRole('button', { name: 'Transferir' });
  await openReview();

  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(page, WRONG_PIN);

  await expect(page.getByRole('timer')).toHaveText(/Tente de novo em (30:00|29:\d\d)/);
  await advanceClock({ minutes: 29 });
  await page.goto('/');
  await expect(transferButton).toBeDisabled();
  expect(await createApi(user).getBalanceCents()).toBe(10_000);

  await advanceClock({ minutes: 2 });
  await expect(transferButton).toBeEnabled();
  await openReview();
  await enterPin(page, user.pin);
  await expect(page.getByText('Pagamento feito')).toBeVisible();
});

test('a payment whose response was lost is resolved after a restart and paid once', async ({
  page,
  user,
  openReview,
  createApi,
}) => {
  await openReview();
  await dropPaymentResponses(page);
  await enterPin(page, user.pin);
  await expect(page.getByRole('heading', { name: 'Processando' })).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect(page.getByText('Pagamento feito')).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(7_000);
});
