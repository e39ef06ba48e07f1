import { BILL_BARCODE, BILL_LINE, bills } from '@test/fake-api/handlers/bills';
import { advanceTime, bank, confirmPayment, fakeApi, pressButton, pressKeypad, Refusal, renderApp } from '@test/index';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard');

const SCANNED_ROUTE = `/bills?line=${BILL_BARCODE}`;

async function typeLine(text) {
  fireEvent.changeText(await screen.findByLabelText('Código do boleto'), text);
  await advanceTime(50);
}

describe('entering the line', () => {
  it('groups and counts the digits while they are typed', async () => {
    await renderApp({ route: '/bills' });

    await typeLine('836000000015324');

    expect(screen.getByDisplayValue('83600000001-5 324')).toBeOnTheScreen();
    expect(screen.getByText('15 de 48 números')).toBeOnTheScreen();
  });

  it('looks the bill up when the last digit is typed', async () => {
    await renderApp({ route: '/bills' });

    await typeLine(BILL_LINE);

    expect(await screen.findByText('Escola Girassol')).toBeOnTheScreen();
    expect(screen.getByText('25 jan 2027')).toBeOnTheScreen();
  });

  it('returns from the review to the typed line', async () => {
    await renderApp({ route: '/bills' });
    await typeLine(BILL_LINE);
    await screen.findByText('Escola Girassol');

    await pressButton('Voltar');

    expect(await screen.findByDisplayValue(BILL_LINE)).toBeOnTheScreen();
  });

  it('looks up a pasted barcode', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(BILL_BARCODE);
    await renderApp({ route: '/bills' });

    await pressButton('Colar');

    expect(await screen.findByText('Escola Girassol')).toBeOnTheScreen();
  });

  it('looks up the line at the end of a pasted email', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(`${'Prezada cliente, segue sua fatura. '.repeat(30)}${BILL_LINE}`);
    await renderApp({ route: '/bills' });

    await pressButton('Colar');

    expect(await screen.findByText('Escola Girassol')).toBeOnTheScreen();
  });

  it('shows "invalid code" and no amount for a wrong check digit', async () => {
    await renderApp({ route: '/bills' });

    await typeLine(BILL_LINE.replace(' 3 ', ' 4 '));

    expect(await screen.findByText(/^Código inválido/)).toBeOnTheScreen();
    expect(screen.queryByText(/R\$/)).toBeNull();
  });

  it('retries a scanned code after the lookup fails', async () => {
    fakeApi.failNext('post', '/bills/lookup', 'timeout');
    await renderApp({ route: SCANNED_ROUTE });

    await pressButton('Continuar');

    expect(await screen.findByText('Escola Girassol')).toBeOnTheScreen();
  });

  it('links a bill that the user already paid to its receipt', async () => {
    const refusal = new Refusal(409, 'bill_already_paid', 'Esse boleto já foi pago.', { transactionId: 'paid-id' });
    fakeApi.fail('post', '/bills/lookup', refusal);
    const app = await renderApp({ route: SCANNED_ROUTE });

    await pressButton(/Ver comprovante/);

    expect(app.getPathname()).toBe('/receipt/paid-id');
  });

  it('looks nothing up while offline', async () => {
    await renderApp({ route: '/bills', isOnline: false });

    await typeLine(BILL_LINE);

    expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
    expect(fakeApi.getRequests('post', '/bills/lookup')).toHaveLength(0);
  });
});

describe('reviewing the bill', () => {
  it('pays the quoted total and opens the receipt', async () => {
    const app = await renderApp({ route: SCANNED_ROUTE, balanceCents: 10_000 });

    await confirmPayment();

    expect(bank.accounts[0].balanceCents).toBe(5_000);
    expect(app.getPathname()).toMatch(/^\/receipt\//);
  });

  it('itemises the charges of an overdue bill', async () => {
    Object.assign(bills.quote, { isOverdue: true, fineCents: 100, interestCents: 17, totalCents: 5_117 });

    await renderApp({ route: SCANNED_ROUTE });

    expect(await screen.findByText('Vencido')).toBeOnTheScreen();
    expect(screen.getByText('+ R$ 1,00')).toBeOnTheScreen();
    expect(screen.getByText('+ R$ 0,17')).toBeOnTheScreen();
  });

  it('asks for the amount of a bill that has none', async () => {
    Object.assign(bills.quote, { amountCents: null, totalCents: null, dueDate: null });
    await renderApp({ route: SCANNED_ROUTE, balanceCents: 10_000 });

    await pressKeypad('1234');
    await confirmPayment();

    expect(bank.accounts[0].balanceCents).toBe(8_766);
  });

  it('shows the shortfall when the balance is too low', async () => {
    await renderApp({ route: SCANNED_ROUTE, balanceCents: 2_000 });

    expect(await screen.findByText('Saldo insuficiente. Faltam R$ 30,00.')).toBeOnTheScreen();
  });

  it('refreshes a stale quote and pays the new total after another confirmation', async () => {
    await renderApp({ route: SCANNED_ROUTE, balanceCents: 10_000 });
    await screen.findByText('Escola Girassol');
    bills.validQuoteId = null;
    Object.assign(bills.quote, { isOverdue: true, fineCents: 100, totalCents: 5_100 });

    await confirmPayment();
    await screen.findByText(/^Consultamos o boleto de novo/);
    await confirmPayment();

    expect(bank.accounts[0].balanceCents).toBe(4_900);
  });
});
