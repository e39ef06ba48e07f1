import type { Schemas } from '@/shared/api';

import { createId, defineHandler, defineState, getItemOrRefuse } from '../define';

type Thread = Schemas['ChatThreadResponse'];
type Message = Schemas['ChatMessageResponse'];

const PAGE_SIZE = 30;

/** Both lists are newest first. */
export const chat = defineState(() => ({ threads: [] as Thread[], messages: [] as Message[] }));

export function addChatThread(overrides: Partial<Thread> = {}): Thread {
  const thread: Thread = {
    id: createId(),
    subject: 'pix',
    status: 'open',
    transactionId: null,
    unreadCount: 0,
    lastSequenceNumber: 0,
    lastMessageAt: new Date().toISOString(),
    lastMessageSender: 'user',
    lastMessageText: '',
    ...overrides,
  };
  chat.threads.unshift(thread);
  return thread;
}

export function addChatMessage(thread: Thread, text: string, overrides: Partial<Message> = {}): Message {
  const message: Message = {
    id: createId(),
    threadId: thread.id,
    clientMessageId: createId(),
    sequenceNumber: thread.lastSequenceNumber + 1,
    sender: 'user',
    agentName: null,
    text,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  chat.messages.unshift(message);
  Object.assign(thread, {
    status: 'open',
    lastSequenceNumber: message.sequenceNumber,
    lastMessageAt: message.createdAt,
    lastMessageSender: message.sender,
    lastMessageText: text,
  });
  return message;
}

export function addAgentReply(thread: Thread, text: string): Message {
  thread.unreadCount += 1;
  return addChatMessage(thread, text, { sender: 'agent', agentName: 'Caio' });
}

export const handlers = [
  defineHandler('post', '/chat', ({ body }) => {
    const { threadId, clientMessageId, text, subject = 'other', transactionId = null } = body;
    const thread =
      chat.threads.find(({ id }) => id === threadId) ?? addChatThread({ id: threadId, subject, transactionId });
    const storedMessage = chat.messages.find((message) => message.clientMessageId === clientMessageId);
    return { message: storedMessage ?? addChatMessage(thread, text, { clientMessageId }), thread };
  }),
  defineHandler('get', '/chat/unread', () => ({
    unreadCount: chat.threads.reduce((total, thread) => total + thread.unreadCount, 0),
  })),
  defineHandler('get', '/chat/threads', () => ({ items: chat.threads, nextCursor: null })),
  defineHandler('get', '/chat/threads/{thread_id}', ({ path }) => getItemOrRefuse(chat.threads, path.thread_id)),
  defineHandler('get', '/chat/threads/{thread_id}/messages', ({ path, query }) => {
    const messages = chat.messages.filter((message) => message.threadId === path.thread_id);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      items: messages.slice(startIndex, endIndex),
      nextCursor: endIndex < messages.length ? `${endIndex}` : null,
    };
  }),
  defineHandler('post', '/chat/threads/{thread_id}/read', ({ path, body }) => {
    getItemOrRefuse(chat.threads, path.thread_id).unreadCount = chat.messages.filter(
      ({ threadId, sender, sequenceNumber }) =>
        threadId === path.thread_id && sender === 'agent' && sequenceNumber > body.sequenceNumber,
    ).length;
    return undefined;
  }),
];
