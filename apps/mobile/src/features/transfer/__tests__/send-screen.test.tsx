import { fireEvent, screen } from '@testing-library/react-native';

import { buildLimit, buildRecipient, transfers } from '@test/fake-api/handlers/transfer';
import { advanceTime, emitRefetch, enterPin, fakeApi, pressButton, pressKeypad, Refusal, renderApp } from '@test/index';

const KEY_ROUTE = '/transfer/pix?code=helena@example.com';

const getLookups = () => fakeApi.getRequestBodies('post', '/recipients/lookup');

async function payAmount(digits: string) {
  await pressKeypad(digits);
  await pressButton('Continuar');
  await enterPin();
  await advanceTime(50);
}

describe('sending to a looked-up recipient', () => {
  it('pays a contact inside Ciranda and opens the receipt', async () => {
    const app = await renderApp({ route: '/transfer/send?contactId=contact-1', balanceCents: 10_000 });

    await payAmount('3000');

    expect(fakeApi.getRequests('post', '/p2p')[0]?.body).toMatchObject({ amountCents: 3_000 });
    expect(app.getPathname()).toMatch(/^\/receipt\//);
  });

  it('binds a Pix to its lookup', async () => {
    const recipient = buildRecipient();
    fakeApi.on('post', '/recipients/lookup', () => recipient);
    await renderApp({ route: KEY_ROUTE, balanceCents: 10_000 });

    await payAmount('3000');

    expect(fakeApi.getRequests('post', '/pix/transfers')[0]?.body).toMatchObject({ recipientId: recipient.id });
  });

  it('reviews the name, masked CPF and institution of a first-time recipient', async () => {
    fakeApi.on('post', '/recipients/lookup', () => buildRecipient({ isFirstTime: true }));
    await renderApp({ route: KEY_ROUTE, balanceCents: 10_000 });
    await pressKeypad('3000');

    await pressButton('Continuar');

    expect(screen.getByText('Primeira transferência para Helena Farias')).toBeOnTheScreen();
    expect(screen.getByText('***.982.247-**')).toBeOnTheScreen();
    expect(screen.getByText('Banco Buriti')).toBeOnTheScreen();
  });

  it('has no keypad when the code fixes the amount', async () => {
    fakeApi.on('post', '/recipients/lookup', () => buildRecipient({ amountCents: 4_590, description: 'Pedido 12' }));

    await renderApp({ route: KEY_ROUTE, balanceCents: 10_000 });

    expect(await screen.findByText('Pedido 12')).toBeOnTheScreen();
    expect(screen.queryByTestId('amount-keypad')).not.toBeOnTheScreen();
  });

  it('asks whether eleven digits are a CPF or a phone', async () => {
    fakeApi.failNext('post', '/recipients/lookup', new Refusal(422, 'pix_key_ambiguous_cpf_or_phone', 'Escolha.'));
    await renderApp({ route: '/transfer/pix?code=11987654374' });

    await pressButton(/119\.876\.543-74/);
    await advanceTime(50);

    expect(getLookups().at(-1)).toEqual({ text: '11987654374', keyType: 'cpf' });
  });

  it('shows why a lookup was refused', async () => {
    fakeApi.fail('post', '/recipients/lookup', new Refusal(404, 'pix_key_not_found', 'Não encontramos essa chave.'));

    await renderApp({ route: KEY_ROUTE });

    expect(await screen.findByText('Não encontramos essa chave.')).toBeOnTheScreen();
  });

  it('states an exceeded limit before the PIN', async () => {
    transfers.limits = [buildLimit(), buildLimit({ period: 'night', limitCents: 100_000, usedCents: 99_000 })];
    await renderApp({ route: KEY_ROUTE, balanceCents: 10_000 });

    await pressKeypad('3000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Restam R\$\s10,00 do seu limite noturno/);
  });

  it('does not repeat the lookup on a live event', async () => {
    await renderApp({ route: KEY_ROUTE });

    await emitRefetch('contacts');

    expect(getLookups()).toHaveLength(1);
  });

  it('repeats a lookup that expired before the payment', async () => {
    fakeApi.failNext('post', '/pix/transfers', new Refusal(409, 'recipient_expired', 'Precisamos conferir de novo.'));
    await renderApp({ route: KEY_ROUTE, balanceCents: 10_000 });

    await payAmount('3000');

    expect(getLookups()).toHaveLength(2);
  });
});

describe('sending to a bank account', () => {
  async function submitAccount(taxId: string) {
    await renderApp({ route: '/transfer/bank-account' });
    await pressButton(/Banco Buriti/);
    fireEvent.changeText(screen.getByLabelText('Agência'), '1204');
    fireEvent.changeText(screen.getByLabelText('Conta com dígito'), '45678-X');
    fireEvent.changeText(screen.getByLabelText('CPF ou CNPJ de quem recebe'), taxId);
    await pressButton('Continuar');
    await advanceTime(50);
  }

  it.each(['sao fran', '908'])('finds an institution by "%s"', async (search) => {
    await renderApp({ route: '/transfer/bank-account' });

    fireEvent.changeText(screen.getByRole('searchbox'), search);

    expect(screen.getByText('Banco São Francisco')).toBeOnTheScreen();
    expect(screen.queryByText('Banco Buriti')).not.toBeOnTheScreen();
  });

  it('looks up the typed account', async () => {
    await submitAccount('52998224725');

    expect(getLookups()).toEqual([
      {
        bankAccount: { ispb: '90000003', type: 'checking', branch: '1204', number: '45678-X', taxId: '529.982.247-25' },
      },
    ]);
  });

  it('marks an incomplete CPF', async () => {
    await submitAccount('529982');

    expect(screen.getByRole('alert')).toHaveTextContent('Digite o CPF ou CNPJ completo.');
  });

  it('keeps the typed account when going back from the amount', async () => {
    await submitAccount('52998224725');

    await pressButton('Voltar');

    expect(await screen.findByLabelText('Conta com dígito')).toHaveDisplayValue('45678-X');
  });
});
