import type { Conversation, Message } from '@sikka/contract/chat';
import type { Pending } from '../../services/storedOutbox';

/** What a bubble shows: a message that the server has, or one still in the outbox. */
export type Entry = Message | Pending;

export type Mark = 'queued' | 'failed' | 'sent' | 'read';

export const isPending = (entry: Entry) => 'queuedAt' in entry;

export const timeOf = (entry: Entry) =>
  isPending(entry) ? entry.queuedAt : Date.parse(entry.sentAt);

/** How far the user's own message has got. Other people's messages have no mark. */
export function markOf(entry: Entry, { partner, partnerReadSeq }: Conversation): Mark | undefined {
  if (isPending(entry)) return entry.failure ? 'failed' : 'queued';
  if (entry.authorId === (partner?.id ?? null)) return undefined;
  return entry.seq <= partnerReadSeq ? 'read' : 'sent';
}

/** Newest first. Queued messages are the newest, and a failed one stays where it was written. */
export function entriesOf(thread: Message[], unsent: Pending[]): Entry[] {
  const entries: Entry[] = [...thread];
  for (const failed of unsent.filter(item => item.failure)) {
    const index = entries.findIndex(entry => timeOf(entry) > failed.queuedAt);
    entries.splice(index < 0 ? entries.length : index, 0, failed);
  }
  // A message comes back from the server just before it leaves the outbox.
  const hasArrived = ({ clientId }: Pending) => thread.some(each => each.clientId === clientId);
  const queued = unsent.filter(item => !item.failure && !hasArrived(item));
  return [...entries, ...queued].reverse();
}
