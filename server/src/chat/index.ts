import { chatFrames } from '@sikka/contract/chat';
import { id } from '@sikka/contract/fields';
import { LimitRefusal } from '../core/errors';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { onFrame } from '../live/frameHandler';
import { createBlocks } from './blocks';
import { createConversations } from './conversations';
import { createDelivery } from './delivery';
import { createChatErasure } from './erasure';
import { createGroupCommit } from './groupCommit';
import { watchHiddenPartners } from './hiddenPartners';
import { createMessages } from './messages';
import { scheduleProposalJobs } from './proposals/jobs';
import { createProposals } from './proposals/proposals';
import { createProposalRoutes } from './proposals/routes';
import { createTransitions } from './proposals/transitions';
import { retainBlocks } from './retainBlocks';
import { chatRoutes } from './routes';
import { createSavedReplyRoutes } from './savedReplies';

export function chatFeature(context: Context): Feature {
  const { db, live } = context;
  const blocks = createBlocks(context);
  const conversations = createConversations(context, blocks);
  const messages = createMessages(context, conversations, blocks);
  const transitions = createTransitions(context, conversations);
  const proposals = createProposals(context, messages, transitions);
  const deliver = createDelivery(context, messages, proposals);
  const commits = createGroupCommit(db);
  scheduleProposalJobs(context, transitions);

  live.onJoin(({ send, userId }) =>
    send(chatFrames.unread, {
      total: conversations.unreadTotal(userId),
      conversations: conversations.listUnread(userId),
    }),
  );

  return {
    routes: [
      ...chatRoutes(context, conversations, blocks, transitions),
      ...createProposalRoutes(context, messages, proposals),
      ...createSavedReplyRoutes(context),
    ],

    frames: [
      onFrame(
        chatFrames.send,
        (sent, from) => commits.run(() => deliver(sent, from)),
        (refusal, { clientId }, from) =>
          from.send(chatFrames.refused, {
            clientId: id.safeParse(clientId).data,
            code: refusal.code,
            fields: refusal.fields,
            retryAfterSeconds:
              refusal instanceof LimitRefusal ? refusal.retryAfterSeconds : undefined,
          }),
      ),
      onFrame(chatFrames.read, ({ conversationId, seq }, { userId }) =>
        commits.run(() => conversations.markRead(conversationId, userId, seq)),
      ),
    ],

    listeners: [
      watchHiddenPartners(context, conversations),
      retainBlocks(context),
      onEvent('adsChanged', ({ changes }) =>
        conversations.announceAdChanges(
          changes.flatMap(({ before }) => (before?.publishedAt ? before.id : [])),
        ),
      ),
      onEvent('adsChanged', ({ changes }) => {
        for (const { before, after } of changes) {
          if (!before?.publishedAt || before.status === after?.status) continue;
          // The accepted offer outlives a sold ad, as its sale does.
          if (before.status === 'sold' && !after) continue;
          if (after?.status === 'sold') transitions.closeForSoldAd(before.id);
          else if (!after || after.status === 'hidden') transitions.closeForRemovedAd(before.id);
        }
      }),
      onEvent('buyerChanged', ({ ad, buyerId }) => {
        if (buyerId) transitions.closeForOtherBuyers(ad.id, buyerId);
      }),
      onEvent('moderated', ({ action, targetType, targetId }) => {
        if (action === 'hide' && targetType === 'user') transitions.closeForBuyer(targetId);
      }),
      onEvent('userChanged', ({ before, after }) => {
        if (before.displayName !== after.displayName || before.avatarKey !== after.avatarKey) {
          conversations.announceChange({ partnerId: after.id });
        }
      }),
    ],

    erasure: createChatErasure(context, transitions),
    stop: commits.flush,
  };
}
