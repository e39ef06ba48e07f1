import { screen } from '@testing-library/react-native';

import { buildCard, buildPurchase, buildUndeliveredCard, issuer } from '@test/fake-api/handlers/cards';
import {
  advanceTime,
  buildAccount,
  buildMainAccount,
  buildPendingUser,
  emitRefetch,
  enterPin,
  fakeApi,
  pressButton,
  renderApp,
} from '@test/index';

async function renderPurchase(purchaseOverrides = {}, cardOverrides = {}) {
  const card = buildCard(cardOverrides);
  issuer.cards = [card];
  issuer.purchases = [buildPurchase(card, purchaseOverrides)];
  return renderApp({ route: '/cards' });
}

describe('states', () => {
  it('shows a skeleton while the cards load', async () => {
    fakeApi.delay('get', '/cards');
    await renderApp({ route: '/cards' });

    expect(screen.getByRole('progressbar', { name: /Carregando/ })).toBeOnTheScreen();
  });

  it('retries after an error', async () => {
    const restore = fakeApi.fail('get', '/cards');
    await renderApp({ route: '/cards' });
    await advanceTime(2_000);
    restore();

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Nenhum cartão ainda')).toBeOnTheScreen();
  });

  it('offers a physical card when there is no card', async () => {
    await renderApp({ route: '/cards' });

    expect(screen.getByRole('button', { name: 'Pedir cartão físico' })).toBeEnabled();
  });

  it('disables the physical card, with the reason, until the user is approved', async () => {
    await renderApp({ route: '/cards', user: buildPendingUser() });

    expect(screen.getByRole('button', { name: 'Pedir cartão físico' })).toBeDisabled();
    expect(screen.getByText('Disponível assim que seu cadastro for aprovado.')).toBeOnTheScreen();
  });

  it('keeps the cached card and disables its controls while offline', async () => {
    issuer.cards = [buildCard()];
    await renderApp({ route: '/cards', isOnline: false });

    expect(screen.getByRole('img', { name: /•••• 7305, Ativo.*Mastercard/ })).toBeOnTheScreen();
    expect(screen.getByText(/atualizado às/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Congelar' })).toBeDisabled();
  });

  it('polls until the issuer has issued a virtual card', async () => {
    issuer.cards = [buildCard({ status: 'requested', last4: null, activatedAt: null })];
    await renderApp({ route: '/cards' });
    expect(screen.getByText(/Estamos emitindo/)).toBeOnTheScreen();

    issuer.cards = [buildCard()];
    await advanceTime(5_000);

    expect(await screen.findByRole('button', { name: 'Ver dados' })).toBeOnTheScreen();
  });

  it('selects the card that the route names', async () => {
    const card = buildUndeliveredCard();
    issuer.cards = [buildCard(), card];
    await renderApp({ route: `/cards?cardId=${card.id}` });

    expect(screen.getByText(/Avenida Paulista, 1000/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ativar cartão' })).not.toBeOnTheScreen();
  });

  it('opens a card from the list by account', async () => {
    const family = buildAccount({ kind: 'family', name: 'Lucas' });
    const card = buildCard({ accountId: family.id, holderName: 'Lucas Alves' });
    issuer.cards = [buildCard(), card];
    const app = await renderApp({ route: '/cards/by-account', accounts: [buildMainAccount(), family] });

    await pressButton(/Lucas Alves/);

    expect(app.getPathnameWithParams()).toBe(`/cards?cardId=${card.id}`);
  });
});

describe('purchases', () => {
  it("shows this month's use of the limit", async () => {
    await renderPurchase({}, { monthlyLimitCents: 50_000, spentThisMonthCents: 12_500 });

    expect(screen.getByRole('progressbar', { name: /Gasto em/ })).toHaveAccessibilityValue({ now: 25 });
  });

  it.each([
    ['limit_exceeded', 'Limite mensal excedido', 'Aumentar limite', /\/limit$/],
    ['insufficient_funds', 'Saldo insuficiente', 'Colocar dinheiro', /^\/receive$/],
  ])('gives the reason and the fix for %s', async (declineReason, reason, fixLabel, expectedPath) => {
    const app = await renderPurchase({ status: 'declined', declineReason }, { monthlyLimitCents: 10_000 });
    expect(await screen.findByText(reason)).toBeOnTheScreen();

    await pressButton(fixLabel);

    expect(app.getPathname()).toMatch(expectedPath);
  });

  it('unfreezes the card from a declined purchase, and then drops the fix', async () => {
    await renderPurchase({ status: 'declined', declineReason: 'card_frozen' }, { status: 'frozen' });

    await pressButton('Descongelar cartão');
    await enterPin();

    expect(await screen.findByRole('button', { name: 'Congelar' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Descongelar cartão' })).not.toBeOnTheScreen();
  });

  describe('foreign purchase', () => {
    const estimate = {
      status: 'authorized',
      amountCents: 5_687,
      iofCents: 192,
      iofRate: '0.035',
      originalCurrency: 'USD',
      originalAmount: '9.99',
    };

    it('shows the original amount, the IOF and the note about the final rate', async () => {
      await renderPurchase(estimate);

      await pressButton(/valor estimado/);

      expect(screen.getByText('US$ 9,99')).toBeOnTheScreen();
      expect(screen.getByText('IOF de 3,5%')).toBeOnTheScreen();
      expect(screen.getByText(/A cotação final vem da Mastercard/)).toBeOnTheScreen();
    });

    it('replaces the estimate when it settles', async () => {
      await renderPurchase(estimate);
      await screen.findByText(/valor estimado/);

      Object.assign(issuer.purchases[0]!, { status: 'settled', amountCents: 5_750 });
      await emitRefetch('cards');

      expect(await screen.findByText('− R$ 57,50')).toBeOnTheScreen();
      expect(screen.queryByText(/valor estimado/)).not.toBeOnTheScreen();
    });
  });

  it('pays a shortfall with the PIN', async () => {
    const app = await renderPurchase({ shortfallCents: 2_000 });

    await pressButton(/20,00 em aberto/);
    await enterPin();

    expect(issuer.purchases[0]?.shortfallCents).toBe(0);
    expect(app.getPathname()).toMatch(/^\/receipt\//);
  });
});
