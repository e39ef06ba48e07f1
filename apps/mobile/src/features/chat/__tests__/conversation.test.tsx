import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { addAgentReply, addChatMessage, addChatThread, chat } from '@test/fake-api/handlers/chat';
import {
  addDaysToNow,
  advanceTime,
  createId,
  emitRefetch,
  fakeApi,
  pressButton,
  renderApp,
  setOnline,
} from '@test/index';

import { createThread, getNewestMessage, renderThread, sendMessage, typeMessage } from './chat-actions';

afterEach(() => act(async () => focusManager.setFocused(undefined)));

describe('conversation', () => {
  it('separates messages by day', async () => {
    const thread = addChatThread();
    addChatMessage(thread, 'Primeira', { createdAt: addDaysToNow(-1) });
    addChatMessage(thread, 'Segunda');
    addChatMessage(thread, 'Terceira');

    await renderThread(thread);

    const separators = await screen.findAllByRole('heading', { name: /Hoje|Ontem/ });
    expect(separators.map((separator) => separator.props.children)).toEqual(['Hoje', 'Ontem']);
  });

  it('shows a sent message and clears the composer', async () => {
    await renderThread();

    await sendMessage('  Foi ontem à noite ');

    expect(getNewestMessage()).toHaveTextContent(/^Foi ontem à noite\d\d:\d\d · Enviada$/);
    expect(screen.getByLabelText('Mensagem')).toHaveDisplayValue('');
  });

  it("shows a live reply with the agent's name", async () => {
    const thread = createThread();
    await renderThread(thread);

    addAgentReply(thread, 'Já estou vendo.');
    await emitRefetch('chat');
    await screen.findByText('Já estou vendo.');
    await advanceTime(50);

    expect(screen.getByText('Caio · Ciranda')).toBeOnTheScreen();
  });

  it('marks a live reply as read', async () => {
    const thread = createThread();
    await renderThread(thread);

    addAgentReply(thread, 'Já estou vendo.');
    await emitRefetch('chat');
    await screen.findByText('Já estou vendo.');
    await advanceTime(50);

    expect(thread.unreadCount).toBe(0);
  });

  it('leaves a reply unread while the app is in the background', async () => {
    const thread = createThread();
    await renderThread(thread);
    act(() => focusManager.setFocused(false));

    addAgentReply(thread, 'Já estou vendo.');
    await emitRefetch('chat');
    await screen.findByText('Já estou vendo.');

    expect(thread.unreadCount).toBe(1);
  });

  it('finds a reply whose live event was lost', async () => {
    const thread = createThread();
    await renderThread(thread);

    addAgentReply(thread, 'Já estou vendo.');
    await advanceTime(5_000);

    expect(await screen.findByText('Já estou vendo.')).toBeOnTheScreen();
  });

  it('refetches on reconnect', async () => {
    const thread = createThread({ status: 'resolved' });
    await renderThread(thread, { isOnline: false });

    addAgentReply(thread, 'Já estou vendo.');
    await setOnline(true);

    expect(await screen.findByText('Já estou vendo.')).toBeOnTheScreen();
  });

  it('requests earlier messages at the top of the list', async () => {
    const thread = createThread();
    for (let index = 0; index < 30; index += 1) addChatMessage(thread, `Mensagem ${index}`);
    await renderThread(thread);

    fireEvent(await screen.findByText('Mensagem 29'), 'endReached');
    await advanceTime(50);

    expect(fakeApi.getRequests('get', '/chat/threads/{thread_id}/messages').at(-1)?.query.cursor).toBe('30');
  });

  it('says that a thread is resolved', async () => {
    await renderThread(createThread({ status: 'resolved' }));

    expect(await screen.findByText(/Conversa resolvida/)).toBeOnTheScreen();
  });

  it('shows an error for an unknown thread', async () => {
    await renderApp({ route: `/chat/${createId()}` });

    expect(await screen.findByText('Não encontramos o que você procura.')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it.each([
    ['blank', ' \n '],
    ['longer than 2,000 characters', 'a'.repeat(2_001)],
  ])('disables sending while the text is %s', async (_description, text) => {
    await renderThread();

    await typeMessage(text);

    expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
  });

  it('says how many characters to delete', async () => {
    await renderThread();

    await typeMessage('a'.repeat(2_003));

    expect(screen.getByText('Apague 3 caracteres para enviar')).toBeOnTheScreen();
  });

  it('counts an emoji as one character', async () => {
    await renderThread();

    await sendMessage('😀'.repeat(2_000));

    expect(chat.messages).toHaveLength(2);
  });

  it('keeps the draft after leaving the thread', async () => {
    createThread();
    await renderApp({ route: '/chat' });
    await pressButton(/Meu Pix não chegou/);
    await typeMessage('Ainda escrevendo');

    await pressButton('Voltar');
    await advanceTime(500);
    await pressButton(/Meu Pix não chegou/);

    expect(await screen.findByLabelText('Mensagem')).toHaveDisplayValue('Ainda escrevendo');
  });
});
