import type { PageQuery } from '@sikka/contract/endpoint';
import type { PendingLicence } from '@sikka/contract/licences';
import { isoTime } from '@sikka/contract/time';
import type { Context } from '../feature';
import { pageOf } from '../http/paging';
import type { LicenceRow } from './licences';

const PENDING_LICENCES = `FROM trade_licences CROSS JOIN existing_users ON existing_users.id = traderId
  WHERE status = 'pending'`;

/** The reply has signed URLs of the documents, so only a moderator may receive it. */
export function listPendingLicences({ db, media, users }: Context, query: PageQuery) {
  function presentLicence({ id, traderId, submittedAt }: LicenceRow): PendingLicence[] {
    const trader = users.get(traderId);
    return media.heldBy(id).map(file => ({
      id,
      trader: users.toPublic(trader),
      traderLanguage: trader.language,
      document: media.present(file),
      submittedAt: isoTime(submittedAt),
    }));
  }

  // `pageOf` pages by a descending key, so `num` is negated to put the oldest first.
  return pageOf(query, {
    total: db.number(`SELECT count(*) ${PENDING_LICENCES}`),
    rows: window =>
      db.all<LicenceRow>(
        `SELECT trade_licences.* ${PENDING_LICENCES} AND num > -:after
         ORDER BY num LIMIT :limit OFFSET :offset`,
        window,
      ),
    keyOf: row => -row.num,
    present: rows => rows.flatMap(presentLicence),
  });
}
