import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { queryClient } from '@/shared/api';
import { buildCard, CARD_CREDENTIALS, CHIP_PIN, issuer } from '@test/fake-api/handlers/cards';
import { advanceTime, buildPinLockedUser, enterPin, fakeApi, pressButton, pressKeypad, renderApp } from '@test/index';

const CARD_NUMBER = '5555 5555 5555 7305';

function renderCard(overrides = {}, options = {}) {
  issuer.cards = [buildCard(overrides), buildCard({ last4: '4821' })];
  return renderApp({ route: '/cards', ...options });
}

describe('card details', () => {
  async function renderRevealedCard() {
    const app = await renderCard();
    await pressButton('Ver dados');
    await enterPin();
    await screen.findByText(CARD_NUMBER);
    return app;
  }

  const queryCardNumber = () => screen.queryByText(CARD_NUMBER, { includeHiddenElements: true });

  it('shows the expiry and the CVC after the PIN', async () => {
    await renderRevealedCard();

    expect(screen.getByText('03/32')).toBeOnTheScreen();
    expect(screen.getByText('418')).toBeOnTheScreen();
  });

  it('shows nothing after a wrong PIN', async () => {
    await renderCard();

    await pressButton('Ver dados');
    await enterPin('000000');

    expect(await screen.findByText(/Senha incorreta/)).toBeOnTheScreen();
    expect(queryCardNumber()).not.toBeOnTheScreen();
  });

  it('copies the number without spaces', async () => {
    const copy = jest.spyOn(Clipboard, 'setStringAsync');
    await renderRevealedCard();

    await pressButton(/Número/);

    expect(copy).toHaveBeenCalledWith(CARD_CREDENTIALS.number);
  });

  it('blocks screenshots for 30 seconds, and then hides the details', async () => {
    const { screenProtection } = (await renderRevealedCard()).services;
    await advanceTime(29_000);
    expect(screenProtection.preventCapture).toHaveBeenCalled();
    expect(screenProtection.allowCapture).not.toHaveBeenCalled();

    await advanceTime(1_000);

    expect(queryCardNumber()).not.toBeOnTheScreen();
    expect(screenProtection.allowCapture).toHaveBeenCalled();
  });

  it.each([
    ['leaves the screen', () => router.navigate('/')],
    ['selects another card', () => router.setParams({ cardId: issuer.cards[1]?.id })],
  ])('hides the details when the user %s', async (_description, leave) => {
    await renderRevealedCard();

    await act(async () => leave());

    expect(queryCardNumber()).not.toBeOnTheScreen();
  });

  it('hides the details when the app goes to the background', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    await renderRevealedCard();

    await act(async () => addListener.mock.lastCall?.[1]('background'));

    expect(queryCardNumber()).not.toBeOnTheScreen();
  });

  it('discards details that arrive after the user left the screen', async () => {
    await renderCard();
    const releaseResponse = fakeApi.delay('post', '/cards/{card_id}/credentials');
    await pressButton('Ver dados');
    await enterPin();
    await act(async () => router.navigate('/'));

    await act(async () => releaseResponse());
    await advanceTime(1_000);

    expect(queryCardNumber()).not.toBeOnTheScreen();
  });

  it('keeps the number out of the caches', async () => {
    await renderRevealedCard();

    const entries = [...queryClient.getQueryCache().getAll(), ...queryClient.getMutationCache().getAll()];

    expect(JSON.stringify(entries.map(({ state }) => state.data))).not.toContain(CARD_CREDENTIALS.number);
  });

  it("shows a physical card's chip PIN after the PIN", async () => {
    await renderCard({ kind: 'physical' });

    await pressButton('Senha do chip');
    await enterPin();

    expect(await screen.findByText(CHIP_PIN)).toBeOnTheScreen();
  });
});

describe('freezing', () => {
  it('works without the PIN, even during a PIN lock', async () => {
    await renderCard({}, { user: buildPinLockedUser() });

    await pressButton('Congelar');

    expect(await screen.findByRole('img', { name: /7305, Congelado/ })).toBeOnTheScreen();
  });

  it('reports a failure and leaves the card active', async () => {
    await renderCard();
    fakeApi.failNext('post', '/cards/{card_id}/freeze', 'timeout');

    await pressButton('Congelar');

    expect(await screen.findByText(/Não conseguimos falar com a Ciranda/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /7305, Ativo/ })).toBeOnTheScreen();
  });

  it('needs the PIN to unfreeze', async () => {
    await renderCard({ status: 'frozen' });

    await pressButton('Descongelar');
    await enterPin();

    expect(await screen.findByRole('img', { name: /7305, Ativo/ })).toBeOnTheScreen();
  });
});

describe('monthly limit', () => {
  it('is set from the keypad', async () => {
    await renderCard();

    await pressButton('Limite');
    await pressKeypad('10000');
    await pressButton('Salvar limite');

    expect(await screen.findByText(/R\$\s0,00 de R\$\s100,00/)).toBeOnTheScreen();
  });

  it('is removed', async () => {
    await renderCard({ monthlyLimitCents: 10_000 });

    await pressButton('Limite');
    await pressButton('Remover limite');

    expect(await screen.findByText(/sem limite/)).toBeOnTheScreen();
  });

  it('keeps the typed amount after a failure', async () => {
    await renderCard();
    fakeApi.failNext('put', '/cards/{card_id}/limit');

    await pressButton('Limite');
    await pressKeypad('10000');
    await pressButton('Salvar limite');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('R$ 100,00')).toBeOnTheScreen();
  });

  it('says so when the card no longer exists', async () => {
    await renderApp({ route: '/cards/unknown/limit' });

    expect(screen.getByText('Este cartão não existe mais')).toBeOnTheScreen();
  });
});

describe('options', () => {
  it('cancels a card only after confirmation', async () => {
    await renderCard();
    await pressButton('Opções do cartão');
    await pressButton('Cancelar cartão');
    await advanceTime(1_000);
    expect(issuer.cards[0]?.status).toBe('active');

    await pressButton('Cancelar cartão');

    expect(await screen.findByText('Cartão cancelado.')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /7305/ })).not.toBeOnTheScreen();
  });

  it('replaces a virtual card with a new number', async () => {
    await renderCard();

    await pressButton('Opções do cartão');
    await pressButton(/Gerar novo número/);
    await advanceTime(1_000);
    await pressButton('Gerar novo número');

    expect(await screen.findByRole('img', { name: /9910/ })).toBeOnTheScreen();
  });

  it('does not take a double tap on a menu row as its confirmation', async () => {
    await renderCard();
    await pressButton('Opções do cartão');

    await pressButton(/Gerar novo número/);
    await pressButton('Gerar novo número');

    expect(fakeApi.getRequests('post', '/cards/{card_id}/replacement')).toHaveLength(0);
  });

  it('replaces a physical card at a confirmed address', async () => {
    await renderCard({ kind: 'physical' });

    await pressButton('Opções do cartão');
    await pressButton(/Pedir segunda via/);
    expect(await screen.findByDisplayValue('Avenida Paulista')).toBeOnTheScreen();
    await pressButton('Pedir segunda via');

    expect(await screen.findByRole('img', { name: /Físico, Solicitado/ })).toBeOnTheScreen();
  });
});
