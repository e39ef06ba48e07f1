import { fireEvent, screen } from '@testing-library/react-native';

import { addChatMessage, addChatThread } from '@test/fake-api/handlers/chat';
import { advanceTime, pressButton, renderApp } from '@test/index';

export function createThread(overrides: Parameters<typeof addChatThread>[0] = {}) {
  const thread = addChatThread(overrides);
  addChatMessage(thread, 'Meu Pix não chegou');
  return Object.assign(thread, overrides);
}

export async function renderThread(thread = createThread(), options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: `/chat/${thread.id}`, ...options });
  await screen.findByLabelText('Mensagem');
  return app;
}

export async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Mensagem'), text);
}

export async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  await pressButton('Enviar');
  await advanceTime(50);
}

/** The list is inverted, so its first row is the newest. */
export function getNewestMessage() {
  return screen.getAllByTestId('chat-message')[0];
}
