import type { Page } from '@playwright/test';

import { capture } from '../support/capture';
import { enterPin, expect, pressKeypad, test } from '../support/fixtures';
import { CARLA_PHONE, DIEGO_PHONE, MARINA_PHONE } from '../support/seeded-users';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

test('cards', async ({ page, simulator, openApp }) => {
  const user = await simulator.signIn(MARINA_PHONE);
  await openApp(user, '/cards');
  await expect(page.getByText('Book Depot')).toBeAttached();
  await capture(page, 'cards');

  await pressButton(page, 'Ver dados');
  await enterPin(page, user.pin);
  await expect(page.getByText('Validade')).toBeVisible();
  await capture(page, 'credentials');

  await page.reload();
  await pressButton(page, /Book Depot/);
  await capture(page, 'foreign-purchase');
  await page.reload();
  await pressButton(page, /Loja Central/);
  await capture(page, 'declined-purchase');

  await page.goto('/cards');
  await pressButton(page, 'Limite');
  await pressKeypad(page, '80000');
  await capture(page, 'limit');
});

test('card options', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/cards');
  await pressButton(page, 'Opções do cartão');
  await capture(page, 'options');
  await pressButton(page, 'Cancelar cartão');
  await capture(page, 'cancel');

  await page.goto('/cards/by-account');
  await expect(page.getByText('Lucas Alves')).toBeVisible();
  await capture(page, 'by-account');

  await page.goto('/cards/new?kind=physical');
  await expect(page.getByText('Endereço de entrega')).toBeAttached();
  await capture(page, 'new-card');
});

test('delivery', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(CARLA_PHONE), '/cards');
  await expect(page.getByText('Rastreio')).toBeAttached();
  await capture(page, 'delivery');

  await pressButton(page, 'Ativar cartão');
  await page.getByLabel('4 últimos números').fill('48');
  await capture(page, 'activation');
});

test('frozen card with a shortfall', async ({ page, simulator, openApp, openConsole }) => {
  await openApp(await simulator.signIn(DIEGO_PHONE), '/cards');
  await pressButton(page, 'Congelar');
  await expect(page.getByText('Cartão congelado.')).toBeVisible();
  await expect(page.getByText('Cartão congelado.')).toBeHidden();
  await capture(page, 'frozen');

  await capture(await openConsole('/console/shortfalls'), 'console-shortfalls');
});

test('no cards', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.createUser({ status: 'pending_review' }), '/cards');
  await expect(page.getByText('Nenhum cartão ainda')).toBeVisible();
  await capture(page, 'empty-pending');
});

test('sub-accounts', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE));
  await page
    .getByRole('button', { name: /^Viagem/ })
    .first()
    .click();
  await expect(page.getByText('Meta de R$')).toBeVisible();
  await capture(page, 'goal');

  await pressButton(page, 'Excluir');
  await capture(page, 'delete-not-empty');
  await pressButton(page, 'Cancelar');
  await pressButton(page, 'Retirar');
  await pressKeypad(page, '15000');
  await capture(page, 'withdraw');

  await page.goto('/accounts/new');
  await page.getByLabel('Nome', { exact: true }).fill('Notebook novo');
  await page.getByLabel('Valor da meta').fill('4.200');
  await page.getByRole('checkbox', { name: '1 ano' }).click();
  await capture(page, 'new-sub-account');
});

test('family sub-account with a reserved purchase', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser({ balanceCents: 50_000 });
  await openApp(user, '/accounts/new');
  await page.getByRole('switch', { name: 'Criar cartão virtual' }).click();
  await page.getByRole('radio', { name: 'Família' }).click();
  await page.getByLabel('Nome', { exact: true }).fill('Lucas Alves');
  await capture(page, 'new-family');

  await pressButton(page, 'Criar subconta');
  await pressButton(page, 'Guardar');
  await pressKeypad(page, '20000');
  await capture(page, 'deposit');
  await pressButton(page, 'Guardar');
  await expect(page.getByText('Lucas Alves · Ativo')).toBeVisible();
  const { items } = await createApi(user).get<{ items: [{ id: string }] }>('/cards');
  await simulator.post('/cards/purchases', { cardId: items[0].id, amountCents: 5_000 });
  await pressButton(page, 'Excluir');
  await expect(page.getByText('Ainda não dá para excluir')).toBeVisible();
  await capture(page, 'delete-held');
});

test('active physical card', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser();
  const api = createApi(user);
  const { address: deliveryAddress } = await api.get<{ address: object }>('/me');
  const order = { accountId: user.mainAccountId, kind: 'physical', holderName: 'Marina Alves', deliveryAddress };
  const { id: cardId } = await api.post<{ id: string }>('/cards', order);
  const { last4 } = await simulator.post<{ last4: string }>('/cards/shipments', { cardId });
  await api.post(`/cards/${cardId}/activation`, { last4, pin: user.pin });

  await openApp(user, '/cards');
  await pressButton(page, 'Senha do chip');
  await enterPin(page, user.pin);
  await expect(page.getByText('Senha para digitar na maquininha')).toBeVisible();
  await capture(page, 'chip-pin');

  await page.reload();
  await pressButton(page, 'Opções do cartão');
  await capture(page, 'physical-options');
  await pressButton(page, /Pedir segunda via/);
  await expect(page.getByText('Endereço de entrega')).toBeAttached();
  await capture(page, 'replacement');
});

test('reached goal with a long name and a large amount', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser({ balanceCents: 999_999_999 });
  const api = createApi(user);
  const { id } = await api.post<{ id: string }>('/accounts', {
    name: 'Entrada do apartamento em Florianópolis',
    kind: 'goal',
    goalCents: 900_000_000,
    cardHolderName: 'Maria Auxiliadora Carvalho',
  });
  const movement = { sourceAccountId: user.mainAccountId, destinationAccountId: id, amountCents: 999_999_999 };
  await api.post('/accounts/transfers', movement);
  for (const holderName of ['Assinaturas', 'Viagens'])
    await api.post('/cards', { accountId: id, kind: 'virtual', holderName });

  await openApp(user, `/accounts/${id}`);
  await expect(page.getByText('Meta alcançada!')).toBeVisible();
  await capture(page, 'goal-reached');

  await page.goto('/cards/by-account');
  await expect(page.getByText('Viagens')).toBeVisible();
  await capture(page, 'card-stack');
});
