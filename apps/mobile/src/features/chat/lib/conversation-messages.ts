import type { ChatMessage } from '../api/types';
import type { OutboxMessage } from './outbox-store';

export interface ConversationMessage extends Pick<
  ChatMessage,
  'clientMessageId' | 'sender' | 'agentName' | 'text' | 'createdAt'
> {
  status: 'queued' | 'sent' | 'refused';
  refusalMessage?: string | null;
}

/** Returns the messages newest first. One that is both stored and still in the outbox appears once, as sent. */
export function buildConversationMessages(
  storedMessages: ChatMessage[],
  outboxMessages: OutboxMessage[],
): ConversationMessage[] {
  const storedIds = new Set(storedMessages.map((message) => message.clientMessageId));
  const unsentMessages = outboxMessages
    .filter((message) => !storedIds.has(message.clientMessageId))
    .map<ConversationMessage>((message) => ({
      ...message,
      sender: 'user',
      agentName: null,
      status: message.refusalMessage === null ? 'queued' : 'refused',
    }));
  const sentMessages = storedMessages.map<ConversationMessage>((message) => ({ ...message, status: 'sent' }));
  return [...unsentMessages.reverse(), ...sentMessages];
}
