import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  bank,
  buildPendingUser,
  emitRefetch,
  enterPin,
  fakeApi,
  fillFields,
  pressButton,
  Refusal,
  renderApp,
} from '@test/index';
import { buildOwnRequest, buildSchedule, support } from '@test/fake-api/handlers/support';

const ASK_ROUTE = '/support?tab=ask';
const REVIEW_ROUTE = '/support/review?amountCents=120000&installmentCount=12&purpose=Bicicleta';

describe('asking for support', () => {
  it('quotes the installment for the typed amount and the chosen term', async () => {
    await renderApp({ route: ASK_ROUTE });

    await fillFields({ 'De quanto você precisa?': '1.200' });
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: '12x' })));
    await advanceTime(500);

    expect(await screen.findByText('12 parcelas de')).toBeOnTheScreen();
    expect(screen.getByText(/100,00/)).toBeOnTheScreen();
  });

  it('keeps the typed purpose after a visit to the other tab', async () => {
    await renderApp({ route: ASK_ROUTE });
    await fillFields({ 'Para quê?': 'Bicicleta' });

    for (const name of ['Apoiar', 'Pedir']) {
      await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
    }

    expect(await screen.findByDisplayValue('Bicicleta')).toBeOnTheScreen();
  });

  it('asks for the purpose before the review', async () => {
    await renderApp({ route: ASK_ROUTE });
    await fillFields({ 'De quanto você precisa?': '1.200' });

    await pressButton('Continuar');

    expect(await screen.findByText('Conte em poucas palavras para que é o apoio.')).toBeOnTheScreen();
  });

  it.each([
    ['offline', { isOnline: false }],
    ['not approved', { user: buildPendingUser() }],
  ])('disables the request while %s', async (_state, options) => {
    await renderApp({ route: ASK_ROUTE, ...options });

    expect(await screen.findByRole('button', { name: 'Continuar' })).toBeDisabled();
  });

  it('states the funding condition before acceptance', async () => {
    await renderApp({ route: REVIEW_ROUTE });

    expect(await screen.findByText(/por quatro pessoas ou mais, em até 15 dias/)).toBeOnTheScreen();
  });

  it('lists the salary account in the terms once it is allowed', async () => {
    await renderApp({ route: REVIEW_ROUTE });

    const salarySwitch = await screen.findByRole('switch');
    await act(async () => fireEvent(salarySwitch, 'valueChange', true));

    expect(screen.getByText('Conta principal e salário')).toBeOnTheScreen();
  });

  it('shows the open request after the PIN', async () => {
    await renderApp({ route: REVIEW_ROUTE });

    await pressButton('Aceitar e publicar');
    await enterPin();

    expect(await screen.findByText('Ninguém apoiou ainda')).toBeOnTheScreen();
  });

  it('returns to the review when the rate has changed', async () => {
    fakeApi.fail('post', '/support/requests', new Refusal(409, 'support_rate_changed', 'Sua taxa mudou.'));
    await renderApp({ route: REVIEW_ROUTE });

    await pressButton('Aceitar e publicar');
    await enterPin();

    expect(await screen.findByText('Sua taxa mudou.')).toBeOnTheScreen();
    expect(screen.queryByTestId('pin-keypad')).not.toBeOnTheScreen();
  });

  it('offers a retry when the terms cannot be loaded', async () => {
    fakeApi.fail('get', '/support/terms', new Refusal(403, 'forbidden', 'Sem permissão.'));
    await renderApp({ route: ASK_ROUTE });

    expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  });
});

describe('an open request', () => {
  beforeEach(() => {
    support.ownRequests = [buildOwnRequest()];
  });

  it('follows the funding live', async () => {
    await renderApp({ route: ASK_ROUTE });

    support.ownRequests[0].fundedCents = 30_000;
    await emitRefetch('support');

    expect(await screen.findByText(/R\$ 300 de R\$ 1\.000/)).toBeOnTheScreen();
  });

  it('stops polling after the user changes tabs', async () => {
    await renderApp({ route: ASK_ROUTE });
    await screen.findByText('Ninguém apoiou ainda');
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Chat' })));

    await advanceTime(20_000);

    expect(fakeApi.getRequests('get', '/support/requests/{request_id}')).toHaveLength(1);
  });

  it('shares its link', async () => {
    const { services } = await renderApp({ route: ASK_ROUTE });

    await pressButton('Compartilhar pedido');

    const link = `https://ciranda.example/s/${support.ownRequests[0].id}`;
    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(link));
  });

  it('gives way to the form when it is cancelled', async () => {
    await renderApp({ route: ASK_ROUTE });

    await pressButton('Cancelar pedido');
    await pressButton('Sim, cancelar');

    expect(await screen.findByLabelText('De quanto você precisa?')).toBeOnTheScreen();
  });
});

describe('repaying', () => {
  it('pays the next installment now', async () => {
    support.ownRequests = [buildOwnRequest({ status: 'active', amountCents: 120_000 })];
    await renderApp({ route: ASK_ROUTE, balanceCents: 15_000 });

    await pressButton('Pagar agora');
    await enterPin();

    expect(bank.accounts[0].balanceCents).toBe(5_000);
  });

  it('shows the interest that a payoff saves', async () => {
    support.ownRequests = [buildOwnRequest({ status: 'active' }, { schedule: buildSchedule(113_400, 12) })];
    await renderApp({ route: ASK_ROUTE, balanceCents: 100_000 });

    await pressButton('Quitar tudo');

    expect(await screen.findByText('R$ 134,00')).toBeOnTheScreen();
  });

  it('says that a late installment has no fee', async () => {
    support.ownRequests = [buildOwnRequest({ status: 'late' })];
    await renderApp({ route: ASK_ROUTE });

    expect(await screen.findByText(/Não há multa/)).toBeOnTheScreen();
  });
});

describe('the request history', () => {
  it('lists past requests with their status', async () => {
    support.ownRequests = [buildOwnRequest({ status: 'repaid' })];
    await renderApp({ route: '/support/history' });

    expect(await screen.findByText('Quitado')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderApp({ route: '/support/history' });

    expect(await screen.findByText('Nenhum pedido ainda')).toBeOnTheScreen();
  });
});
