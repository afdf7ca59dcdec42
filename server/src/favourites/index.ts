import {
  FAVOURITES_PER_USER,
  favouriteEndpoints,
  favouritesChangedFrame,
} from '@sikka/contract/favourites';
import { presentAd } from '../ads/details';
import { IS_PUBLIC_AD } from '../ads/isPublicAd';
import { ERASURE_BATCH_SIZE } from '../core/erasure';
import { Refusal } from '../core/errors';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route } from '../http/route';

// A hidden ad stays saved, unseen, so that it comes back when it is restored.
const SAVED_ADS = `favourites CROSS JOIN ads ON ads.id = adId
  WHERE userId = :userId AND ${IS_PUBLIC_AD}`;

export function favouritesFeature(context: Context): Feature {
  const { db, ads, cards, events, live, now } = context;
  const countOf = (userId: string) => db.number(`SELECT count(*) FROM ${SAVED_ADS}`, { userId });

  function add(userId: string, adId: string) {
    const createdAt = now();
    const { changes } = db.run(
      'INSERT OR IGNORE INTO favourites (userId, adId, createdAt) VALUES (?, ?, ?)',
      [userId, ads.visible(adId, undefined).id, createdAt],
    );
    if (countOf(userId) > FAVOURITES_PER_USER) {
      throw new Refusal(409, 'tooManyFavourites', `You can save ${FAVOURITES_PER_USER} ads.`);
    }
    if (changes === 0) return;
    events.emit('favouriteChanged', { adId, createdAt, delta: 1 });
    live.send(userId, favouritesChangedFrame, {});
  }

  function removeFavourite(userId: string, adId: string) {
    const removed = db.get<{ createdAt: number }>(
      'DELETE FROM favourites WHERE userId = ? AND adId = ? RETURNING createdAt',
      [userId, adId],
    );
    if (!removed) return;
    events.emit('favouriteChanged', { adId, createdAt: removed.createdAt, delta: -1 });
    live.send(userId, favouritesChangedFrame, {});
  }

  return {
    routes: [
      route(favouriteEndpoints.list, ({ user, query }) =>
        pageOf(query, {
          total: countOf(user.id),
          rows: window =>
            db.all<{ num: number; adNum: number }>(
              `SELECT favourites.num, ads.num AS adNum FROM ${SAVED_ADS}
               AND favourites.num < :after ORDER BY favourites.num DESC LIMIT :limit OFFSET :offset`,
              { userId: user.id, ...window },
            ),
          keyOf: row => row.num,
          present: rows => cards.rowsByNums(rows.map(row => row.adNum)).map(cards.of),
        }),
      ),
      route(favouriteEndpoints.ids, ({ user }) => ({
        ids: db.column<string>(`SELECT adId FROM ${SAVED_ADS} ORDER BY favourites.num DESC`, {
          userId: user.id,
        }),
      })),
      route(favouriteEndpoints.ads, ({ user, query }) => {
        const ids = db.column<string>(
          `SELECT adId FROM ${SAVED_ADS} AND adId IN (SELECT value FROM json_each(:ids))`,
          { userId: user.id, ids: JSON.stringify(query.ids) },
        );
        return { items: ids.map(id => presentAd(context, ads.visible(id, user), user)) };
      }),
      route(favouriteEndpoints.add, ({ user, params }) =>
        db.transaction(() => add(user.id, params.adId)),
      ),
      route(favouriteEndpoints.remove, ({ user, params }) =>
        db.transaction(() => removeFavourite(user.id, params.adId)),
      ),
    ],

    erasure: {
      // The foreign key's cascade would delete these rows without emitting `favouriteChanged`.
      eraseVisibleRows(userId) {
        const adIds = db.column<string>(
          `SELECT adId FROM favourites WHERE userId = ? LIMIT ${ERASURE_BATCH_SIZE}`,
          userId,
        );
        for (const adId of adIds) removeFavourite(userId, adId);
        return adIds.length === ERASURE_BATCH_SIZE;
      },
    },
  };
}
