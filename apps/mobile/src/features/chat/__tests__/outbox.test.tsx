import { act, screen } from '@testing-library/react-native';

import { clearSession, useSessionStore } from '@/shared/session';
import { chat } from '@test/fake-api/handlers/chat';
import { advanceTime, fakeApi, launchApp, pressButton, Refusal, renderApp, setOnline } from '@test/index';

import { useOutboxStore } from '../lib/outbox-store';
import { createThread, getNewestMessage, renderThread, sendMessage } from './chat-actions';

const REFUSAL = new Refusal(409, 'chat_too_many_open_threads', 'Você já tem muitas conversas abertas.');

const listSentTexts = () =>
  chat.messages
    .map((message) => message.text)
    .reverse()
    .slice(1);

async function reconnectNetwork(): Promise<void> {
  await setOnline(true);
  for (let step = 0; step < 3; step += 1) await advanceTime(50);
}

describe('offline', () => {
  it('shows a message as queued, and as sent after reconnecting', async () => {
    await renderThread(createThread(), { isOnline: false });

    await sendMessage('Estou sem sinal');
    expect(getNewestMessage()).toHaveTextContent(/Estou sem sinal.*Na fila/);
    await reconnectNetwork();

    expect(getNewestMessage()).toHaveTextContent(/Estou sem sinal.*Enviada/);
  });

  it('sends queued messages in order', async () => {
    await renderThread(createThread(), { isOnline: false });
    await sendMessage('Primeira');
    await sendMessage('Segunda');
    fakeApi.failNext('post', '/chat', 'timeout');

    await reconnectNetwork();
    await advanceTime(2_000);
    await advanceTime(50);

    expect(listSentTexts()).toEqual(['Primeira', 'Segunda']);
  });

  it('lists a thread that was started offline', async () => {
    await renderApp({ route: '/chat', isOnline: false });
    await pressButton('Outro assunto');
    await sendMessage('Estou sem sinal');

    await pressButton('Voltar');

    expect(await screen.findByRole('button', { name: 'Você: Estou sem sinal' })).toHaveTextContent(/Na fila/);
  });

  it('sends a queued message after a restart', async () => {
    const app = await renderThread(createThread(), { isOnline: false });
    await sendMessage('Estou sem sinal');
    app.unmount();
    useOutboxStore.setState(useOutboxStore.getInitialState());

    await launchApp(app.services, { route: '/chat' });
    await reconnectNetwork();

    expect(listSentTexts()).toEqual(['Estou sem sinal']);
  });
});

describe('delivery', () => {
  it('stores a message once when its response is lost', async () => {
    await renderThread();
    fakeApi.failNext('post', '/chat', 'lostResponse');

    await sendMessage('Uma vez só');
    await advanceTime(2_050);

    expect(fakeApi.getRequests('post', '/chat')).toHaveLength(2);
    expect(listSentTexts()).toEqual(['Uma vez só']);
    expect(screen.getAllByText('Uma vez só')).toHaveLength(1);
  });

  it('retries a rate-limited message without asking', async () => {
    await renderThread();
    fakeApi.failNext('post', '/chat', new Refusal(429, 'chat_message_rate_limited', 'Espere um minuto.'));

    await sendMessage('Mais uma');
    await advanceTime(2_050);

    expect(listSentTexts()).toEqual(['Mais uma']);
  });
});

describe('refused message', () => {
  beforeEach(async () => {
    await renderThread();
    fakeApi.failNext('post', '/chat', REFUSAL);
    await sendMessage('Recusada');
  });

  it("shows the server's reason", () => {
    expect(screen.getByText('Não enviada. Você já tem muitas conversas abertas.')).toBeOnTheScreen();
  });

  it('is sent on retry', async () => {
    await pressButton('Tentar de novo');
    await advanceTime(50);

    expect(listSentTexts()).toEqual(['Recusada']);
  });

  it('can be deleted', async () => {
    await pressButton('Apagar');

    expect(screen.queryByText('Recusada')).not.toBeOnTheScreen();
  });

  it('does not hold back later messages', async () => {
    await sendMessage('Seguinte');

    expect(listSentTexts()).toEqual(['Seguinte']);
  });
});

describe('sign-out', () => {
  beforeEach(async () => {
    await renderThread(createThread(), { isOnline: false });
    await sendMessage('Estou sem sinal');
  });

  it('is told how many messages are unsent', () => {
    expect(useSessionStore.getState().unsentMessageCount).toBe(1);
  });

  it('discards the outbox', async () => {
    await act(clearSession);

    expect(useOutboxStore.getState().messages).toEqual([]);
  });
});
