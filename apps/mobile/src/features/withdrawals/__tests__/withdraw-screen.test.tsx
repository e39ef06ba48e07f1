import AsyncStorage from '@react-native-async-storage/async-storage';
import { addWithdrawalCode, withdrawals } from '@test/fake-api/handlers/withdrawals';
import {
  advanceTime,
  buildPendingUser,
  emitRefetch,
  enterPin,
  fakeApi,
  launchApp,
  pressButton,
  pressKeypad,
  renderApp,
  setOnline,
} from '@test/index';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/shared/api';
import { clearSession } from '@/shared/session';

const CODE_LABEL = 'Código 4 8 2 9 1 7';
const STORAGE_KEY = 'ciranda.activeWithdrawalCode';
const route = '/withdraw';

async function advanceMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * 60_000);
  await advanceTime(5_100);
}

// Codes are created before the app renders, so no test may inherit a clock that another one advanced.

describe('choosing the amount', () => {
  it('shows the code after a preset and the PIN', async () => {
    await renderApp({ route, balanceCents: 10_000 });

    fireEvent.press(await screen.findByRole('checkbox', { name: /^R\$\s40$/ }));
    await pressButton('Gerar código');
    await enterPin();

    expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('R$ 40,00')).toBeOnTheScreen();
  });

  it('reads typed digits as whole reais, starting again after a preset', async () => {
    await renderApp({ route, balanceCents: 50_000 });
    fireEvent.press(await screen.findByRole('checkbox', { name: /^R\$\s40$/ }));

    await pressKeypad('130');
    await pressButton('Gerar código');
    await enterPin();

    expect(withdrawals.codes[0].amountCents).toBe(13_000);
  });

  it.each([
    ['25', 'O valor precisa ser múltiplo de R$ 10.'],
    ['150', 'Saldo insuficiente. Faltam R$ 50,00.'],
    ['310', 'Hoje você ainda pode sacar R$ 300.'],
  ])('explains why R$ %s cannot be withdrawn', async (digits, expectedMessage) => {
    withdrawals.limits.remainingCents = 30_000;
    await renderApp({ route, balanceCents: 10_000 });

    await pressKeypad(digits);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Gerar código' })).toBeDisabled();
  });

  it("says when today's limit is used up", async () => {
    withdrawals.limits.remainingCents = 1_000;

    await renderApp({ route });

    expect(await screen.findByText(/^Você chegou ao limite de hoje/)).toBeOnTheScreen();
  });

  it.each([
    ['offline', { isOnline: false }],
    ['the registration is pending', { user: buildPendingUser() }],
  ])('disables generating while %s', async (_, options) => {
    await renderApp({ route, balanceCents: 10_000, ...options });

    await pressKeypad('40');

    expect(screen.getByRole('button', { name: 'Gerar código' })).toBeDisabled();
  });

  it('offers a retry when the current code cannot be read', async () => {
    fakeApi.fail('get', '/withdrawals/current', 'serverError');
    await renderApp({ route });

    await advanceTime(2_000);

    expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  });

  it('mentions a code that expired while the screen was closed', async () => {
    addWithdrawalCode({ status: 'expired', expiresAt: new Date().toISOString() });

    await renderApp({ route });

    expect(await screen.findByText('Código de R$ 40,00 expirado. Nada saiu da conta.')).toBeOnTheScreen();
  });

  it('does not open the receipt of an earlier withdrawal', async () => {
    addWithdrawalCode({ status: 'used' });

    await renderApp({ route });

    expect(await screen.findByRole('button', { name: 'Gerar código' })).toBeOnTheScreen();
  });
});

