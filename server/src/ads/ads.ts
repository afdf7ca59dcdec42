import type { AdChanges, AdKind, CarFields, PlateFields } from '@sikka/contract/adFields';
import { isSold, maySee, stateAfter, type AdAction } from '@sikka/contract/adStatus';
import { languageOfText } from '@sikka/contract/textLanguage';
import { randomUUID } from 'node:crypto';
import type { UserRow } from '../accounts/userRow';
import type { Catalogue } from '../catalogue/catalogue';
import type { Core } from '../core/core';
import { invalid, notFound, Refusal } from '../core/errors';
import type { MediaStore } from '../media/mediaStore';
import type { AdRow } from './adRow';
import { getAdByNum, updateAdRow } from './adTable';
import { createBulkChanges } from './bulkChanges';
import { createDerivedColumnWriter } from './derivedColumns';
import { findHiddenCodeDuplicateId, getActualCode, storeCode } from './hiddenCodes';
import { requireSameIdentity, requireValid, requireValidCode, summariseMedia } from './rules';
import { applySpecs } from './specs';

const ADS_PER_SELLER = 20_000;

type NewAd = AdChanges & { kind: AdKind; clientId?: string };

export type Ads = ReturnType<typeof createAds>;

/** Every change to an ad goes through here, so that it is validated and its event is emitted. */
export function createAds(core: Core, catalogue: Catalogue, media: MediaStore) {
  const { db, events, now } = core;
  const find = (id: string) => db.get<AdRow>('SELECT * FROM ads WHERE id = ?', id);

  function save(before: AdRow | undefined, after: AdRow) {
    requireValid(after);
    updateAdRow(db, after);
    events.emit('adsChanged', { changes: [{ before, after }] });
    // Reloaded because listeners update derived columns, such as `priceRating`.
    return getAdByNum(db, after.num);
  }

  const identifyAd = (ad: AdRow): AdRow =>
    ad.kind === 'car' ? { ...ad, ...catalogue.identify(ad) } : ad;

  function edited(ad: AdRow, { mediaKeys, showPhone = !!ad.showPhone, ...fields }: AdChanges) {
    const { hasLoan = ad.hasLoan } = fields as Partial<CarFields>;
    const { hideCode = !!ad.hideCode } = fields as Partial<PlateFields>;
    const previous = { ...ad, code: getActualCode(db, ad) };
    const stated = identifyAd({
      ...previous,
      ...fields,
      equipment: ad.equipment,
      showPhone: showPhone ? 1 : 0,
      hideCode: hideCode ? 1 : 0,
      hasLoan: hasLoan === null ? null : Number(hasLoan),
    });
    if (isSold(ad)) requireSameIdentity(identifyAd(previous), stated);
    requireValidCode(stated);
    const holder = {
      id: ad.id,
      ownerId: ad.sellerId,
      purpose: 'ad',
      isPublic: maySee(ad),
    } as const;
    return {
      ...(ad.kind === 'car' ? applySpecs(catalogue, stated, fields) : stated),
      ...(mediaKeys && summariseMedia(media.replace(holder, mediaKeys))),
      code: storeCode(db, stated),
      language: languageOfText(stated.description),
      updatedAt: now(),
      confirmedAt: ad.publishedAt === null ? null : now(),
      remindedAt: null,
    };
  }

  return {
    ...createBulkChanges(core, catalogue, media),
    ...createDerivedColumnWriter(core),
    find,

    visible(id: string, viewer: UserRow | undefined) {
      const ad = find(id);
      if (!ad || !maySee(ad, viewer)) throw notFound('ad');
      return ad;
    },

    owned(id: string, seller: UserRow) {
      const ad = find(id);
      if (ad?.sellerId !== seller.id) throw notFound('ad');
      return ad;
    },

    /** Another seller's active ad for the same VIN or plate. A hidden code matches none. */
    duplicateOf: (ad: AdRow) =>
      db.get<AdRow>(
        `SELECT * FROM ads WHERE status = 'active' AND sellerId != :sellerId AND ${
          ad.kind === 'car'
            ? 'vin = :vin'
            : `number = :number AND emirate = :emirate AND code = :code
               AND plateType = :plateType AND NOT hideCode`
        }`,
        ad,
      ),

    /** For moderation only. */
    findHiddenCodeDuplicateId: (ad: AdRow) => findHiddenCodeDuplicateId(db, ad),

    create: (sellerId: string, { clientId, ...fields }: NewAd) =>
      db.transaction(() => {
        const origin = { sellerId, clientId: clientId ?? null };
        const started = db.get<AdRow>(
          'SELECT * FROM ads WHERE clientId = :clientId AND sellerId = :sellerId',
          origin,
        );
        if (started) {
          if (started.kind !== fields.kind) throw invalid({ clientId: 'usedForOtherKind' });
          return save(started, edited(started, fields));
        }
        if (db.number('SELECT adCount FROM users WHERE id = ?', sellerId) >= ADS_PER_SELLER) {
          throw new Refusal(409, 'tooManyAds', `An account holds up to ${ADS_PER_SELLER} ads.`);
        }
        const blank = db.one<AdRow>(
          `INSERT INTO ads (id, kind, sellerId, clientId, createdAt, updatedAt)
           VALUES (:id, :kind, :sellerId, :clientId, :now, :now) RETURNING *`,
          { ...origin, id: randomUUID(), kind: fields.kind, now: now() },
        );
        return save(undefined, edited(blank, fields));
      }),

    update: (ad: AdRow, changes: AdChanges) => db.transaction(() => save(ad, edited(ad, changes))),

    /** Moves an ad through its states. A moderator's `hide` gives the reason. */
    act(ad: AdRow, action: AdAction, hiddenReason: string | null = null) {
      const state = stateAfter(ad, action);
      if (!state) {
        throw new Refusal(409, 'wrongStatus', `"${action}" is not open to a ${ad.status} ad.`);
      }
      if (state.status === ad.status && hiddenReason === ad.hiddenReason) return ad;

      const publishedAt = ad.publishedAt ?? (state.status === 'active' ? now() : null);
      const soldAt = ad.soldAt ?? (state.status === 'sold' ? now() : null);
      const confirmedAt = action === 'publish' || action === 'resume' ? now() : ad.confirmedAt;
      const timestamps = { publishedAt, soldAt, confirmedAt, remindedAt: null, updatedAt: now() };
      const after = { ...ad, ...state, ...timestamps, hiddenReason };
      return db.transaction(() => {
        if (maySee(after) !== maySee(ad)) media.setPublic([ad.id], maySee(after));
        return save(ad, after);
      });
    },

    remove: (ad: AdRow) =>
      db.transaction(() => {
        media.discardAll(ad.id);
        db.run('DELETE FROM ads WHERE num = ?', ad.num);
        events.emit('adsChanged', { changes: [{ before: ad }] });
      }),

    /** Unlike the seller's own pause, this keeps `remindedAt`, which shows them the reason. */
    pauseUnconfirmed: (ad: AdRow) =>
      db.transaction(() => save(ad, { ...ad, status: 'paused', updatedAt: now() })),
  };
}
