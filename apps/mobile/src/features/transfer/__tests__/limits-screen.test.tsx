import { screen } from '@testing-library/react-native';

import { buildLimit, transfers } from '@test/fake-api/handlers/transfer';
import { advanceTime, enterPin, pressButton, pressKeypad, renderApp } from '@test/index';

async function typeDailyLimit(digits: string) {
  await renderApp({ route: '/limits' });
  await pressButton('Alterar limite diário');
  await pressKeypad(digits);
}

describe('Limits', () => {
  it('shows how much of a limit is used', async () => {
    transfers.limits = [buildLimit({ usedCents: 120_000 })];

    await renderApp({ route: '/limits' });

    expect(await screen.findByText(/Você usou R\$\s1\.200,00 de R\$\s5\.000,00/)).toBeOnTheScreen();
  });

  it('applies a decrease without the PIN', async () => {
    await typeDailyLimit('20000');

    await pressButton('Continuar');

    expect(await screen.findByText(/de R\$\s200,00/)).toBeOnTheScreen();
  });

  it('schedules an increase after the PIN', async () => {
    await typeDailyLimit('800000');

    await pressButton('Continuar');
    await enterPin();

    expect(await screen.findByText(/Sobe para R\$\s8\.000,00/)).toBeOnTheScreen();
  });

  it('states the maximum', async () => {
    await typeDailyLimit('9000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/O máximo é R\$\s50\.000,00/);
  });

  it('cancels a pending increase', async () => {
    transfers.limits = [buildLimit({ pendingLimitCents: 800_000, pendingEffectiveAt: new Date().toISOString() })];
    await renderApp({ route: '/limits' });

    await pressButton('Cancelar aumento');
    await advanceTime(50);

    expect(screen.queryByText(/Sobe para/)).not.toBeOnTheScreen();
  });

  it('disables changes while offline', async () => {
    await renderApp({ route: '/limits', isOnline: false });

    expect(await screen.findByRole('button', { name: 'Alterar limite diário' })).toBeDisabled();
  });
});