describe('with an active code', () => {
  it("counts down on the server's time when the phone's clock is wrong", async () => {
    withdrawals.clockOffsetMs = -3 * 60 * 60_000;
    addWithdrawalCode();
    await renderApp({ route });

    await advanceMinutes(5);

    expect(screen.getByText(/^24:5\d$/)).toBeOnTheScreen();
  });

  it('opens the receipt when the cash point confirms', async () => {
    const withdrawalCode = addWithdrawalCode();
    const app = await renderApp({ route });
    await screen.findByLabelText(CODE_LABEL);

    withdrawalCode.status = 'used';
    await emitRefetch('withdrawals');
    await advanceTime(100);

    expect(app.getPathname()).toBe(`/receipt/${withdrawalCode.transactionId}`);
  });

  it('shows the expiry after 31 minutes and offers another code', async () => {
    addWithdrawalCode();
    await renderApp({ route });

    await advanceMinutes(31);
    await screen.findByText(/^Nada saiu da sua conta/);
    await pressButton('Gerar outro código');

    expect(screen.getByRole('button', { name: 'Gerar código' })).toBeOnTheScreen();
  });

  it('does not claim that the money stayed when the countdown ends offline', async () => {
    addWithdrawalCode();
    await renderApp({ route });
    await screen.findByLabelText(CODE_LABEL);
    await setOnline(false);

    await advanceMinutes(31);

    expect(screen.getByText(/^Se você não sacou/)).toBeOnTheScreen();
  });

  it('cancels after a confirmation and forgets the digits', async () => {
    addWithdrawalCode();
    const app = await renderApp({ route });

    await pressButton('Cancelar código');
    await pressButton('Sim, cancelar');

    expect(await screen.findByRole('button', { name: 'Gerar código' })).toBeOnTheScreen();
    expect(await app.services.secureStorage.getItem(STORAGE_KEY)).toBeNull();
  });

  it('keeps the code and shows the cause when cancelling fails', async () => {
    addWithdrawalCode();
    fakeApi.fail('post', '/withdrawals/{withdrawal_code_id}/cancel', 'timeout');
    await renderApp({ route });

    await pressButton('Cancelar código');
    await pressButton('Sim, cancelar');

    expect(await screen.findByText(/^Não conseguimos falar com a Ciranda/)).toBeOnTheScreen();
  });

  it('shows the code after a restart without a connection', async () => {
    addWithdrawalCode();
    const app = await renderApp({ route });
    await advanceTime(2_000);
    await setOnline(false);
    app.unmount();
    queryClient.clear();

    await launchApp(app.services, { route });

    expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancelar código' })).toBeDisabled();
  });

  it('keeps the digits out of unencrypted storage', async () => {
    addWithdrawalCode();
    await renderApp({ route });
    await advanceTime(2_000);

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

    expect(storedText).toContain('remainingCents');
    expect(storedText).not.toContain('482917');
  });

  it('removes the digits on sign-out', async () => {
    addWithdrawalCode();
    const app = await renderApp({ route });
    await screen.findByLabelText(CODE_LABEL);

    await act(clearSession);

    expect(await app.services.secureStorage.getItem(STORAGE_KEY)).toBeNull();
  });
});

describe('history', () => {
  it('lists each code with its status', async () => {
    addWithdrawalCode({ status: 'expired' });
    addWithdrawalCode({ status: 'cancelled' });
    addWithdrawalCode({ status: 'used', cashPointName: 'Posto Ipê', reversedCents: 2_000 });
    addWithdrawalCode({ status: 'used', cashPointName: 'Mercado Jatobá' });

    await renderApp({ route: '/withdraw/history' });

    const badges = await screen.findAllByText(/^(Sacado|Estorno parcial|Cancelado|Expirado)$/);
    expect(badges.map((badge) => badge.props.children)).toEqual(['Sacado', 'Estorno parcial', 'Cancelado', 'Expirado']);
  });

  it('opens the receipt of a used code', async () => {
    const { transactionId } = addWithdrawalCode({ status: 'used', cashPointName: 'Mercado Jatobá' });
    const app = await renderApp({ route: '/withdraw/history' });

    await pressButton(/Mercado Jatobá/);

    expect(app.getPathname()).toBe(`/receipt/${transactionId}`);
  });

  it('leads from the empty state to a new code', async () => {
    const app = await renderApp({ route: '/withdraw/history' });

    await pressButton('Gerar código de saque');

    expect(app.getPathname()).toBe('/withdraw');
  });
});
