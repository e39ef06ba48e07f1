import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildNotification, inbox } from '@test/fake-api/handlers/notifications';
import { buildTransaction, statement } from '@test/fake-api/handlers/statement';
import {
  advanceTime,
  bank,
  buildAccount,
  buildBlockedUser,
  buildMainAccount,
  buildPendingUser,
  buildPinLockedUser,
  emitRefetch,
  fakeApi,
  launchApp,
  MAIN_ACCOUNT_ID,
  pressButton,
  renderApp,
  setOnline,
} from '@test/index';

import { queryClient } from '@/shared/api';
import { useHideBalanceStore } from '@/shared/lib/hide-balance';

const CACHE_WRITE_INTERVAL_MS = 1_000;

beforeEach(() => useHideBalanceStore.setState({ isBalanceHidden: false }));

describe('balance', () => {
  it('shows the balance of the main account', async () => {
    await renderApp({ balanceCents: 284_760 });

    expect(await screen.findByText('R$ 2.847,60')).toBeOnTheScreen();
  });

  it('shows a skeleton instead of zero while loading', async () => {
    fakeApi.delay('get', '/accounts');

    await renderApp();

    expect(screen.getAllByRole('progressbar', { name: 'Carregando' })).not.toHaveLength(0);
    expect(screen.queryByText(/R\$/)).not.toBeOnTheScreen();
  });

  it('loads the balance on a retry after an error', async () => {
    const stopFailing = fakeApi.fail('get', '/accounts');
    await renderApp({ balanceCents: 5_000 });
    await advanceTime(2_000);
    stopFailing();

    await pressButton(/Saldo indisponível/);

    expect(await screen.findByText('R$ 50,00')).toBeOnTheScreen();
  });

  it('states what reserved funds are for and what remains available', async () => {
    bank.holds = [{ accountId: MAIN_ACCOUNT_ID, type: 'withdrawal', amountCents: 4_000 }];

    await renderApp({ accounts: [buildMainAccount({ balanceCents: 10_000, heldCents: 4_000 })] });

    expect(await screen.findByText('R$ 40,00 reservados para saque')).toBeOnTheScreen();
    expect(screen.getByText('Disponível: R$ 60,00')).toBeOnTheScreen();
  });

  it('follows a live event', async () => {
    await renderApp({ balanceCents: 10_000 });
    bank.accounts = [buildMainAccount({ balanceCents: 13_000 })];

    await emitRefetch('accounts');

    expect(await screen.findByLabelText('R$ 130,00')).toBeOnTheScreen();
  });

  it('paints from the stored cache before the first reply', async () => {
    const app = await renderApp({ balanceCents: 284_760 });
    await advanceTime(2 * CACHE_WRITE_INTERVAL_MS);
    app.unmount();
    queryClient.clear();
    fakeApi.delay('get', '/me');
    fakeApi.delay('get', '/accounts');

    await launchApp(app.services);

    expect(await screen.findByText('R$ 2.847,60')).toBeOnTheScreen();
  });
});

describe('hiding amounts', () => {
  it('masks every amount', async () => {
    statement.transactions = [buildTransaction()];
    bank.holds = [{ accountId: MAIN_ACCOUNT_ID, type: 'card', amountCents: 4_000 }];
    const goal = buildAccount({ kind: 'goal', goalCents: 100_000 });
    await renderApp({ accounts: [buildMainAccount({ heldCents: 4_000 }), goal] });

    await pressButton('Ocultar valores');

    expect(screen.getAllByText(/R\$ ••••/)).toHaveLength(6);
    expect(screen.queryByText(/R\$ \d/)).not.toBeOnTheScreen();
  });

  it('stores the choice', async () => {
    await renderApp();

    await pressButton('Ocultar valores');

    expect(await AsyncStorage.getItem('ciranda.hide-balance')).toContain('"isBalanceHidden":true');
  });
});

