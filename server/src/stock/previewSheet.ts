import { filterFields } from '@sikka/contract/merge';
import { isCatalogueSpec } from '@sikka/contract/specs';
import type { PreviewOptions, StockPreview } from '@sikka/contract/stock';
import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../feature';
import { hasExtraCells } from '../sheets/findTable';
import type { TableRow } from '../sheets/table';
import { fillExamples, mapColumns } from './columns';
import { createRowIssue } from './issues';
import { listMissingAds } from './missingAds';
import { createOwnCars } from './ownCars';
import { parseRow, type ParsedRow } from './parseRow';
import { planRow, skipRow } from './planRow';
import { createPreviewRows } from './previewRows';
import { readStockTable } from './readStockTable';
import { normalizeNames } from './rowValues';

const ROWS_PER_CHUNK = 10;
const COMMA = Buffer.from(',');

/** Yields to the event loop after each chunk. */
async function* readChunks<Row>(rows: AsyncIterable<Row> | Iterable<Row>) {
  const chunk: Row[] = [];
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

async function* serializePreview(summary: Omit<StockPreview, 'rows'>, rows: Iterable<Buffer>) {
  yield `${JSON.stringify(summary).slice(0, -1)},"rows":[`;
  let rowCount = 0;
  for await (const chunk of readChunks(rows)) {
    yield Buffer.concat(chunk.flatMap(json => (rowCount++ === 0 ? [json] : [COMMA, json])));
  }
  yield ']}';
}

/**
 * Describes what importing `bytes` would do for this seller, as a stream of `StockPreview` JSON.
 * Writes nothing.
 */
export async function previewSheet(
  context: Context,
  sellerId: string,
  bytes: Buffer,
  { tab, columns: overrides = {} }: PreviewOptions,
) {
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
    return planRow(context, ownCars, { clientId, matches, ...row });
  }

  const rows = createPreviewRows();
  for await (const chunk of readChunks(table.rows)) chunk.flatMap(previewRow).forEach(rows.add);

  const { tabName, tabNames } = table;
  const missingAds = await listMissingAds(context, sellerId, matchedNums);
  return Readable.from(
    serializePreview({ tabName, tabNames, columns, missingAds }, rows.readJson()),
  );
}
