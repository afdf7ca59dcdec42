import type { PreviewOptions, PreviewRow, StockPreview } from '@sikka/contract/stock';
import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../feature';
import { sheetTooLarge } from '../sheets/sheetLimits';
import type { TableRow } from '../sheets/table';
import { fillExamples, mapColumns } from './columns';
import { skipDuplicateRows } from './duplicates';
import { createRowIssue } from './issues';
import { loadOwnCars } from './ownCars';
import { parseRow, type ParsedRow } from './parseRow';
import { planRow, type KeyedRow } from './planRow';
import { readStockTable, type StockTable } from './readStockTable';

const ROWS_PER_CHUNK = 50;
/** Of the reply's JSON. An unchanged row with every field takes about 1,300. */
const MAX_PREVIEW_CHARACTERS = 32_000_000;

/** Yields to the event loop after each chunk. */
async function* readChunks(rows: StockTable['rows']) {
  const chunk: TableRow[] = [];
  for await (const row of rows) {
    if (chunk.push(row) < ROWS_PER_CHUNK) continue;
    yield chunk.splice(0);
    await setImmediate();
  }
  yield chunk;
}

/**
 * Returns a function that derives a row's `clientId` from its values other than the VIN, so that a
 * row without a VIN is recognised in a later import. Identical rows are numbered in sheet order.
 */
function createClientIdGenerator() {
  const occurrenceCounts = new Map<string, number>();
  return ({ ad }: ParsedRow) => {
    const digest = hash('sha256', JSON.stringify({ ...ad, vin: undefined }), 'base64url');
    const occurrence = (occurrenceCounts.get(digest) ?? 0) + 1;
    occurrenceCounts.set(digest, occurrence);
    return `stock:${digest}:${occurrence}`;
  };
}

/** Describes what importing `bytes` would do for this seller. Writes nothing. */
export async function previewSheet(
  context: Context,
  sellerId: string,
  bytes: Buffer,
  { tab, columns: overrides = {} }: PreviewOptions,
): Promise<StockPreview> {
  const table = await readStockTable(bytes, tab);
  const columns = mapColumns(table, overrides);
  const generateClientId = createClientIdGenerator();

  function parseKeyedRow(tableRow: TableRow): KeyedRow {
    fillExamples(columns, tableRow);
    const row = parseRow(context.catalogue, columns, tableRow);
    // An unquoted separator has shifted the later values into the wrong columns.
    const hasExtraCells = tableRow.values.length > table.columns.length;
    return {
      ...row,
      errors: hasExtraCells ? [createRowIssue('extraCells')] : row.errors,
      keys: { vin: row.ad.vin, adId: row.cells.adId, clientId: generateClientId(row) },
    };
  }

  const rows: PreviewRow[] = [];
  let previewLength = 0;
  for await (const chunk of readChunks(table.rows)) {
    const keyedRows = chunk.map(parseKeyedRow);
    const keyList = keyedRows.map(row => row.keys);
    const ownCars = loadOwnCars(context.db, sellerId, keyList);
    const chunkJson = JSON.stringify(keyedRows.map(row => planRow(context, ownCars, row)));
    previewLength += chunkJson.length;
    if (previewLength > MAX_PREVIEW_CHARACTERS) {
      throw sheetTooLarge(`The preview has more than ${MAX_PREVIEW_CHARACTERS} characters.`);
    }
    // A copy is kept, because in V8 an excerpt of a cell retains the cell's whole text.
    rows.push(...(JSON.parse(chunkJson) as PreviewRow[]));
  }

  const { tabName, tabNames } = table;
  return { tabName, tabNames, columns, rows: skipDuplicateRows(rows) };
}
