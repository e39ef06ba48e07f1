import { screen } from '@testing-library/react-native';

import { pix, receivePayment } from '@test/fake-api/handlers/pix';
import { advanceTime, emitRefetch, fakeApi, pressButton, pressKeypad, renderApp, setOnline } from '@test/index';

import { getDisplayedCode, REUSABLE_CODE } from './displayed-code';

const route = '/receive/point-of-sale';
const PAID_HEADING = { name: 'Pix recebido' };

async function startSale(digits: string): Promise<void> {
  await pressKeypad(digits);
  await pressButton(/^Cobrar/);
  await advanceTime(100);
}

async function announcePayment(overrides: Parameters<typeof receivePayment>[0] = {}): Promise<void> {
  receivePayment(overrides);
  await emitRefetch('pix');
  await advanceTime(100);
}

describe('point-of-sale mode', () => {
  it('keeps the screen awake', async () => {
    const { services } = await renderApp({ route });

    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
  });

  it('hides the balance', async () => {
    await renderApp({ route, balanceCents: 284_760 });

    expect(screen.queryByText(/2\.847/)).not.toBeOnTheScreen();
  });

  it("shows a charge's code for the typed amount", async () => {
    await renderApp({ route });

    await startSale('1250');

    expect(pix.charges).toMatchObject([{ amountCents: 1_250, brCode: getDisplayedCode() }]);
  });

  it("confirms the sale with today's total and count", async () => {
    receivePayment({ amountCents: 800, creditedAt: new Date(Date.now() - 60_000).toISOString() });
    await renderApp({ route });
    await startSale('1250');

    await announcePayment({ chargeId: pix.charges[0]?.id });

    expect(screen.getByRole('heading', PAID_HEADING)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Recebido hoje' })).toHaveTextContent(/R\$\s20,50.*2 Pix/);
  });

  it('starts the next sale in one tap', async () => {
    await renderApp({ route });
    await startSale('1250');
    await announcePayment({ chargeId: pix.charges[0]?.id });

    await pressButton('Próxima venda');

    expect(screen.getByText('R$ 0,00')).toBeOnTheScreen();
  });

  it.each([
    [1_250, 'Pix recebido: 12 reais e 50 centavos, de João.'],
    [100, 'Pix recebido: 1 real, de João.'],
    [1, 'Pix recebido: 1 centavo, de João.'],
  ])('speaks a payment of %i centavos once', async (amountCents, expected) => {
    const { services } = await renderApp({ route });

    await announcePayment({ amountCents });
    await advanceTime(10_000);

    expect(jest.mocked(services.speech.speak).mock.calls).toEqual([[expected, 'pt-BR']]);
  });

  it('speaks nothing while muted', async () => {
    const { services } = await renderApp({ route });
    await pressButton('Desligar aviso por voz');

    await announcePayment();

    expect(services.speech.speak).not.toHaveBeenCalled();
  });

  it('keeps the typed amount when a payment arrives', async () => {
    await renderApp({ route });
    await pressKeypad('700');

    await announcePayment({ amountCents: 1_250 });

    expect(screen.getByText('Pix de R$ 12,50 recebido')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Cobrar R\$\s7,00/ })).toBeOnTheScreen();
  });

  it('does not confirm an earlier payment when the typed amount is erased', async () => {
    await renderApp({ route });
    await pressKeypad('7');
    await announcePayment({ amountCents: 1_250 });

    await pressButton('Apagar');

    expect(screen.queryByRole('heading', PAID_HEADING)).not.toBeOnTheScreen();
  });

  it('cancels the charge of an abandoned sale', async () => {
    await renderApp({ route });
    await startSale('1250');

    await pressButton('Cancelar venda');

    expect(await screen.findByText('Valor da venda')).toBeOnTheScreen();
    expect(pix.charges[0]?.status).toBe('cancelled');
  });

  it('falls back to the cached code offline', async () => {
    await renderApp({ route, isOnline: false });

    await startSale('1250');

    expect(getDisplayedCode()).toBe(REUSABLE_CODE);
    expect(screen.getByText('Escaneie e digite o valor')).toBeOnTheScreen();
  });

  it('keeps the code on screen after a double tap', async () => {
    await renderApp({ route, isOnline: false });
    await startSale('1250');

    await pressButton('Próxima venda');

    expect(getDisplayedCode()).toBe(REUSABLE_CODE);
  });

  it('falls back to the cached code when the charge fails', async () => {
    await renderApp({ route });
    fakeApi.fail('post', '/pix/charges');

    await startSale('1250');

    expect(getDisplayedCode()).toBe(REUSABLE_CODE);
  });

  it('falls back to the cached code when the charge is slow, and keeps it', async () => {
    await renderApp({ route });
    const releaseResponse = fakeApi.delay('post', '/pix/charges');
    await startSale('1250');

    await advanceTime(4_000);
    releaseResponse();
    await advanceTime(100);

    expect(getDisplayedCode()).toBe(REUSABLE_CODE);
  });

  it('does not take a smaller amount as the payment of the sale', async () => {
    await renderApp({ route, isOnline: false });
    await startSale('1250');
    receivePayment({ amountCents: 125 });

    await setOnline(true);

    expect(await screen.findByText('Chegou R$ 1,25, mas não confere com esta venda')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', PAID_HEADING)).not.toBeOnTheScreen();
  });

  it("does not take an earlier customer's payment as the payment of the sale", async () => {
    await renderApp({ route, isOnline: false });
    receivePayment({ amountCents: 1_250 });
    await advanceTime(30_000);
    await startSale('1250');

    await setOnline(true);

    expect(await screen.findByText(/não confere com esta venda/)).toBeOnTheScreen();
  });

  it('catches up on every payment after reconnecting', async () => {
    const { services } = await renderApp({ route, isOnline: false });
    ['Ana', 'Caio', 'Edson', 'Helena'].forEach((payerName) => receivePayment({ payerName, amountCents: 500 }));

    await setOnline(true);

    expect(await screen.findAllByText(/^(Ana|Caio|Edson|Helena)$/)).toHaveLength(4);
    expect(services.speech.speak).toHaveBeenCalledWith('4 Pix recebidos, no total de 20 reais.', 'pt-BR');
  });
});
