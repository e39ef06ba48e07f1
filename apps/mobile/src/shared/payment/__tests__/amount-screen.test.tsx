import {
  buildAccount,
  buildBlockedUser,
  buildMainAccount,
  buildPendingUser,
  buildPinLockedUser,
  enterPin,
  fakeApi,
  pressButton,
  pressKeypad,
} from '@test/index';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { openReview, renderPayment } from './example-payment';

jest.mock('expo-clipboard');

it('enters digits from the right', async () => {
  await renderPayment();

  await pressKeypad('1790');

  expect(screen.getByLabelText('R$ 17,90')).toBeOnTheScreen();
});

it('disables Continue without an amount', async () => {
  await renderPayment();

  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
});

it('states the shortfall before the PIN', async () => {
  await renderPayment({ balanceCents: 2_000 });

  await pressKeypad('5000');

  expect(screen.getByText('Saldo insuficiente. Faltam R$ 30,00.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
});

it("shows the feature's own objection to the amount", async () => {
  await renderPayment({}, { validateAmount: () => 'Use múltiplos de R$ 10.' });

  await pressKeypad('150');

  expect(screen.getByText('Use múltiplos de R$ 10.')).toBeOnTheScreen();
});

it('reads a pasted amount as reais', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('R$ 1.234,5');
  await renderPayment();

  await pressButton('Colar valor');

  expect(screen.getByLabelText('R$ 1.234,50')).toBeOnTheScreen();
});

it('explains a pasted text that is not an amount', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('dez reais');
  await renderPayment();

  await pressButton('Colar valor');

  expect(screen.getByText(/Não entendemos esse valor/)).toBeOnTheScreen();
});

it('hides the keypad for a fixed amount', async () => {
  await renderPayment({}, { fixedAmountCents: 1_790 });

  expect(screen.queryByTestId('amount-keypad')).toBeNull();
});

it('sends the note without surrounding spaces', async () => {
  await renderPayment();
  await pressButton('Adicionar descrição');
  fireEvent.changeText(screen.getByLabelText('Descrição'), ' Almoço ');
  await pressButton('Concluir');

  await openReview();
  await enterPin();

  expect(fakeApi.getRequests('post', '/p2p')[0].body).toMatchObject({ note: 'Almoço' });
});

it('pays from the chosen account', async () => {
  const subAccount = buildAccount({ name: 'Viagem', balanceCents: 5_000 });
  await renderPayment({ accounts: [buildMainAccount({ balanceCents: 0 }), subAccount] });
  await pressButton('Conta principal');
  fireEvent.press(screen.getByRole('radio', { name: /Viagem/ }));

  await openReview();
  await enterPin();

  expect(subAccount.balanceCents).toBe(2_000);
});

it.each([
  ['offline', () => ({ isOnline: false }), /Sem internet/],
  ['pending review', () => ({ user: buildPendingUser() }), /cadastro for aprovado/],
  ['blocked', () => ({ user: buildBlockedUser() }), /conta está bloqueada/],
  ['PIN-locked', () => ({ user: buildPinLockedUser() }), /senha está bloqueada até/],
])('disables Continue with its reason while %s', async (_name, buildOptions, reason) => {
  await renderPayment(buildOptions());

  await pressKeypad('100');

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
});
