import type { ColumnOverrides, StockPreview } from '@sikka/contract/stock';
import { hash } from 'node:crypto';
import type { Context } from '../feature';
import type { TableRow } from '../sheets/findTable';
import { mapColumns } from './columns';
import { skipDuplicateRows } from './duplicates';
import { createRowIssue } from './issues';
import { loadOwnCars } from './ownCars';
import { parseRow, type ParsedRow } from './parseRow';
import { planRow, type KeyedRow } from './planRow';
import { readStockTable } from './readStockTable';

const ROWS_PER_CHUNK = 50;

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
  overrides: ColumnOverrides = {},
): Promise<StockPreview> {
  const table = await readStockTable(bytes);
  const columns = mapColumns(table, overrides);
  const generateClientId = createClientIdGenerator();

  function parseKeyedRow(tableRow: TableRow): KeyedRow {
    const row = parseRow(context.catalogue, columns, tableRow);
    // An unquoted separator has shifted the later values into the wrong columns.
    const hasExtraCells = tableRow.values.length > table.columns.length;
    return {
      ...row,
      errors: hasExtraCells ? [createRowIssue('extraCells')] : row.errors,
      keys: { vin: row.ad.vin, adId: row.cells.adId, clientId: generateClientId(row) },
    };
  }

  const rows: ReturnType<typeof planRow>[] = [];
  await context.jobs.run({
    name: 'preview stock',
    runBatch() {
      const chunk = table.rows.slice(rows.length, rows.length + ROWS_PER_CHUNK);
      const keyedRows = chunk.map(parseKeyedRow);
      const keyList = keyedRows.map(row => row.keys);
      const ownCars = loadOwnCars(context.db, sellerId, keyList);
      rows.push(...keyedRows.map(row => planRow(context, ownCars, row)));
      return rows.length < table.rows.length;
    },
  });
  return { tabName: table.tabName, columns, rows: skipDuplicateRows(rows) };
}
