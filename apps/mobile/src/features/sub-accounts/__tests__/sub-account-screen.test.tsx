import { screen } from '@testing-library/react-native';

import { buildCard, issuer } from '@test/fake-api/handlers/cards';
import { buildTransaction, statement } from '@test/fake-api/handlers/statement';
import {
  advanceTime,
  bank,
  buildAccount,
  buildMainAccount,
  fakeApi,
  pressButton,
  pressKeypad,
  renderApp,
} from '@test/index';

import { getDateInMonths } from '../lib/goal-plan';

const GOAL_ACCOUNT_ID = '30000000-0000-4000-8000-000000000001';

function renderGoalAccount(overrides = {}, options = {}) {
  const goalAccount = buildAccount({
    id: GOAL_ACCOUNT_ID,
    kind: 'goal',
    name: 'Viagem',
    balanceCents: 20_000,
    goalCents: 100_000,
    ...overrides,
  });
  const accounts = [buildMainAccount({ balanceCents: 90_000 }), goalAccount];
  return renderApp({ route: `/accounts/${GOAL_ACCOUNT_ID}`, accounts, ...options });
}

const listBalances = () => bank.accounts.map(({ balanceCents }) => balanceCents);

describe('details', () => {
  it('shows the progress and the monthly amount that reaches the goal', async () => {
    await renderGoalAccount({ goalDate: getDateInMonths(8) });

    expect(screen.getByText('20%')).toBeOnTheScreen();
    expect(screen.getByText(/Guarde R\$\s100,00 por mês/)).toBeOnTheScreen();
  });

  it('celebrates a passed goal with the bar at 100% and the true amount', async () => {
    await renderGoalAccount({ balanceCents: 125_000 });

    expect(screen.getByText('Meta alcançada!')).toBeOnTheScreen();
    expect(screen.getByText('Parabéns, você juntou R$ 1.250,00.')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Progresso da meta' })).toHaveAccessibilityValue({ now: 100 });
  });

  it('lists only its own card', async () => {
    issuer.cards = [buildCard({ accountId: GOAL_ACCOUNT_ID }), buildCard({ last4: '1111' })];
    await renderGoalAccount();

    expect(await screen.findByText(/^Virtual/)).toHaveTextContent('Virtual •••• 7305');
  });

  it('lists its transactions', async () => {
    statement.transactions = [buildTransaction({ accountId: GOAL_ACCOUNT_ID, counterparty: 'Hotel Maré' })];
    await renderGoalAccount();

    expect(await screen.findByText('Hotel Maré')).toBeOnTheScreen();
  });

  it('disables movements while offline', async () => {
    await renderGoalAccount({}, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Guardar' })).toBeDisabled();
    expect(screen.getByText(/atualizado às/)).toBeOnTheScreen();
  });

  it('shows a skeleton, and no balance, while the accounts load', async () => {
    fakeApi.delay('get', '/accounts');
    await renderGoalAccount();

    expect(screen.getByRole('progressbar', { name: /Carregando/ })).toBeOnTheScreen();
    expect(screen.queryByText(/R\$/)).not.toBeOnTheScreen();
  });

  it('offers a retry when the accounts fail to load', async () => {
    fakeApi.fail('get', '/accounts');
    await renderGoalAccount();
    await advanceTime(2_000);

    expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  });

  it('says so when the sub-account no longer exists', async () => {
    await renderApp({ route: `/accounts/${GOAL_ACCOUNT_ID}` });

    expect(screen.getByText('Esta subconta não existe mais')).toBeOnTheScreen();
  });
});

describe('movements', () => {
  it('moves money in without the PIN', async () => {
    await renderGoalAccount();

    await pressButton('Guardar');
    await pressKeypad('30000');
    await pressButton('Guardar');

    expect(await screen.findByText('50%')).toBeOnTheScreen();
    expect(listBalances()).toEqual([60_000, 50_000]);
  });

  it('moves everything out with one tap', async () => {
    await renderGoalAccount();

    await pressButton('Retirar');
    await pressButton(/^Tudo/);
    await pressButton('Retirar');

    expect(await screen.findByText('0%')).toBeOnTheScreen();
  });

  it('states a shortfall before sending', async () => {
    await renderGoalAccount();

    await pressButton('Retirar');
    await pressKeypad('25000');

    expect(screen.getByRole('alert')).toHaveTextContent(/R\$\s50,00/);
    expect(screen.getByRole('button', { name: 'Retirar' })).toBeDisabled();
  });

  it('moves once when a lost response is retried', async () => {
    await renderGoalAccount();
    fakeApi.failNext('post', '/accounts/transfers', 'lostResponse');
    await pressButton('Guardar');
    await pressKeypad('30000');
    await pressButton('Guardar');
    await screen.findByText(/Ainda não recebemos a confirmação/);
    await advanceTime(1_000);

    await pressButton('Guardar');

    expect(await screen.findByText('50%')).toBeOnTheScreen();
    expect(listBalances()).toEqual([60_000, 50_000]);
  });
});

describe('deletion', () => {
  it('offers to empty the sub-account, and then deletes it', async () => {
    const app = await renderGoalAccount();

    await pressButton('Excluir');
    expect(screen.getByText(/Viagem ainda tem R\$\s200,00/)).toBeOnTheScreen();
    await pressButton('Mover tudo para a conta principal');
    await advanceTime(1_000);
    await pressButton('Excluir subconta');

    expect(await screen.findByText('Subconta excluída.')).toBeOnTheScreen();
    expect([app.getPathname(), listBalances()]).toEqual(['/', [110_000]]);
  });

  it('explains that reserved funds prevent it', async () => {
    await renderGoalAccount({ balanceCents: 5_000, heldCents: 5_000 });

    await pressButton('Excluir');

    expect(screen.getByText(/Há R\$\s50,00 reservados/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Excluir subconta' })).toBeDisabled();
  });

  it('offers to move the part of the balance that is not reserved', async () => {
    await renderGoalAccount({ heldCents: 5_000 });

    await pressButton('Excluir');
    await pressButton(/Mover R\$\s150,00 para a conta principal/);

    expect(await screen.findByRole('button', { name: 'Excluir subconta' })).toBeDisabled();
    expect(listBalances()).toEqual([105_000, 5_000]);
  });

  it('names the cards that it cancels', async () => {
    issuer.cards = [buildCard({ accountId: GOAL_ACCOUNT_ID })];
    await renderGoalAccount({ balanceCents: 0 });

    await pressButton('Excluir');

    expect(await screen.findByText('Este cartão será cancelado:')).toBeOnTheScreen();
  });
});
