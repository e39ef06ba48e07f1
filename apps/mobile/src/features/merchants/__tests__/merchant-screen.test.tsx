import {
  buildMerchant,
  buildMerchantPayment,
  directory,
  MERCHANT_CODE,
  MERCHANT_LINK,
} from '@test/fake-api/handlers/merchants';
import { advanceTime, fakeApi, pressButton, renderApp } from '@test/index';
import { screen } from '@testing-library/react-native';

const route = `/merchants/${MERCHANT_CODE}`;

it("shows the user's total, net of refunds", async () => {
  directory.payments = [buildMerchantPayment({ amountCents: 2_000, refundedCents: 500 }), buildMerchantPayment()];

  await renderApp({ route });

  expect(screen.getByText('Total de 2 pagamentos')).toBeOnTheScreen();
  expect(screen.getByText('R$ 32,90')).toBeOnTheScreen();
});

it.each([
  { refundedCents: 500, expectedText: /R\$ 5,00 estornados/ },
  { refundedCents: 1_790, expectedText: /Estornado$/ },
])('marks a payment with $refundedCents centavos refunded', async ({ refundedCents, expectedText }) => {
  directory.payments = [buildMerchantPayment({ amountCents: 1_790, refundedCents })];

  await renderApp({ route });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("opens a payment's receipt", async () => {
  const payment = buildMerchantPayment();
  directory.payments = [payment];
  const app = await renderApp({ route });

  await pressButton(/Hoje/);

  expect(app.getPathname()).toBe(`/receipt/${payment.transactionId}`);
});

it('shows an empty state without payments', async () => {
  await renderApp({ route });

  expect(screen.getByText('Nenhum pagamento aqui ainda')).toBeOnTheScreen();
});

it('starts a payment', async () => {
  const app = await renderApp({ route });

  await pressButton('Pagar');

  expect(app.getPathname()).toBe(`/m/${MERCHANT_CODE}`);
});

it("shares the merchant's link", async () => {
  const app = await renderApp({ route });

  await pressButton(/Mostre para outra pessoa pagar/);
  await pressButton('Compartilhar');

  expect(app.services.sharing.shareText).toHaveBeenCalledWith(`Pague Padaria Aurora pela Ciranda: ${MERCHANT_LINK}`);
});

it('saves a favorite', async () => {
  await renderApp({ route });

  await pressButton('Adicionar às favoritas');
  await advanceTime(50);

  expect(directory.favoriteCodes).toContain(MERCHANT_CODE);
  expect(screen.getByRole('button', { name: 'Remover das favoritas' })).toBeOnTheScreen();
});

it('undoes a favorite that failed to save', async () => {
  fakeApi.fail('put', '/merchants/{code}/favorite', 'serverError');
  await renderApp({ route });

  await pressButton('Adicionar às favoritas');
  await advanceTime(50);

  expect(screen.getByRole('button', { name: 'Adicionar às favoritas' })).toBeOnTheScreen();
});

it('disables Pay for a merchant without accreditation', async () => {
  directory.merchants = [buildMerchant({ isAccredited: false })];

  await renderApp({ route });

  expect(screen.getByRole('button', { name: 'Pagar' })).toBeDisabled();
});

it('disables Pay while offline', async () => {
  await renderApp({ route, isOnline: false });

  expect(screen.getByRole('button', { name: 'Pagar' })).toBeDisabled();
});

it('explains an unknown code', async () => {
  await renderApp({ route: '/merchants/A1R0R9' });

  expect(screen.getByText('Loja não encontrada')).toBeOnTheScreen();
});
