import { chatFrames } from '@sikka/contract/chat';
import type { Frame } from '@sikka/contract/live';
import type { Context } from '../feature';
import type { Connection } from '../live/frameHandler';
import type { Messages } from './messages';
import { presentMessages } from './present';
import type { Proposals } from './proposals/proposals';
import type { MessageRow } from './rows';

type Sent = Frame<typeof chatFrames.send>;

/** Makes the function that stores and acknowledges a `message.send`. Call it in a transaction. */
export function createDelivery(context: Context, messages: Messages, proposals: Proposals) {
  const { db } = context;

  function store(sent: Sent, authorId: string) {
    const sender = messages.requireSender(sent.conversationId, authorId);
    return sent.kind === 'offer' || sent.kind === 'viewing'
      ? proposals.addProposal(sender, sent).seq
      : messages.storeMessage(sender, sent);
  }

  /** The sender never heard of its first attempt, so it alone is told again. */
  function repeat(known: MessageRow, from: Connection) {
    for (const message of presentMessages(context, [known], from.userId)) {
      db.afterCommit(() => from.send(chatFrames.message, { message }));
    }
    return known.seq;
  }

  return (sent: Sent, from: Connection) => {
    const { clientId } = sent;
    const known = messages.findDuplicate(sent, from.userId);
    const seq = known ? repeat(known, from) : store(sent, from.userId);
    db.afterCommit(() => from.send(chatFrames.state, { clientId, state: 'sent', seq }));
  };
}
