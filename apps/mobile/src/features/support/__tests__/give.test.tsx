import { act, fireEvent, screen } from '@testing-library/react-native';

import { bank, enterPin, fakeApi, pressButton, pressKeypad, renderApp } from '@test/index';
import { buildShare, buildSupportRequest, support } from '@test/fake-api/handlers/support';

const CONTACT = { firstName: 'Diego', state: 'SP', repaidCount: 1, lateCount: 0, isContact: true };

function addOpenRequest(overrides: Parameters<typeof buildSupportRequest>[0] = {}) {
  const request = buildSupportRequest(overrides);
  support.openRequests.push(request);
  return request;
}

async function reviewShare(requestId: string, digits: string) {
  await renderApp({ route: `/support/fund/${requestId}`, balanceCents: 100_000 });
  await pressKeypad(digits);
  await pressButton('Continuar');
}

describe('the open requests', () => {
  it('shows skeletons during the first load', async () => {
    fakeApi.delay('get', '/support/requests');
    await renderApp({ route: '/support' });

    expect(await screen.findByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderApp({ route: '/support' });

    expect(await screen.findByText('Nenhum pedido aberto agora')).toBeOnTheScreen();
  });

  it('labels a 0% request as solidarity', async () => {
    addOpenRequest({ monthlyRate: '0', targetMonthlyRate: '0' });
    await renderApp({ route: '/support' });

    expect(await screen.findByText('Solidário')).toBeOnTheScreen();
  });

  it('shows the capped target rate and not the contract rate', async () => {
    addOpenRequest({ targetMonthlyRate: '0.016' });
    await renderApp({ route: '/support' });

    expect(await screen.findByText('1,6% a.m.')).toBeOnTheScreen();
  });

  it("marks a contact's request", async () => {
    addOpenRequest({ requester: CONTACT });
    await renderApp({ route: '/support' });

    expect(await screen.findByText('Seu contato')).toBeOnTheScreen();
  });

  it('says when no request matches the filters', async () => {
    addOpenRequest();
    await renderApp({ route: '/support' });

    await pressButton('Ordenar e filtrar');
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Meus contatos' })));
    await pressButton('Ver pedidos');

    expect(await screen.findByText('Nenhum pedido com esses filtros')).toBeOnTheScreen();
  });
});

describe('a request', () => {
  it('disables funding while offline', async () => {
    await renderApp({ route: `/support/requests/${addOpenRequest().id}`, isOnline: false });

    expect(await screen.findByRole('button', { name: 'Apoiar Rosa' })).toBeDisabled();
  });

  it('disables funding at the 30% cap', async () => {
    const request = addOpenRequest();
    support.shares = [buildShare(request, 30_000)];
    await renderApp({ route: `/support/requests/${request.id}` });

    expect(await screen.findByRole('button', { name: 'Apoiar Rosa' })).toBeDisabled();
  });

  it('explains a link to a request that has closed', async () => {
    await renderApp({ route: '/support/requests/closed-request' });

    expect(await screen.findByText('Este pedido já foi encerrado')).toBeOnTheScreen();
  });
});

describe('funding', () => {
  it('states the risk before the PIN', async () => {
    await renderApp({ route: `/support/fund/${addOpenRequest().id}` });

    expect(await screen.findByText(/Se Rosa não pagar, o prejuízo é seu.*FGC/)).toBeOnTheScreen();
  });

  it('compares the expected return with savings in the review', async () => {
    await reviewShare(addOpenRequest().id, '10000');

    expect(await screen.findByText('R$ 13,47')).toBeOnTheScreen();
    expect(screen.getByText('R$ 3,37')).toBeOnTheScreen();
  });

  it('debits the share after the PIN', async () => {
    await reviewShare(addOpenRequest().id, '10000');

    await enterPin();

    expect(bank.accounts[0].balanceCents).toBe(90_000);
  });

  it('refuses a share above 30% before the PIN', async () => {
    await reviewShare(addOpenRequest().id, '30001');

    expect(await screen.findByText('Cada pessoa apoia até 30% de um pedido.')).toBeOnTheScreen();
  });

  it('pays the nearest valid amount that the user picks', async () => {
    await reviewShare(addOpenRequest({ fundedCents: 95_000 }).id, '4500');

    await pressButton(/Apoiar com R\$\s50,00/);
    await enterPin();

    expect(bank.accounts[0].balanceCents).toBe(95_000);
  });
});

describe('the portfolio', () => {
  it('has an empty state', async () => {
    await renderApp({ route: '/support/portfolio' });

    expect(await screen.findByText('Você ainda não apoiou ninguém')).toBeOnTheScreen();
  });

  it("opens a share's schedule", async () => {
    support.shares = [buildShare(buildSupportRequest({ status: 'active', installmentCount: 3 }), 30_000)];
    await renderApp({ route: '/support/portfolio' });

    await pressButton(/Freezer para a banca/);

    expect(await screen.findAllByText('R$ 100,00')).toHaveLength(3);
  });

  it('explains a refunded share', async () => {
    support.shares = [buildShare(buildSupportRequest({ status: 'cancelled' }), 30_000)];
    await renderApp({ route: `/support/shares/${support.shares[0].id}` });

    expect(await screen.findByText(/o dinheiro voltou para a sua conta/)).toBeOnTheScreen();
  });
});