describe('offline', () => {
  it('keeps the balance and states when it was fetched', async () => {
    await renderApp({ balanceCents: 284_760, isOnline: false });

    expect(screen.getByText(/^Sem internet · atualizado às \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('R$ 2.847,60')).toBeOnTheScreen();
  });

  it.each(['Pagar', 'Transferir'])('disables %s and explains why', async (name) => {
    await renderApp({ isOnline: false });

    await pressButton(name);

    expect(screen.getByRole('button', { name })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/Sem internet/);
  });

  it('refreshes on reconnect', async () => {
    await renderApp({ balanceCents: 10_000, isOnline: false });
    bank.accounts = [buildMainAccount({ balanceCents: 7_000 })];

    await setOnline(true);

    expect(await screen.findByLabelText('R$ 70,00')).toBeOnTheScreen();
    expect(screen.queryByText(/Sem internet/)).not.toBeOnTheScreen();
  });
});

describe('restricted accounts', () => {
  it('shows a pending user a read-only Home', async () => {
    await renderApp({ user: buildPendingUser() });

    expect(await screen.findByRole('button', { name: /Cadastro em análise/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Transferir' })).toBeDisabled();
  });

  it('shows a blocked user the reason', async () => {
    await renderApp({ user: buildBlockedUser({ blockReason: 'Movimentação em análise.' }) });

    expect(await screen.findByText(/Movimentação em análise/)).toBeOnTheScreen();
  });

  it('disables transfers for a blocked user', async () => {
    await renderApp({ user: buildBlockedUser() });

    expect(await screen.findByRole('button', { name: 'Transferir' })).toBeDisabled();
  });

  it('keeps Receive and Withdraw open during a PIN lock', async () => {
    await renderApp({ user: buildPinLockedUser() });

    expect(screen.getByRole('button', { name: 'Pagar' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Receber' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Sacar' })).toBeEnabled();
  });
});

describe('sub-accounts', () => {
  it('shows the progress of a goal', async () => {
    const goal = buildAccount({ kind: 'goal', name: 'Viagem', balanceCents: 20_000, goalCents: 100_000 });

    await renderApp({ accounts: [buildMainAccount(), goal] });

    expect(await screen.findByText('20% de R$ 1.000')).toBeOnTheScreen();
  });

  it('omits the salary account before its first deposit', async () => {
    await renderApp({ accounts: [buildMainAccount(), buildAccount({ kind: 'salary', balanceCents: 0 })] });

    expect(await screen.findByText('Separe dinheiro por objetivo')).toBeOnTheScreen();
    expect(screen.queryByText('Conta salário')).not.toBeOnTheScreen();
  });

  it('keeps the salary account after it was emptied', async () => {
    const salaryAccount = buildAccount({ kind: 'salary', balanceCents: 0 });
    statement.transactions = [buildTransaction({ accountId: salaryAccount.id, type: 'salary_in' })];

    await renderApp({ accounts: [buildMainAccount(), salaryAccount] });

    expect(await screen.findByText('Conta salário')).toBeOnTheScreen();
  });
});

describe('activity', () => {
  it('opens the receipt of a transaction', async () => {
    const transaction = buildTransaction({ counterparty: 'Ana Lima' });
    statement.transactions = [transaction];
    const app = await renderApp();

    await pressButton(/Ana Lima/);

    expect(app.getPathname()).toBe(`/receipt/${transaction.id}`);
  });

  it('offers the Pix QR code when there is none', async () => {
    await renderApp();

    expect(await screen.findByRole('button', { name: 'Mostrar meu QR Pix' })).toBeOnTheScreen();
  });

  it('counts unread notifications', async () => {
    inbox.notifications = [buildNotification(), buildNotification(), buildNotification({ isRead: true })];

    await renderApp();

    expect(await screen.findByRole('button', { name: 'Notificações, novidades: 2' })).toBeOnTheScreen();
  });
});
