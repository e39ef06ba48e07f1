import { enterPin, expect, pressKeypad, test } from '../support/fixtures';
import { createSupportRequest, fundSupportRequest, repaySupportRequest } from '../support/peer-support';

test('acceptance 9: R$ 1.200 over 12 installments at 0% shows each as R$ 100', async ({
  page,
  request,
  simulator,
  openApp,
}) => {
  const requester = await simulator.createUser();
  await repaySupportRequest(request, requester);
  await repaySupportRequest(request, requester);
  await openApp(requester, '/support?tab=ask');

  await page.getByLabel('De quanto você precisa?').fill('1.200');
  await page.getByLabel('Para quê?').fill('Bicicleta de entregas');
  await page.getByRole('checkbox', { name: '12x' }).click();
  await page.getByRole('button', { name: 'Continuar' }).click();
  await page.getByRole('button', { name: 'Aceitar e publicar' }).click();
  await enterPin(page, requester.pin);

  await expect(page.getByText('Ninguém apoiou ainda')).toBeVisible();
  await expect(page.getByText('0% ao mês')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: /R\$\s100,00/ })).toHaveCount(12);
});

test('acceptance 10: shares of R$ 300 and R$ 700 activate a request and credit R$ 1.000', async ({
  page,
  request,
  simulator,
  openApp,
  openSecondApp,
  createApi,
}) => {
  const requester = await simulator.createUser({ name: 'Rosa Oliveira' });
  const supporter = await simulator.createUser({ balanceCents: 30_000 });
  const requestId = await createSupportRequest(request, requester, 100_000);
  await fundSupportRequest(request, requestId, [30_000, 25_000, 15_000]);
  const requesterPage = await openSecondApp(requester, '/support?tab=ask');
  await expect(requesterPage.getByText('3 pessoas apoiaram')).toBeVisible();
  await openApp(supporter, `/support/requests/${requestId}`);

  await page.getByRole('button', { name: 'Apoiar Rosa' }).click();
  await pressKeypad(page, '30000');
  await page.getByRole('button', { name: 'Continuar' }).click();
  await enterPin(page, supporter.pin);

  await expect(requesterPage.getByText('Em dia', { exact: true })).toBeVisible();
  expect(await createApi(requester).getBalanceCents()).toBe(100_000);
});
