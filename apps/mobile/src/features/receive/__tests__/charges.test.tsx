import { fireEvent, screen } from '@testing-library/react-native';

import { buildCharge, pix, receivePayment } from '@test/fake-api/handlers/pix';
import { advanceTime, emitRefetch, fakeApi, pressButton, pressKeypad, renderApp, setOnline } from '@test/index';

import { getDisplayedCode } from './displayed-code';

const PAID_HEADING = { name: 'Pix recebido' };

async function openCharge(overrides: Parameters<typeof buildCharge>[0] = {}) {
  const charge = buildCharge(overrides);
  pix.charges = [charge];
  await renderApp({ route: `/receive/charges/${charge.id}` });
  return charge;
}

describe('new charge', () => {
  it('creates a charge with an amount and a description, and shows its code', async () => {
    await renderApp({ route: '/receive/charges/new' });
    await pressKeypad('1250');
    await pressButton('Adicionar descrição');
    fireEvent.changeText(screen.getByLabelText('Descrição'), 'Tapioca');
    await pressButton('Concluir');

    await pressButton('Criar cobrança');

    expect(await screen.findByText('Um pagamento')).toBeOnTheScreen();
    expect(pix.charges).toMatchObject([{ amountCents: 1_250, description: 'Tapioca', brCode: getDisplayedCode() }]);
  });

  it('creates a charge without an amount', async () => {
    await renderApp({ route: '/receive/charges/new' });

    await pressButton('Criar cobrança');

    expect(await screen.findByText('Valor livre')).toBeOnTheScreen();
  });

  it('repeats an unanswered request with the same key', async () => {
    await renderApp({ route: '/receive/charges/new' });
    fakeApi.failNext('post', '/pix/charges', 'timeout');
    await pressButton('Criar cobrança');
    await screen.findByText(/Não conseguimos falar com a Ciranda/);
    await advanceTime(1_000);

    await pressButton('Criar cobrança');

    const keys = fakeApi.getIdempotencyKeys('post', '/pix/charges');
    expect(keys).toEqual([keys[0], keys[0]]);
  });
});

describe('charge', () => {
  it('turns into the paid state', async () => {
    const charge = await openCharge();

    receivePayment({ chargeId: charge.id });
    await emitRefetch('pix');

    expect(await screen.findByRole('heading', PAID_HEADING)).toBeOnTheScreen();
  });

  it('stays open when another payment arrives', async () => {
    const charge = await openCharge();

    receivePayment({ amountCents: 1_250 });
    await advanceTime(5_100);

    expect(getDisplayedCode()).toBe(charge.brCode);
  });

  it('returns to the code of a charge without an amount, and lists the payment', async () => {
    const charge = await openCharge({ amountCents: null });
    receivePayment({ chargeId: charge.id });
    await emitRefetch('pix');

    await pressButton('Receber outro');

    expect(await screen.findByText('1 pagamento')).toBeOnTheScreen();
    expect(getDisplayedCode()).toBe(charge.brCode);
  });

  it('is cancelled after a confirmation', async () => {
    await openCharge();

    await pressButton('Cancelar cobrança');
    await pressButton('Sim, cancelar');

    expect(await screen.findByText('Cobrança cancelada')).toBeOnTheScreen();
  });

  it('shows the payment when the charge was paid just before the cancellation', async () => {
    const charge = await openCharge();
    await pressButton('Cancelar cobrança');
    receivePayment({ chargeId: charge.id });

    await pressButton('Sim, cancelar');

    expect(await screen.findByRole('heading', PAID_HEADING)).toBeOnTheScreen();
  });

  it('expires while offline', async () => {
    await openCharge({ expiresAt: new Date(Date.now() + 60_000).toISOString() });
    await setOnline(false);

    await advanceTime(61_000);

    expect(await screen.findByText('Cobrança expirada')).toBeOnTheScreen();
  });

  it('starts a new charge with the terms of an expired one', async () => {
    await openCharge({ status: 'expired', description: 'Tapioca' });

    await pressButton('Cobrar de novo');

    expect(await screen.findByRole('button', { name: 'Tapioca' })).toBeOnTheScreen();
    expect(screen.getByText('R$ 12,50')).toBeOnTheScreen();
  });
});

describe('charge list', () => {
  it('offers to create the first charge', async () => {
    await renderApp({ route: '/receive/charges' });

    expect(await screen.findByText('Nenhuma cobrança ainda')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    pix.charges = [buildCharge({ description: 'Tapioca' }), buildCharge({ description: 'Suco', status: 'paid' })];
    await renderApp({ route: '/receive/charges' });

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Pagas' }));

    expect(await screen.findByText('Suco')).toBeOnTheScreen();
    expect(screen.queryByText('Tapioca')).not.toBeOnTheScreen();
  });

  it('reopens a charge offline', async () => {
    const charge = buildCharge({ description: 'Tapioca' });
    pix.charges = [charge];
    await renderApp({ route: '/receive/charges', isOnline: false });

    await pressButton(/Tapioca/);

    expect(await screen.findByText('Sem conexão para confirmar pagamentos')).toBeOnTheScreen();
    expect(getDisplayedCode()).toBe(charge.brCode);
  });
});
