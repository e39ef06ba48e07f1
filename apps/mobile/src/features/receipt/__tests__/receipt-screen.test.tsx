import { screen } from '@testing-library/react-native';
import { buildTransaction, statement } from '@test/fake-api/handlers/statement';
import { advanceTime, createId, fakeApi, pressButton, renderApp } from '@test/index';

const EmptyScreen = () => null;
const LINKED_ROUTES = { '(app)/chat/new': EmptyScreen, '(app)/receive/refund/[transactionId]': EmptyScreen };

async function renderReceipt(overrides: Parameters<typeof buildTransaction>[0] = {}) {
  const transaction = buildTransaction(overrides);
  statement.transactions = [transaction];
  const app = await renderApp({ route: `/receipt/${transaction.id}`, routes: LINKED_ROUTES });
  return { app, transaction };
}

describe('content', () => {
  it.each([
    ['pix_in', 'in', 'Pix recebido'],
    ['pix_out', 'out', 'Pix enviado'],
    ['p2p_in', 'in', 'Transferência recebida'],
    ['p2p_out', 'out', 'Transferência feita'],
    ['bill', 'out', 'Boleto pago'],
    ['withdrawal', 'out', 'Saque feito'],
    ['card', 'out', 'Compra no cartão'],
    ['merchant', 'out', 'Pagamento feito'],
    ['support_out', 'out', 'Apoio enviado'],
    ['support_in', 'in', 'Apoio recebido'],
    ['repayment', 'in', 'Parcela recebida'],
    ['repayment', 'out', 'Parcela paga'],
    ['internal', 'out', 'Dinheiro movido'],
    ['salary_in', 'in', 'Salário recebido'],
    ['refund', 'in', 'Devolução recebida'],
    ['refund', 'out', 'Devolução feita'],
  ] as const)('titles a completed %s with direction %s', async (type, direction, expectedTitle) => {
    await renderReceipt({ type, direction });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('shows the parties, fee, identifier and verification code', async () => {
    await renderReceipt({ amountCents: 8_500, externalRef: 'E12345678202701101230abcdefghijk' });

    const expectedTexts = ['R$ 85,00', 'Ana Lima', '***.444.777-**', 'Banco Ipê', 'Grátis', '7K4M-92QD-X3TB', /^E1234/];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'QR para conferir o comprovante' })).toBeOnTheScreen();
  });

  it('calls a pending foreign purchase an estimate', async () => {
    const details = { originalCurrency: 'USD', originalAmount: '9.99', iofCents: 192 };

    await renderReceipt({ type: 'card', status: 'pending', details });

    expect(screen.getByText('US$ 9,99')).toBeOnTheScreen();
    expect(screen.getByText(/cotação final é definida pela bandeira/)).toBeOnTheScreen();
  });

  it('translates the main account in an internal move', async () => {
    statement.receiptOverrides = { account: { kind: 'goal', name: 'Viagem' } };

    await renderReceipt({
      type: 'internal',
      direction: 'in',
      counterparty: '',
      details: { counterpartyAccountKind: 'main' },
    });

    expect(screen.getByText('Conta principal')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('polls a pending payment until it completes', async () => {
    const { transaction } = await renderReceipt({ status: 'pending' });
    expect(screen.getByRole('heading', { name: 'Processando' })).toBeOnTheScreen();
    transaction.status = 'completed';

    await advanceTime(5_000);

    expect(await screen.findByRole('heading', { name: 'Pix enviado' })).toBeOnTheScreen();
  });

  it('says that a failed payment took no money', async () => {
    await renderReceipt({ status: 'failed' });

    expect(screen.getByText('Nenhum valor saiu da sua conta.')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    fakeApi.delay('get', '/transactions/{transaction_id}/receipt');

    await renderReceipt();

    expect(screen.getByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();
  });

  it('names the cause when the receipt does not exist', async () => {
    await renderApp({ route: `/receipt/${createId()}` });

    expect(await screen.findByText('Não encontramos o que você procura.')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('shares the receipt as an image', async () => {
    const { app } = await renderReceipt();

    await pressButton('Compartilhar comprovante');

    expect(app.services.sharing.shareViewAsImage).toHaveBeenCalledTimes(1);
  });

  it('opens chat with the transaction attached', async () => {
    const { app, transaction } = await renderReceipt();

    await pressButton('Preciso de ajuda');

    expect(app.getPathnameWithParams()).toBe(`/chat/new?transactionId=${transaction.id}`);
  });

  it('opens the refund of a refundable Pix', async () => {
    statement.receiptOverrides = { isRefundable: true };
    const { app, transaction } = await renderReceipt({ type: 'pix_in', direction: 'in' });

    await pressButton('Devolver Pix');

    expect(app.getPathname()).toBe(`/receive/refund/${transaction.id}`);
  });

  it('reports cash that did not come out', async () => {
    const { app, transaction } = await renderReceipt({ type: 'withdrawal' });

    await pressButton('Não recebi o dinheiro');

    expect(app.getSearchParams()).toEqual({ transactionId: transaction.id, subject: 'cash_not_dispensed' });
  });

  it('shows an open dispute instead of offering another', async () => {
    statement.receiptOverrides = { disputeStatus: 'open' };

    await renderReceipt({ type: 'withdrawal' });

    expect(screen.getByText('Contestação em análise')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Não recebi o dinheiro' })).not.toBeOnTheScreen();
  });
});
