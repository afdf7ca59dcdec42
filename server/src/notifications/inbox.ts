import type { PageQuery } from '@sikka/contract/endpoint';
import { notificationFrames, type Notification } from '@sikka/contract/notifications';
import { isoTime } from '@sikka/contract/time';
import { IS_PUBLIC_AD } from '../ads/isPublicAd';
import type { Context } from '../feature';
import { pageOf } from '../http/paging';
import type { Notice, NotificationRow } from './notice';
import { wordingOf } from './wording';

const SUMMARISED_ADS = `json_each(notice, '$.adNums') CROSS JOIN ads AS held ON held.num = value
  WHERE held.status = 'active'`;

/** Leaves out what tells of an ad or a review that is deleted, or hidden from its reader. */
const shown = (joins = '') => `notifications AS n LEFT JOIN ads ON ads.id = n.adId ${joins}
  WHERE CASE
    WHEN n.adId IS NOT NULL THEN ${IS_PUBLIC_AD} OR ads.sellerId = n.userId
    WHEN notice ->> 'kind' = 'summary' THEN EXISTS (SELECT 1 FROM ${SUMMARISED_ADS})
    WHEN notice ->> 'kind' = 'review' THEN EXISTS (SELECT 1 FROM reviews
      WHERE reviews.id = notice ->> 'reviewId' AND reviews.hiddenReason IS NULL)
    ELSE TRUE END`;

const COUNT = `SELECT count(*) FROM ${shown()} AND userId = ?`;

const ROWS = `SELECT n.num, n.id, userId, notice, isRead, isImportant, n.createdAt, email,
    users.language, ads.num AS adNum,
    coalesce(senderId, sellerId, notice ->> '$.search.filters.sellerId') AS personId,
    messages.kind AS messageKind, messages.body AS messageBody,
    (SELECT count(*) FROM ${SUMMARISED_ADS}) AS adsLeft
  FROM ${shown(`CROSS JOIN existing_users AS users ON users.id = userId
    LEFT JOIN messages ON messages.conversationId = n.conversationId AND seq = notice ->> 'seq'`)}`;

export type Inbox = ReturnType<typeof createInbox>;

/** Notifications as their reader sees them now. */
export function createInbox({ db, cards, users, catalogue, live }: Context) {
  function present(rows: NotificationRow[]) {
    const ads = cards.rowsByNums(rows.flatMap(row => row.adNum ?? [])).map(cards.of);
    const people = users.publicByIds(rows.flatMap(row => row.personId ?? []));
    return rows.map(row => {
      const notice = JSON.parse(row.notice) as Notice;
      const ad = ads.find(({ id }) => 'adId' in notice && id === notice.adId) ?? null;
      const person = people.get(row.personId ?? '') ?? null;
      const facts = { ...row, ad, personName: person?.displayName ?? '' };
      const notification: Notification = {
        id: row.id,
        kind: notice.kind,
        ...wordingOf(notice, facts, catalogue.makes()),
        adId: ad?.id ?? null,
        ad,
        sender: notice.kind === 'chat' ? person : null,
        read: !!row.isRead,
        createdAt: isoTime(row.createdAt),
      };
      return { ...row, notification };
    });
  }

  function change(sql: string, params: { userId: string; [name: string]: unknown }) {
    if (db.run(sql, params).changes) live.send(params.userId, notificationFrames.read, {});
  }

  return {
    /** Those of these notifications that are still shown, each with its reader's address. */
    byNums: (nums: number[]) =>
      present(
        db.all(`${ROWS} AND n.num IN (SELECT value FROM json_each(?))`, JSON.stringify(nums)),
      ),

    page: (userId: string, query: PageQuery) =>
      pageOf(query, {
        total: db.number(COUNT, userId),
        rows: window =>
          db.all<NotificationRow>(
            `${ROWS} AND userId = :userId
             AND n.num < :after ORDER BY n.num DESC LIMIT :limit OFFSET :offset`,
            { userId, ...window },
          ),
        keyOf: row => row.num,
        present: rows => present(rows).map(entry => entry.notification),
      }),

    unreadCount: (userId: string) => db.number(`${COUNT} AND NOT isRead`, userId),

    /** Marks all of a user's, or only the one with this `id`, or those about this ad. */
    markRead: (userId: string, { id, adId }: { id?: string; adId?: string }) =>
      change(
        `UPDATE notifications SET isRead = 1 WHERE userId = :userId AND NOT isRead
           AND (:id IS NULL OR id = :id) AND (:adId IS NULL OR adId = :adId)`,
        { userId, id, adId },
      ),

    dropChat: (userId: string, conversationId: string) =>
      change(
        'DELETE FROM notifications WHERE conversationId = :conversationId AND userId = :userId',
        { userId, conversationId },
      ),
  };
}
