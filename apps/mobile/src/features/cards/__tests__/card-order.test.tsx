import { fireEvent, screen } from '@testing-library/react-native';

import { buildCard, buildUndeliveredCard, issuer, LAST4 } from '@test/fake-api/handlers/cards';
import {
  advanceTime,
  buildAccount,
  buildApprovedUser,
  buildMainAccount,
  enterPin,
  fakeApi,
  pressButton,
  renderApp,
} from '@test/index';

describe('new card', () => {
  it("creates a family card with the dependant's name", async () => {
    const family = buildAccount({ kind: 'family', name: 'Lucas' });
    await renderApp({ route: '/cards/new', accounts: [buildMainAccount(), family] });

    await pressButton(/^Conta principal/);
    fireEvent.press(screen.getByRole('radio', { name: /Lucas/ }));
    await pressButton('Criar cartão virtual');

    expect(await screen.findByText('Cartão criado.')).toBeOnTheScreen();
    expect(issuer.cards).toMatchObject([{ accountId: family.id, holderName: 'Lucas', kind: 'virtual' }]);
  });

  it('abbreviates a name that does not fit on the card', async () => {
    const user = buildApprovedUser({ name: 'Maria Auxiliadora de Albuquerque Cavalcanti' });
    await renderApp({ route: '/cards/new', user });

    expect(screen.getByLabelText('Nome no cartão')).toHaveDisplayValue('Maria Cavalcanti');
  });

  it('asks for a missing name', async () => {
    await renderApp({ route: '/cards/new' });

    fireEvent.changeText(screen.getByLabelText('Nome no cartão'), ' ');
    await pressButton('Criar cartão virtual');

    expect(await screen.findByText('Digite o nome que vai no cartão.')).toBeOnTheScreen();
  });

  it('requests a physical card for the prefilled address', async () => {
    await renderApp({ route: '/cards/new?kind=physical' });

    await pressButton('Pedir cartão físico');

    expect(await screen.findByRole('img', { name: /Físico, Solicitado/ })).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/cards')[0]?.body).toMatchObject({
      deliveryAddress: { postalCode: '01310100' },
    });
  });

  it('disables a second physical card for one account', async () => {
    issuer.cards = [buildCard({ kind: 'physical' })];
    await renderApp({ route: '/cards/new?kind=physical' });

    expect(await screen.findByText(/já tem um cartão físico/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pedir cartão físico' })).toBeDisabled();
  });

  it('retries an unanswered order with the same key', async () => {
    await renderApp({ route: '/cards/new' });
    fakeApi.failNext('post', '/cards', 'timeout');

    await pressButton('Criar cartão virtual');
    await advanceTime(1_000);
    await pressButton('Criar cartão virtual');

    const [firstKey, secondKey] = fakeApi.getIdempotencyKeys('post', '/cards');
    expect(secondKey).toBe(firstKey);
  });
});

describe('activation', () => {
  async function submitDigits(digits: string) {
    issuer.cards = [buildUndeliveredCard({ status: 'shipped', shippedAt: new Date().toISOString() })];
    await renderApp({ route: '/cards' });
    await pressButton('Ativar cartão');
    fireEvent.changeText(await screen.findByLabelText('4 últimos números'), digits);
    await pressButton('Continuar');
  }

  it('activates a shipped card with its last digits and the PIN', async () => {
    await submitDigits(LAST4);
    await enterPin();

    expect(await screen.findByRole('img', { name: /Físico •••• 7305, Ativo/ })).toBeOnTheScreen();
  });

  it('stays on the same card when a scroll of the carousel ends after the screen opened', async () => {
    const shippedCard = buildUndeliveredCard({ status: 'shipped', shippedAt: new Date().toISOString() });
    issuer.cards = [buildCard(), shippedCard];
    await renderApp({ route: `/cards?cardId=${shippedCard.id}` });
    const cardFace = screen.getByRole('img', { name: /^Virtual/ });
    fireEvent.scroll(cardFace, { nativeEvent: { contentOffset: { x: 10_000 } } });
    await pressButton('Ativar cartão');

    fireEvent.scroll(cardFace, { nativeEvent: { contentOffset: { x: 0 } } });

    expect(screen.getByRole('img', { name: /^Físico/ })).toBeOnTheScreen();
  });

  it('shows wrong digits beside their field', async () => {
    await submitDigits('1111');
    await enterPin();

    expect(await screen.findByText('Esses não são os 4 últimos números.')).toBeOnTheScreen();
    expect(screen.queryByTestId('pin-keypad')).not.toBeOnTheScreen();
  });

  it('asks for all four digits before the PIN', async () => {
    await submitDigits('73');

    expect(screen.getByText('Digite os 4 últimos números do cartão.')).toBeOnTheScreen();
  });
});
