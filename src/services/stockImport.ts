import { stockLimits, type ImportRow, type PreviewRow, type StockAd } from '@sikka/contract/stock';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, and the server accepts 64 kB of JSON. */
const MAX_BATCH_LENGTH = 20_000;

/** A wrong price or mileage reaches buyers at once, so a row with one of these starts deselected. */
const SUSPICIOUS_CODES = ['carChanged', 'mileageDecreased', 'priceHalved', 'priceDoubled'];
const SOLD_CODES = ['adSold', 'rowSold'];

/** What to do with the active cars that a sheet lacks, by ad id. Any other is kept. */
export type MissingAdActions = Partial<Record<string, 'pause' | 'sold'>>;

export const isSuspiciousRow = (row: PreviewRow) =>
  row.warnings.some(({ code }) => SUSPICIOUS_CODES.includes(code));

/** Such a row is skipped, but has nothing to fix. */
export const isAlreadySoldRow = (row: PreviewRow) =>
  row.errors.some(({ code }) => SOLD_CODES.includes(code));

export const isInvalidRow = (row: PreviewRow) => row.action === 'skip' && !isAlreadySoldRow(row);

export const isChangingRow = (row: PreviewRow) =>
  row.action === 'create' || row.action === 'update';

export const isConfirmingRow = (row: PreviewRow) =>
  row.action === 'unchanged' && row.adStatus === 'active';

export const getRowOutcome = (row: PreviewRow) =>
  isAlreadySoldRow(row) ? 'alreadySold' : (row.statusAction ?? row.action);

/** An update sends only the previewed changes, so that it cannot undo an edit made since. */
function toImportRow(row: PreviewRow): ImportRow[] {
  const { line, action, ad, adId, clientId, changes, statusAction } = row;
  if (action === 'create' && ad) return [{ line, ad, clientId }];
  if (action !== 'update' && !isConfirmingRow(row)) return [];
  const changedFields: Partial<StockAd> = Object.fromEntries(
    changes.map(({ field, to }) => [field, to]),
  );
  return [{ line, adId, statusAction, ad: { ...changedFields, kind: 'car' } }];
}

const toStatusRows = (actions: MissingAdActions) =>
  Object.entries(actions).flatMap(([adId, statusAction]): ImportRow[] =>
    statusAction ? [{ adId, statusAction, ad: { kind: 'car' } }] : [],
  );

/** Groups the rows that need saving into request bodies for `POST /stock/import`. */
export function buildImportBatches(
  previewRows: PreviewRow[],
  missingAdActions: MissingAdActions = {},
) {
  const batches: ImportRow[][] = [];
  let batchLength = 0;
  for (const row of [...previewRows.flatMap(toImportRow), ...toStatusRows(missingAdActions)]) {
    const rowLength = JSON.stringify(row).length;
    const batch = batches.at(-1);
    const fitsLength = batchLength + rowLength <= MAX_BATCH_LENGTH;
    if (batch && fitsLength && batch.length < stockLimits.rowsPerBatch) {
      batch.push(row);
      batchLength += rowLength;
    } else {
      batches.push([row]);
      batchLength = rowLength;
    }
  }
  return batches;
}
