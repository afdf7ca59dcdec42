import { stockLimits, type ImportRow, type PreviewRow, type StockAd } from '@sikka/contract/stock';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, and the server accepts 64 kB of JSON. */
const MAX_BATCH_LENGTH = 20_000;

/** An update sends only the previewed changes, so that it cannot undo an edit made since. */
function toImportRow({ line, action, ad, adId, clientId, changes }: PreviewRow): ImportRow[] {
  if (action === 'create' && ad) return [{ line, ad, clientId }];
  if (action !== 'update') return [];
  const changedFields: Partial<StockAd> = Object.fromEntries(
    changes.map(({ field, to }) => [field, to]),
  );
  return [{ line, adId, ad: { ...changedFields, kind: 'car' } }];
}

/** Groups the rows that need saving into request bodies for `POST /stock/import`. */
export function buildImportBatches(previewRows: PreviewRow[]) {
  const batches: ImportRow[][] = [];
  let batchLength = 0;
  for (const row of previewRows.flatMap(toImportRow)) {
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
