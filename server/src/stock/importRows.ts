import { isSold } from '@sikka/contract/adStatus';
import type { ImportResult, ImportRow } from '@sikka/contract/stock';
import { Refusal } from '../core/errors';
import type { Context } from '../feature';
import { createOwnCars } from './ownCars';

/** Looks for the row's car first, because an earlier attempt may have created it. */
function createDraft({ db, ads, users }: Context, sellerId: string, row: ImportRow): ImportResult {
  const { line, ad, clientId } = row;
  const [existingAd] = createOwnCars(db, sellerId).findMatches(row);
  if (existingAd && isSold(existingAd)) {
    throw new Refusal(409, 'adSold', `The row's car is ad ${existingAd.id}, which is sold.`);
  }
  const showPhone = users.get(sellerId).showPhoneByDefault === 1;
  const draft = existingAd ?? ads.create(sellerId, { ...ad, showPhone, clientId });
  return { line, outcome: 'created', adId: draft.id };
}

/** Loads the ad again, because it may have been sold or deleted since the preview. */
function updateAd(
  { ads }: Context,
  sellerId: string,
  { line, ad: changes, statusAction }: ImportRow,
  adId: string,
): ImportResult {
  const ad = ads.find(adId);
  if (ad?.sellerId !== sellerId || ad.kind !== 'car' || (isSold(ad) && statusAction !== 'sold')) {
    throw new Refusal(404, 'adNotInStock', `Ad ${adId} is not an unsold car of the importer.`);
  }

  const hasChanges = Object.keys(changes).some(name => name !== 'kind');
  if (!hasChanges && !statusAction) {
    ads.confirm([adId]);
    return { line, outcome: 'confirmed', adId };
  }

  const updatedAd = hasChanges ? ads.update(ad, changes) : ad;
  if (statusAction) ads.act(updatedAd, statusAction);
  return { line, outcome: statusAction === 'sold' ? 'sold' : 'updated', adId };
}

const saveRow = (context: Context, sellerId: string, row: ImportRow) =>
  context.db.transaction(() =>
    row.adId ? updateAd(context, sellerId, row, row.adId) : createDraft(context, sellerId, row),
  );

/** Saves each row independently: one that breaks a rule of ads is rolled back and reported. */
export async function importRows(context: Context, sellerId: string, rows: ImportRow[]) {
  function trySaveRow(row: ImportRow): ImportResult {
    try {
      return saveRow(context, sellerId, row);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message } = error;
      return { line: row.line, outcome: 'failed', error: { code, message } };
    }
  }

  const results: ImportResult[] = [];
  await context.jobs.runForEach('import stock', rows, row => results.push(trySaveRow(row)));
  return results;
}
