import type { Schemas } from '@/shared/api';

export type ChatThread = Schemas['ChatThreadResponse'];
export type ChatMessage = Schemas['ChatMessageResponse'];
export type ChatSubject = Schemas['ChatSubject'];

/** What the app knows of a thread before the server has stored it. */
export type ThreadIdentity = Pick<ChatThread, 'id' | 'subject' | 'transactionId'>;
