import { enterPin, expect, pressKeypad, test } from '../support/fixtures';

type Card = { id: string; status: string };

const buildCardOrder = (accountId: string) => ({ accountId, kind: 'virtual', holderName: 'Marina Alves' });

test('acceptance 6: a goal shows its progress and is deleted only once empty', async ({
  page,
  simulator,
  openApp,
  createApi,
}) => {
  const user = await simulator.createUser({ balanceCents: 50_000 });
  await openApp(user);

  await page.getByRole('button', { name: 'Criar', exact: true }).click();
  await page.getByLabel('Nome', { exact: true }).fill('Trip');
  await page.getByLabel('Valor da meta').fill('1.000');
  await page.getByRole('button', { name: 'Criar subconta' }).click();
  await page.getByRole('button', { name: 'Guardar' }).click();
  await pressKeypad(page, '20000');
  await page.getByRole('button', { name: 'Guardar' }).click();
  await expect(page.getByText('20%', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Excluir', exact: true }).click();
  await expect(page.getByText('Esvazie antes de excluir')).toBeVisible();
  await page.getByRole('button', { name: 'Mover tudo para a conta principal' }).click();
  // The same button now deletes, and it ignores a press that could be a double tap.
  await page.getByRole('button', { name: 'Excluir subconta' }).click({ delay: 400 });

  await expect(page.getByText('Subconta excluída.')).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await createApi(user).getBalanceCents()).toBe(50_000);
});

test('acceptance 7: a purchase over the monthly limit is refused with a notice', async ({
  page,
  simulator,
  openApp,
  createApi,
}) => {
  const user = await simulator.createUser({ balanceCents: 50_000 });
  const card = await createApi(user).post<Card>('/cards', buildCardOrder(user.mainAccountId));
  await openApp(user, '/cards');

  await page.getByRole('button', { name: 'Limite', exact: true }).click();
  await pressKeypad(page, '10000');
  await page.getByRole('button', { name: 'Salvar limite' }).click();
  await expect(page.getByRole('progressbar', { name: /Gasto em/ })).toBeVisible();
  const reply = await simulator.post('/cards/purchases', { cardId: card.id, amountCents: 12_000 });

  expect(reply).toMatchObject({ isApproved: false, declineReason: 'limit_exceeded' });
  await expect(page.getByText(/Compra de R\$\s120,00 recusada/)).toBeVisible();
  await expect(page.getByText('Limite mensal excedido')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Aumentar limite' })).toBeVisible();
  expect(await createApi(user).getBalanceCents()).toBe(50_000);
});

test('acceptance 8: a physical card can be requested only after approval', async ({
  page,
  simulator,
  openApp,
  createApi,
}) => {
  const user = await simulator.createUser({ status: 'pending_review' });
  await openApp(user, '/cards');
  const requestButton = page.getByRole('button', { name: 'Pedir cartão físico' });
  await expect(requestButton).toBeDisabled();

  await simulator.approveUser(user.phone);
  await requestButton.click();
  await expect(page.getByText('Endereço de entrega')).toBeVisible();
  await requestButton.click();

  await expect(page.getByRole('img', { name: /Físico, Solicitado/ })).toBeVisible();
  expect(await createApi(user).get('/cards')).toMatchObject({ items: [{ kind: 'physical', status: 'requested' }] });
});

test('a shipped card is activated with its last digits and the PIN', async ({
  page,
  simulator,
  openApp,
  createApi,
}) => {
  const user = await simulator.createUser();
  const { address } = await createApi(user).get<{ address: object }>('/me');
  await createApi(user).post('/cards', buildCardOrder(user.mainAccountId));
  const order = { ...buildCardOrder(user.mainAccountId), kind: 'physical', deliveryAddress: address };
  const card = await createApi(user).post<Card>('/cards', order);
  const { last4 } = await simulator.post<{ last4: string }>('/cards/shipments', { cardId: card.id });
  await openApp(user, `/cards?cardId=${card.id}`);

  await page.getByRole('button', { name: 'Ativar cartão' }).click();
  await page.getByLabel('4 últimos números').fill(last4);
  await page.getByRole('button', { name: 'Continuar' }).click();
  await enterPin(page, user.pin);

  await expect(page.getByRole('img', { name: `Físico •••• ${last4}, Ativo` })).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: 'Senha do chip' })).toBeVisible();
});

test('a new card is selected in the carousel', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser();
  await createApi(user).post('/cards', buildCardOrder(user.mainAccountId));
  await openApp(user, '/cards');

  await page.getByRole('button', { name: 'Novo cartão' }).click();
  await page.getByLabel('Nome no cartão').fill('Assinaturas');
  await page.getByRole('button', { name: 'Criar cartão virtual' }).click();

  await expect(page.getByRole('img', { name: /Virtual •••• \d{4}, .*Assinaturas/ })).toBeInViewport({ ratio: 0.9 });
});
