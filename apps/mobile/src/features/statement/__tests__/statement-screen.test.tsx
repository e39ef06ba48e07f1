import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildTransaction, statement } from '@test/fake-api/handlers/statement';
import {
  addDaysToNow,
  advanceTime,
  buildAccount,
  buildApprovedUser,
  buildMainAccount,
  fakeApi,
  pressButton,
  renderApp,
} from '@test/index';

const SEARCH_DELAY_MS = 400;

async function typeSearch(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Nome ou descrição'), text);
  await advanceTime(SEARCH_DELAY_MS);
}

async function applyDates(startDate: string, endDate: string) {
  await pressButton('Datas');
  fireEvent.changeText(screen.getByLabelText('De'), startDate);
  fireEvent.changeText(screen.getByLabelText('Até'), endDate);
  await pressButton('Aplicar');
}

describe('list', () => {
  it('groups transactions by day', async () => {
    statement.transactions = [
      buildTransaction(),
      buildTransaction(),
      buildTransaction({ createdAt: addDaysToNow(-1) }),
    ];

    await renderApp({ route: '/statement' });

    expect(await screen.findAllByRole('heading', { name: 'Hoje' })).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Ontem' })).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Processando'],
    ['failed', 'Não concluído'],
    ['reversed', 'Devolvido'],
  ] as const)('marks a %s transaction', async (status, expectedLabel) => {
    statement.transactions = [buildTransaction({ status })];

    await renderApp({ route: '/statement' });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('marks an unused cash code as expired rather than failed', async () => {
    statement.transactions = [
      buildTransaction({ type: 'withdrawal', status: 'failed', details: { failureReason: 'expired' } }),
    ];

    await renderApp({ route: '/statement' });

    expect(await screen.findByText('Expirado')).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    statement.transactions = Array.from({ length: 31 }, () => buildTransaction());
    await renderApp({ route: '/statement' });

    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
    await advanceTime(50);

    expect(fakeApi.getRequests('get', '/transactions').map(({ query }) => query.cursor)).toContain('30');
  });

  it('offers the full history when the period is empty', async () => {
    statement.transactions = [buildTransaction({ counterparty: 'Ana Lima', createdAt: addDaysToNow(-60) })];
    await renderApp({ route: '/statement' });

    await pressButton('Ver todo o histórico');

    expect(await screen.findByText('Ana Lima')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    fakeApi.delay('get', '/transactions');

    await renderApp({ route: '/statement' });

    expect(screen.getByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();
  });

  it('loads the list on a retry after an error', async () => {
    statement.transactions = [buildTransaction({ counterparty: 'Ana Lima' })];
    const stopFailing = fakeApi.fail('get', '/transactions');
    await renderApp({ route: '/statement' });
    await advanceTime(2_000);
    stopFailing();

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Ana Lima')).toBeOnTheScreen();
  });

  it('shows the history that Home cached when first opened offline', async () => {
    statement.transactions = [buildTransaction({ counterparty: 'Ana Lima' })];
    await renderApp({ isOnline: false });

    await pressButton('Ver extrato');

    expect(await screen.findByRole('heading', { name: 'Hoje' })).toBeOnTheScreen();
    expect(screen.getByText('Ana Lima')).toBeOnTheScreen();
  });

  it('keeps the history offline, with its stamp', async () => {
    statement.transactions = [buildTransaction({ counterparty: 'Ana Lima' })];

    await renderApp({ route: '/statement', isOnline: false });

    expect(screen.getByText(/Sem internet · atualizado às/)).toBeOnTheScreen();
    expect(screen.getByText('Ana Lima')).toBeOnTheScreen();
  });
});

describe('search and filters', () => {
  it('searches the whole history', async () => {
    statement.transactions = [
      buildTransaction({ counterparty: 'Ana Lima' }),
      buildTransaction({ counterparty: 'Carla Souza', createdAt: addDaysToNow(-90) }),
    ];
    await renderApp({ route: '/statement' });

    await typeSearch('carla');

    expect(await screen.findByText('Carla Souza')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Lima')).not.toBeOnTheScreen();
  });

  it('clears a search without results', async () => {
    statement.transactions = [buildTransaction({ counterparty: 'Ana Lima' })];
    await renderApp({ route: '/statement' });
    await typeSearch('zeppelin');

    await pressButton('Limpar filtros');

    expect(await screen.findByText('Ana Lima')).toBeOnTheScreen();
  });

  it('applies the direction and types of the filter sheet', async () => {
    await renderApp({ route: '/statement' });
    await pressButton('Filtros');
    fireEvent.press(screen.getByRole('tab', { name: 'Saídas' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Compras' }));

    await pressButton('Aplicar');

    expect(fakeApi.getRequests('get', '/transactions').at(-1)?.query).toMatchObject({
      direction: 'out',
      types: ['card', 'merchant'],
    });
  });

  it('opens on the account of the link', async () => {
    const account = buildAccount({ name: 'Viagem' });
    statement.transactions = [buildTransaction({ counterparty: 'Ana Lima' })];

    await renderApp({ route: `/statement?accountId=${account.id}`, accounts: [buildMainAccount(), account] });

    expect(screen.getByRole('heading', { name: 'Extrato · Viagem' })).toBeOnTheScreen();
    expect(screen.queryByText('Ana Lima')).not.toBeOnTheScreen();
  });

  it('applies typed dates', async () => {
    await renderApp({ route: '/statement' });

    await applyDates('01122026', '31122026');

    expect(fakeApi.getRequests('get', '/transactions').at(-1)?.query).toMatchObject({
      startDate: '2026-12-01',
      endDate: '2026-12-31',
    });
  });

  it.each([
    ['31022026', '01032026', 'Digite uma data como 25/03/2027.'],
    ['02032026', '01032026', 'O fim não pode vir antes do início.'],
    ['01012025', '01032026', 'Escolha no máximo 12 meses.'],
  ])('refuses the dates %s to %s', async (startDate, endDate, expectedMessage) => {
    await renderApp({ route: '/statement' });

    await applyDates(startDate, endDate);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('replaces the totals with the day under the finger', async () => {
    const buckets = [
      { startDate: '2027-01-09', inCents: 10_000, outCents: 500 },
      { startDate: '2027-01-10', inCents: 2_000, outCents: 700 },
    ];
    fakeApi.on('get', '/transactions/summary', () => ({
      interval: 'day' as const,
      buckets,
      inCents: 12_000,
      outCents: 1_200,
    }));
    await renderApp({ route: '/statement' });
    const chart = await screen.findByRole('slider');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 280 } });

    expect(screen.getByText('10 jan')).toBeOnTheScreen();
    expect(screen.getByText('R$ 20,00')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the CSV file with its byte order mark', async () => {
    const app = await renderApp({ route: '/statement' });
    await pressButton('Exportar extrato');

    await pressButton('Compartilhar arquivo');

    expect(app.services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'extrato.csv',
      mimeType: 'text/csv',
      content: '\ufeffData;Hora\r\n',
    });
  });

  it('confirms the email address that receives the file', async () => {
    await renderApp({ route: '/statement', user: buildApprovedUser({ email: 'marina@example.com' }) });
    await pressButton('Exportar extrato');

    await pressButton('Enviar por e-mail');

    expect(await screen.findByText(/marina@example.com/)).toBeOnTheScreen();
  });

  it('explains that email needs an address', async () => {
    await renderApp({ route: '/statement' });
    await pressButton('Exportar extrato');

    await pressButton('Enviar por e-mail');

    expect(screen.getByText(/Cadastre um e-mail no Perfil/)).toBeOnTheScreen();
  });

  it('shows a failure in the sheet', async () => {
    fakeApi.fail('get', '/transactions/export');
    await renderApp({ route: '/statement' });
    await pressButton('Exportar extrato');

    await pressButton('Compartilhar arquivo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Algo deu errado/);
  });
});
