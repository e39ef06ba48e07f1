import { fireEvent, screen } from '@testing-library/react-native';

import { pix } from '@test/fake-api/handlers/pix';
import { advanceTime, bank, buildAccount, buildMainAccount, fakeApi, pressButton, renderApp } from '@test/index';

const route = '/receive/salary';
const MOVE_BUTTON = 'Passar para a conta principal';

const buildAccounts = () => [
  buildMainAccount({ balanceCents: 0 }),
  buildAccount({ kind: 'salary', balanceCents: 245_000 }),
];

async function enableAutomaticTransfer(): Promise<void> {
  fireEvent(await screen.findByRole('switch', { name: 'Passar automaticamente' }), 'valueChange', true);
  await advanceTime(100);
}

describe('salary account', () => {
  it('shares bank, branch, account and holder', async () => {
    const { services } = await renderApp({ route });

    await pressButton('Compartilhar');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Banco: 901 · Banco Ipê\nAgência: 0001\nConta: 4820193-7\nTitular: Marina Alves\nCPF: 111.444.777-35',
    );
  });

  it('says that the account is still being opened', async () => {
    pix.salaryAccount = { ...pix.salaryAccount, branch: null, number: null };

    await renderApp({ route });

    expect(await screen.findByText(/Estamos abrindo sua conta salário/)).toBeOnTheScreen();
  });

  it('moves the whole balance in one tap', async () => {
    await renderApp({ route, accounts: buildAccounts() });

    await pressButton(MOVE_BUTTON);

    expect(await screen.findByText('O saldo já está na conta principal')).toBeOnTheScreen();
    expect(bank.accounts.map(({ balanceCents }) => balanceCents)).toEqual([245_000, 0]);
  });

  it('disables the move while offline', async () => {
    await renderApp({ route, accounts: buildAccounts(), isOnline: false });

    expect(await screen.findByRole('button', { name: MOVE_BUTTON })).toBeDisabled();
  });

  it('turns the automatic transfer on', async () => {
    await renderApp({ route });

    await enableAutomaticTransfer();

    expect(pix.salaryAccount.isAutomaticTransferEnabled).toBe(true);
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('turns the switch back when saving fails', async () => {
    await renderApp({ route });
    fakeApi.fail('patch', '/salary-account', 'timeout');

    await enableAutomaticTransfer();

    expect(await screen.findByText(/Não conseguimos falar com a Ciranda/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});
