import { notificationEndpoints as endpoints } from '@sikka/contract/notifications';
import { createEraser } from '../core/erasure';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { broadcastAds } from './broadcasts';
import { announceChats } from './chats';
import { createInbox } from './inbox';
import { createNotify } from './notify';
import { announceReviews } from './reviews';
import { getSwitches, setSwitches } from './switches';
import { createUnsubscribeRoutes } from './unsubscribe';

export function notificationsFeature(context: Context): Feature {
  const { db } = context;
  const inbox = createInbox(context);
  const notify = createNotify(context, inbox);

  /** A token that changes hands loses the pushes that were waiting for its last owner. */
  function registerDevice(device: { token: string; platform: string; sessionId: string }) {
    db.run(
      `DELETE FROM push_tokens WHERE token = :token AND sessionId != :sessionId
         OR sessionId = :sessionId AND token != :token`,
      device,
    );
    db.run(
      `INSERT OR IGNORE INTO push_tokens
       SELECT :token, id, userId, :platform FROM sessions WHERE id = :sessionId`,
      device,
    );
  }

  return {
    routes: [
      route(endpoints.list, ({ user, query }) => inbox.page(user.id, query)),
      route(endpoints.unread, ({ user }) => ({ count: inbox.unreadCount(user.id) })),
      route(endpoints.markRead, ({ user, body }) => inbox.markRead(user.id, body)),
      route(endpoints.switches, ({ user }) => getSwitches(context, user.id)),
      route(endpoints.setSwitches, ({ user, body }) => {
        // A request to turn e-mail on or off covers every kind, unless it says otherwise.
        setSwitches(context, user.id, { importantEmail: body.email, ...body });
        return getSwitches(context, user.id);
      }),
      ...createUnsubscribeRoutes(context),
      route(endpoints.registerDevice, ({ sessionId, body }) =>
        db.transaction(() => registerDevice({ ...body, sessionId })),
      ),
      route(endpoints.forgetDevice, ({ body }) => {
        db.run('DELETE FROM push_tokens WHERE token = ?', body.token);
      }),
    ],

    listeners: [
      ...broadcastAds(context, notify),
      ...announceChats(context, inbox, notify),
      ...announceReviews(context, notify),
      onEvent('adsUnconfirmed', ({ sellerId, ...details }) =>
        notify(sellerId, { kind: 'unconfirmedAds', ...details }),
      ),
      onEvent('adViewed', ({ ad, viewer }) => inbox.markRead(viewer, { adId: ad.id })),
      onEvent('viewingDue', ({ userId, conversationId, adId, startsAt }) =>
        notify(userId, { kind: 'viewingReminder', adId, chatId: conversationId, startsAt }),
      ),
      onEvent('reservationReleased', ({ userId, conversationId, adId }) => {
        // Two accounts can reserve and release an ad without limit.
        const hasUnreadNotice = db.get(
          `SELECT 1 FROM notifications
           WHERE userId = ? AND adId = ? AND notice ->> 'kind' = 'availableAgain' AND NOT isRead`,
          [userId, adId],
        );
        if (hasUnreadNotice) return;
        notify(userId, { kind: 'availableAgain', adId, chatId: conversationId });
      }),
      onEvent('partnerHidden', ({ userId, partnerId, conversationId }) =>
        notify(userId, { kind: 'partnerHidden', senderId: partnerId, chatId: conversationId }),
      ),
      onEvent('licenceDecided', ({ traderId, rejectionReason }) => {
        notify(traderId, { kind: 'licence', rejectionReason });
      }),
      onEvent('moderated', ({ ownerId, targetId, targetType, action, reason }) => {
        const adId = targetType === 'ad' ? targetId : undefined;
        notify(ownerId, { kind: 'moderation', adId, targetType, action, reason });
      }),
    ],

    erasure: {
      eraseVisibleRows: createEraser(db, [
        'DELETE FROM notifications WHERE senderId = :userId',
        'DELETE FROM untold_messages WHERE userId = :userId',
      ]),
    },
  };
}
