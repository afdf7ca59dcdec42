import { followEndpoints, FOLLOWS_PER_USER, followsChangedFrame } from '@sikka/contract/follows';
import type { UserRow } from '../accounts/userRow';
import { createEraser } from '../core/erasure';
import { notFound, Refusal } from '../core/errors';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route } from '../http/route';

const ADS_SHOWN_PER_SELLER = 6;

type FollowRow = UserRow & { num: number };

const FOLLOWED = `follows CROSS JOIN existing_users AS users ON users.id = sellerId
  WHERE followerId = :userId AND hiddenReason IS NULL`;

export function followsFeature({ db, users, cards, live, now }: Context): Feature {
  const countOf = (userId: string) => db.number(`SELECT count(*) FROM ${FOLLOWED}`, { userId });

  function add(userId: string, sellerId: string) {
    if (sellerId === userId) throw new Refusal(400, 'followSelf', 'You cannot follow yourself.');
    if (users.find(sellerId)?.hiddenReason !== null) throw notFound('seller');
    db.run('INSERT OR IGNORE INTO follows (followerId, sellerId, createdAt) VALUES (?, ?, ?)', [
      userId,
      sellerId,
      now(),
    ]);
    if (countOf(userId) > FOLLOWS_PER_USER) {
      throw new Refusal(409, 'tooManyFollows', `You can follow ${FOLLOWS_PER_USER} sellers.`);
    }
    live.send(userId, followsChangedFrame, {});
  }

  function withNewestAds(sellers: FollowRow[]) {
    const nums = db.column<number>(
      `SELECT num FROM json_each(?) AS seller CROSS JOIN ads ON num IN (
         SELECT num FROM ads WHERE sellerId = seller.value AND status = 'active'
         ORDER BY publishedAt DESC, num DESC LIMIT ${ADS_SHOWN_PER_SELLER})
       ORDER BY publishedAt DESC, num DESC`,
      JSON.stringify(sellers.map(seller => seller.id)),
    );
    const newest = cards.rowsByNums(nums).map(cards.of);
    return sellers.map(seller => ({
      ...users.toPublic(seller),
      newestAds: newest.filter(ad => ad.sellerId === seller.id),
    }));
  }

  return {
    routes: [
      route(followEndpoints.list, ({ user, query }) =>
        pageOf(query, {
          total: countOf(user.id),
          rows: window =>
            db.all<FollowRow>(
              `SELECT follows.num, users.* FROM ${FOLLOWED}
               AND follows.num < :after ORDER BY follows.num DESC LIMIT :limit OFFSET :offset`,
              { userId: user.id, ...window },
            ),
          keyOf: row => row.num,
          present: withNewestAds,
        }),
      ),
      route(followEndpoints.ids, ({ user }) => ({
        ids: db.column<string>(`SELECT sellerId FROM ${FOLLOWED}`, { userId: user.id }),
      })),
      route(followEndpoints.add, ({ user, params }) =>
        db.transaction(() => add(user.id, params.sellerId)),
      ),
      route(followEndpoints.remove, ({ user, params }) => {
        db.run('DELETE FROM follows WHERE followerId = ? AND sellerId = ?', [
          user.id,
          params.sellerId,
        ]);
        live.send(user.id, followsChangedFrame, {});
      }),
    ],

    erasure: {
      eraseDeferredRows: createEraser(db, ['DELETE FROM follows WHERE sellerId = :userId']),
    },
  };
}
