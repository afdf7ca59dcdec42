import type { Message } from '@sikka/contract/chat';
import { PAGE_SIZE } from '@sikka/contract/limits';
import { createTransform } from 'redux-persist';
import { latestFirst } from './chatMerging';
import type { Chats } from './chats';

const SAVED_CONVERSATIONS = 2 * PAGE_SIZE;
const SAVED_THREADS = 10;

const endOf = (thread: Message[]) => Date.parse(thread.at(-1)?.sentAt ?? '') || 0;

const trimming = <Key extends keyof Chats>(key: Key, trim: (value: Chats[Key]) => Chats[Key]) =>
  createTransform(trim, null, { whitelist: [key] });

/** Saves only the latest chats for reading offline, so that each write stays small. */
export const recentChatsOnly = [
  trimming('conversations', conversations =>
    Object.fromEntries(
      latestFirst(conversations)
        .slice(0, SAVED_CONVERSATIONS)
        .map(conversation => [conversation.id, conversation]),
    ),
  ),
  trimming('threads', threads =>
    Object.fromEntries(
      Object.entries(threads)
        .sort(([, a], [, b]) => endOf(b) - endOf(a))
        .slice(0, SAVED_THREADS)
        .map(([id, thread]) => [id, thread.slice(-PAGE_SIZE)]),
    ),
  ),
];
