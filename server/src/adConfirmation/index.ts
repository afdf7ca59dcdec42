import { adConfirmationEndpoints as endpoints } from '@sikka/contract/adConfirmation';
import { presentAd } from '../ads/details';
import { Refusal } from '../core/errors';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { countUnconfirmedAds, scheduleReminders } from './reminders';

export function adConfirmationFeature(context: Context): Feature {
  const { db, ads, jobs } = context;
  scheduleReminders(context);

  function confirmAllAds(sellerId: string) {
    // Unlike `id`, `num` is read from the index alone.
    const nums = db.column<number>(
      `SELECT num FROM ads WHERE sellerId = ? AND status = 'active'`,
      sellerId,
    );
    return jobs.runForEach('confirm ads', nums, num =>
      ads.confirm(
        db.column<string>('SELECT id FROM ads WHERE num = ? AND sellerId = ?', num, sellerId),
      ),
    );
  }

  return {
    routes: [
      route(endpoints.confirm, ({ user, params: { id } }) => {
        const { status } = ads.owned(id, user);
        if (status !== 'active') {
          throw new Refusal(409, 'wrongStatus', `Cannot confirm an ad with status "${status}".`);
        }
        ads.confirm([id]);
        return presentAd(context, ads.owned(id, user), user);
      }),
      route(endpoints.confirmAll, ({ user }) => confirmAllAds(user.id)),
      route(endpoints.countUnconfirmed, ({ user }) => ({
        count: countUnconfirmedAds(db, user.id, 'active'),
      })),
    ],
  };
}
