import { buildMerchant, buildMerchantPayment, directory, MERCHANT_CODE } from '@test/fake-api/handlers/merchants';
import {
  advanceTime,
  bank,
  buildAccount,
  buildMainAccount,
  confirmPayment,
  emitRefetch,
  enterPin,
  fakeApi,
  pressButton,
  pressKeypad,
  renderApp,
} from '@test/index';
import { fireEvent, screen } from '@testing-library/react-native';

const CHECKOUT_ROUTE = '/merchants/{code}/checkout';

function renderCheckout(query = '', options = {}) {
  return renderApp({ route: `/m/${MERCHANT_CODE}${query}`, balanceCents: 10_000, ...options });
}

it("shows the server's name, CNPJ, category and accreditation", async () => {
  await renderCheckout('?name=Outra');

  expect(screen.getByText('Padaria Aurora')).toBeOnTheScreen();
  expect(screen.getByText('Alimentação · CNPJ 11.222.333/0001-81')).toBeOnTheScreen();
  expect(screen.getByText('Credenciada')).toBeOnTheScreen();
});

it('pays a typed amount and opens the receipt', async () => {
  const app = await renderCheckout();

  await pressKeypad('1790');
  await confirmPayment();

  expect(bank.accounts[0]?.balanceCents).toBe(8_210);
  expect(app.getPathname()).toBe(`/receipt/${directory.payments[0]?.transactionId}`);
});

it("makes the link's amount read-only", async () => {
  await renderCheckout('?amount=17.90');

  expect(screen.getByLabelText('R$ 17,90')).toBeOnTheScreen();
  expect(screen.queryByTestId('amount-keypad')).toBeNull();
});

it('pays nothing by opening a link', async () => {
  await renderCheckout('?amount=17.90&pin=271828');

  expect(fakeApi.getRequests('post', '/merchants/{code}/pay')).toHaveLength(0);
});

it('shows a link only after the app is unlocked', async () => {
  const localAuthentication = { isEnrolled: async () => true, authenticate: jest.fn().mockResolvedValue(false) };
  await renderCheckout('?amount=17.90', { services: { localAuthentication } });
  expect(screen.queryByText('Padaria Aurora')).toBeNull();

  localAuthentication.authenticate.mockResolvedValue(true);
  await pressButton('Desbloquear');

  expect(await screen.findByText('Padaria Aurora')).toBeOnTheScreen();
});

it("sends the link's order reference", async () => {
  await renderCheckout('?amount=17.90&order=1042');

  await confirmPayment();

  expect(directory.payments).toMatchObject([{ amountCents: 1_790, orderReference: '1042' }]);
});

it('pays from a chosen sub-account', async () => {
  const accounts = [buildMainAccount({ balanceCents: 10_000 }), buildAccount({ name: 'Feira', balanceCents: 5_000 })];
  await renderCheckout('?amount=17.90', { accounts });

  await pressButton('Conta principal');
  fireEvent.press(screen.getByRole('radio', { name: /Feira/ }));
  await confirmPayment();

  expect(bank.accounts.map((account) => account.balanceCents)).toEqual([10_000, 3_210]);
});

it('asks before the PIN when the amount was just paid', async () => {
  directory.payments = [buildMerchantPayment({ amountCents: 1_790 })];
  await renderCheckout('?amount=17.90');

  await pressButton('Continuar');

  expect(screen.getByText('Pagar de novo?')).toBeOnTheScreen();
  expect(screen.queryByTestId('pin-keypad')).toBeNull();
});

it('pays again after a confirmation, when only the server knew of the earlier payment', async () => {
  await renderCheckout('?amount=17.90');
  directory.payments = [buildMerchantPayment({ amountCents: 1_790 })];
  await confirmPayment();

  await pressButton('Sim, pagar de novo');
  await enterPin();
  await advanceTime(500);

  expect(bank.accounts[0]?.balanceCents).toBe(8_210);
});

it('does not reread the checkout on a live event', async () => {
  await renderCheckout('?amount=17.90&order=1042');

  await emitRefetch('merchants');

  expect(fakeApi.getRequests('get', CHECKOUT_ROUTE)).toHaveLength(1);
});

it('explains a suspended merchant', async () => {
  directory.merchants = [buildMerchant({ isAccredited: false })];

  await renderCheckout();

  expect(screen.getByText('Padaria Aurora está suspensa.')).toBeOnTheScreen();
});

it('offers the receipt of an order that the user has paid', async () => {
  const payment = buildMerchantPayment({ orderReference: '1042' });
  directory.payments = [payment];
  const app = await renderCheckout('?order=1042');

  await pressButton('Ver comprovante');

  expect(app.getPathname()).toBe(`/receipt/${payment.transactionId}`);
});

it('shows a skeleton while loading', async () => {
  fakeApi.delay('get', CHECKOUT_ROUTE);

  await renderCheckout();

  expect(screen.getAllByRole('progressbar')).not.toHaveLength(0);
});

it('loads again after a failure', async () => {
  const restoreRoute = fakeApi.fail('get', CHECKOUT_ROUTE);
  await renderCheckout();
  await advanceTime(2_000);
  restoreRoute();

  await pressButton('Tentar de novo');

  expect(await screen.findByText('Padaria Aurora')).toBeOnTheScreen();
});

it('disables Continue while offline', async () => {
  await renderCheckout('?amount=17.90', { isOnline: false });

  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
});
