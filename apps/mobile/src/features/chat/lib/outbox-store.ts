import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { buildUserStorageKey, onSignOut } from '@/shared/session';

import type { ThreadIdentity } from '../api/types';

/** A message that the server has not accepted yet. */
export interface OutboxMessage {
  clientMessageId: string;
  thread: ThreadIdentity;
  text: string;
  createdAt: string;
  /** The server's reason. A refused message waits for the user to retry or delete it. */
  refusalMessage: string | null;
}

interface OutboxState {
  /** Null until the stored messages have been read. */
  storageKey: string | null;
  /** In sending order. */
  messages: OutboxMessage[];
}

export const useOutboxStore = create<OutboxState>(() => ({ storageKey: null, messages: [] }));

onSignOut(() => useOutboxStore.setState(useOutboxStore.getInitialState()));

function updateMessages(update: (messages: OutboxMessage[]) => OutboxMessage[]): void {
  const { storageKey, messages } = useOutboxStore.getState();
  const updatedMessages = update(messages);
  useOutboxStore.setState({ messages: updatedMessages });
  if (storageKey) void AsyncStorage.setItem(storageKey, JSON.stringify(updatedMessages));
}

export async function restoreOutbox(userId: string): Promise<void> {
  const storageKey = buildUserStorageKey(userId, 'chatOutbox');
  const storedMessages: OutboxMessage[] = JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]');
  if (useOutboxStore.getState().storageKey === storageKey) return;

  useOutboxStore.setState({ storageKey });
  updateMessages((messages) => [...storedMessages, ...messages]);
}

export function enqueueMessage(thread: ThreadIdentity, text: string): void {
  const message = {
    thread,
    text,
    clientMessageId: randomUUID(),
    createdAt: new Date().toISOString(),
    refusalMessage: null,
  };
  updateMessages((messages) => [...messages, message]);
}

export function removeMessage(clientMessageId: string): void {
  updateMessages((messages) => messages.filter((message) => message.clientMessageId !== clientMessageId));
}

function setRefusalMessage(clientMessageId: string, refusalMessage: string | null): void {
  updateMessages((messages) =>
    messages.map((message) => (message.clientMessageId === clientMessageId ? { ...message, refusalMessage } : message)),
  );
}

export const markMessageRefused = (clientMessageId: string, reason: string) =>
  setRefusalMessage(clientMessageId, reason);

export const retryMessage = (clientMessageId: string) => setRefusalMessage(clientMessageId, null);
