import { fireEvent, screen } from '@testing-library/react-native';

import { pix, receivePayment } from '@test/fake-api/handlers/pix';
import { addDaysToNow, enterPin, pressButton, pressKeypad, renderApp } from '@test/index';

function openRefund(overrides: Parameters<typeof receivePayment>[0] = {}) {
  const { transactionId } = receivePayment({ amountCents: 4_800, ...overrides });
  return renderApp({ route: `/receive/refund/${transactionId}` });
}

async function typePartialAmount(digits: string): Promise<void> {
  fireEvent.press(await screen.findByText('Uma parte'));
  await pressKeypad(digits);
}

describe('refund', () => {
  it('refunds what is left of the payment, with the PIN', async () => {
    pix.refundedCents = 800;
    const app = await openRefund();

    await pressButton('Continuar');
    await enterPin();

    expect(pix.refundedCents).toBe(4_800);
    expect(app.getPathname()).toMatch(/^\/receipt\//);
  });

  it('refunds part of the payment', async () => {
    await openRefund();

    await typePartialAmount('1000');
    await pressButton('Continuar');
    await enterPin();

    expect(pix.refundedCents).toBe(1_000);
  });

  it('refuses more than what is left before asking for the PIN', async () => {
    pix.refundedCents = 800;
    await openRefund();

    await typePartialAmount('4001');

    expect(screen.getByText('Você pode devolver até R$ 40,00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
  });

  it('says that everything was refunded', async () => {
    pix.refundedCents = 4_800;

    await openRefund();

    expect(await screen.findByText('Você já devolveu todo este Pix')).toBeOnTheScreen();
  });

  it('says that the 90 days have passed', async () => {
    await openRefund({ settledAt: addDaysToNow(-91) });

    expect(await screen.findByText('O prazo de devolução terminou')).toBeOnTheScreen();
  });
});
