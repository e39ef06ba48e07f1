import { screen } from '@testing-library/react-native';

import { addAgentReply, chat } from '@test/fake-api/handlers/chat';
import { buildTransaction, statement } from '@test/fake-api/handlers/statement';
import {
  buildApprovedUser,
  buildBlockedUser,
  buildPendingUser,
  emitRefetch,
  fakeApi,
  pressButton,
  renderApp,
} from '@test/index';

import { createThread, sendMessage } from './chat-actions';

describe('thread list', () => {
  it.each([
    ['approved', buildApprovedUser(), 'Pix e transferências'],
    ['pending', buildPendingUser(), 'Meu cadastro'],
    ['rejected', buildPendingUser({ status: 'rejected' }), 'Meu cadastro'],
    ['blocked', buildBlockedUser(), 'Conta bloqueada'],
  ])('offers a common subject to a user who is %s', async (_status, user, expectedSubject) => {
    await renderApp({ route: '/chat', user });

    expect(await screen.findByRole('button', { name: expectedSubject })).toBeOnTheScreen();
  });

  it('starts a thread with the chosen subject', async () => {
    createThread();
    await renderApp({ route: '/chat' });

    await pressButton('Nova conversa');
    await pressButton('Senha e segurança');
    await sendMessage('Perdi meu celular');

    expect(chat.threads[0]).toMatchObject({ subject: 'security', lastMessageText: 'Perdi meu celular' });
  });

  it('shows the latest message and the resolved status', async () => {
    createThread({ status: 'resolved' });

    await renderApp({ route: '/chat' });

    expect(await screen.findByText('Você: Meu Pix não chegou')).toBeOnTheScreen();
    expect(screen.getByText('Resolvida')).toBeOnTheScreen();
  });

  it('counts a live reply on the row and on the tab', async () => {
    const thread = createThread();
    await renderApp({ route: '/chat' });

    addAgentReply(thread, 'Já estou vendo.');
    await emitRefetch('chat');

    expect(await screen.findByLabelText('1 mensagem não lida')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: /^Chat.*1/ })).toBeOnTheScreen();
  });

  it('loads the list on retry after an error', async () => {
    createThread();
    const restoreRoute = fakeApi.fail('get', '/chat/threads');
    await renderApp({ route: '/chat' });
    await screen.findByRole('button', { name: 'Tentar de novo' }, { timeout: 5_000 });

    restoreRoute();
    await pressButton('Tentar de novo');

    expect(await screen.findByText('Você: Meu Pix não chegou')).toBeOnTheScreen();
  });
});

describe('help from a receipt', () => {
  function addWithdrawal() {
    const transaction = buildTransaction({ type: 'withdrawal', counterparty: 'Mercado Jatobá' });
    statement.transactions = [transaction];
    return transaction;
  }

  it.each([
    ['', 'transaction'],
    ['&subject=cash_not_dispensed', 'cash_not_dispensed'],
    ['&subject=unknown', 'transaction'],
  ])('attaches the transaction for the query "%s"', async (query, expectedSubject) => {
    const { id } = addWithdrawal();
    await renderApp({ route: `/chat/new?transactionId=${id}${query}` });

    await sendMessage('Não saiu nenhuma nota');

    expect(await screen.findByText('Mercado Jatobá')).toBeOnTheScreen();
    expect(chat.threads).toMatchObject([{ subject: expectedSubject, transactionId: id }]);
  });

  it('continues the open thread about the same transaction', async () => {
    const { id } = addWithdrawal();
    const thread = createThread({ subject: 'transaction', transactionId: id });

    const app = await renderApp({ route: `/chat/new?transactionId=${id}` });

    await screen.findByText('Meu Pix não chegou');
    expect(app.getPathname()).toBe(`/chat/${thread.id}`);
  });
});
