import { chatFrames } from '@sikka/contract/chat';
import { id } from '@sikka/contract/fields';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { onFrame } from '../live/frameHandler';
import { createBlocks } from './blocks';
import { createConversations } from './conversations';
import { createDelivery } from './delivery';
import { createChatErasure } from './erasure';
import { createGroupCommit } from './groupCommit';
import { chatRoutes } from './routes';

export function chatFeature(context: Context): Feature {
  const { db, live } = context;
  const blocks = createBlocks(context);
  const conversations = createConversations(context, blocks);
  const deliver = createDelivery(context, conversations, blocks);
  const commits = createGroupCommit(db);

  live.onJoin(({ send, userId }) =>
    send(chatFrames.unread, {
      total: conversations.unreadTotal(userId),
      conversations: conversations.listUnread(userId),
    }),
  );

  return {
    routes: chatRoutes(context, conversations, blocks),

    frames: [
      onFrame(
        chatFrames.send,
        (sent, from) => commits.run(() => deliver(sent, from)),
        ({ code, fields }, { clientId }, from) =>
          from.send(chatFrames.refused, { clientId: id.safeParse(clientId).data, code, fields }),
      ),
      onFrame(chatFrames.read, ({ conversationId, seq }, { userId }) =>
        commits.run(() => conversations.markRead(conversationId, userId, seq)),
      ),
    ],

    listeners: [
      onEvent('adsChanged', ({ changes }) =>
        conversations.announceAdChanges(
          changes.flatMap(({ before }) => (before?.publishedAt ? before.id : [])),
        ),
      ),
      onEvent('userChanged', ({ before, after }) => {
        if (before.displayName !== after.displayName || before.avatarKey !== after.avatarKey) {
          conversations.announceChange({ partnerId: after.id });
        }
      }),
    ],

    erasure: createChatErasure(context),
    stop: commits.flush,
  };
}
