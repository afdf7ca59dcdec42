import { filterFields } from '@sikka/contract/merge';
import { isCatalogueSpec } from '@sikka/contract/specs';
import type { PreviewOptions, PreviewRow, StockPreview } from '@sikka/contract/stock';
import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../feature';
import { hasExtraCells } from '../sheets/findTable';
import { sheetTooLarge } from '../sheets/sheetLimits';
import type { TableRow } from '../sheets/table';
import { fillExamples, mapColumns } from './columns';
import { skipDuplicateRows } from './duplicates';
import { createRowIssue } from './issues';
import { listMissingAds } from './missingAds';
import { createOwnCars } from './ownCars';
import { parseRow, type ParsedRow } from './parseRow';
import { planRow, skipRow } from './planRow';
import { readStockTable, type StockTable } from './readStockTable';
import { normalizeNames } from './rowValues';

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

/** Stored ads have hashes of exactly these fields, so adding one would duplicate their cars. */
const isHashedField = (name: string) =>
  name !== 'vin' && name !== 'stockNumber' && !isCatalogueSpec(name);

/**
 * Returns a function that derives a row's `clientId` from its values, so that a row without a VIN
 * or a stock number is recognised in a later import. Identical rows are numbered in sheet order.
 */
function createClientIdGenerator() {
  const occurrenceCounts = new Map<string, number>();
  return ({ ad }: ParsedRow) => {
    const digest = hash('sha256', JSON.stringify(filterFields(ad, isHashedField)), 'base64url');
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
  const ownCars = createOwnCars(context.db, sellerId);
  const matchedNums = new Set<number>();

  function previewRow(tableRow: TableRow) {
    fillExamples(columns, tableRow);
    const row = parseRow(context.catalogue, columns, tableRow);
    if (Object.keys(row.cells).length === 0) return [];
    const clientId = generateClientId(row);
    const ad = normalizeNames(context.catalogue, row.ad);
    const matches = ownCars.findMatches({ ad, adId: row.cells.adId, clientId });
    for (const { num } of matches) matchedNums.add(num);

    if (hasExtraCells(table, tableRow.values)) {
      return skipRow({ ...row, warnings: [] }, createRowIssue('extraCells'));
    }
    return planRow(context, ownCars, { ...row, clientId, matches });
  }

  const rows: PreviewRow[] = [];
  let previewLength = 0;
  for await (const chunk of readChunks(table.rows)) {
    const chunkJson = JSON.stringify(chunk.flatMap(previewRow));
    previewLength += chunkJson.length;
    if (previewLength > MAX_PREVIEW_CHARACTERS) {
      throw sheetTooLarge(`The preview has more than ${MAX_PREVIEW_CHARACTERS} characters.`);
    }
    // A copy is kept, because in V8 an excerpt of a cell retains the cell's whole text.
    rows.push(...(JSON.parse(chunkJson) as PreviewRow[]));
  }

  const { tabName, tabNames } = table;
  const missingAds = await listMissingAds(context, sellerId, matchedNums);
  return { tabName, tabNames, columns, rows: skipDuplicateRows(rows), missingAds };
}
