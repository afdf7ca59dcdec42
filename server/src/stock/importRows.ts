import { isSold } from '@sikka/contract/adStatus';
import type { ImportResult, ImportRow } from '@sikka/contract/stock';
import { Refusal } from '../core/errors';
import type { Context } from '../feature';
import { loadOwnCars } from './ownCars';

/** Reads the row's ad again: it may have been sold since the preview, or created by a retry. */
function saveRow({ db, ads }: Context, sellerId: string, row: ImportRow): ImportResult {
  const { line, ad, adId, clientId } = row;
  const keys = { vin: ad.vin, adId, clientId };
  const ownCars = loadOwnCars(db, sellerId, [keys]);

  if (adId) {
    const existingAd = ownCars.findByReference({ adId });
    if (!existingAd || isSold(existingAd)) {
      throw new Refusal(404, 'adNotInStock', `Ad ${adId} is not an unsold car of the importer.`);
    }
    return { line, outcome: 'updated', adId: ads.update(existingAd, ad).id };
  }

  const draft =
    ownCars.findByVin(keys).find(car => !isSold(car)) ??
    ownCars.findByReference(keys) ??
    ads.create(sellerId, { ...ad, clientId });
  return { line, outcome: 'created', adId: draft.id };
}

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

  function saveNextRow() {
    const row = rows[results.length];
    if (row) results.push(trySaveRow(row));
    return results.length < rows.length;
  }

  await context.jobs.run({ name: 'import stock', runBatch: batch => batch.runSteps(saveNextRow) });
  return results;
}
