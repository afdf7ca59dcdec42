import { adEndpoints } from '@sikka/contract/ads';
import { stockEndpoints, stockFields } from '@sikka/contract/stock';
import { buildImportBatches } from '../../src/services/stockImport';

/** `content` is the text or the bytes of a file. `columns` overrides the column mapping. */
export const previewSheet = (seller, content, columns) =>
  seller.call(stockEndpoints.preview, { columns, file: { name: 'stock', bytes: content } });

/** Sends previewed rows as the app does, and returns the result of each. */
export async function importRows(seller, previewRows, missingAdActions) {
  const results = [];
  for (const rows of buildImportBatches(previewRows, missingAdActions)) {
    results.push(...(await seller.call(stockEndpoints.import, { rows })).rows);
  }
  return results;
}

export const importSheet = async (seller, content) =>
  importRows(seller, (await previewSheet(seller, content)).rows);

/** The stock fields and status of the seller's ads, oldest first. */
export const listStoredCars = (server, seller) =>
  server.db.all(
    `SELECT status, ${stockFields} FROM ads WHERE sellerId = ? ORDER BY num`,
    seller.id,
  );

export const createDraft = (seller, fields) =>
  seller.call(adEndpoints.create, { kind: 'car', ...fields });
