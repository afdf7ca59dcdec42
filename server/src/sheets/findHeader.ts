import { greatest } from 'd3-array';
import { invalid } from '../core/errors';
import { fileTooLarge } from '../http/upload';
import { listCsvTables } from './csv';
import { createUnreadableError, sheetLimits } from './sheetLimits';
import type { Table, TableRow } from './table';
import { listXlsxTables } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
/** An .xls file, or any workbook with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

interface Header {
  table: Table;
  row: TableRow;
  fieldCount: number;
}

function listTables(bytes: Buffer) {
  if (bytes.length > sheetLimits.fileBytes) throw fileTooLarge(sheetLimits.fileBytes);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw createUnreadableError();
  return signature === ZIP_SIGNATURE ? listXlsxTables(bytes) : listCsvTables(bytes);
}

/**
 * Finds the row that names the most fields. In a workbook, it is on the tab `tabName`, or else on
 * the active tab, unless that names under a third as many fields as another, as a summary does.
 */
export async function findHeader(
  bytes: Buffer,
  countFields: (row: TableRow) => number,
  tabName?: string,
) {
  const tabNames: string[] = [];
  let bestHeader: Header | undefined;
  let preferredHeader: Header | undefined;

  for await (const table of listTables(bytes)) {
    const row = greatest(table.topRows, countFields);
    const header = row && { table, row, fieldCount: countFields(row) };
    if (!header?.fieldCount) continue;
    if (table.tabName) tabNames.push(table.tabName);
    if (header.fieldCount > (bestHeader?.fieldCount ?? 0)) bestHeader = header;
    if (tabName ? table.tabName === tabName : table.isActive) preferredHeader = header;
  }

  if (tabName && !preferredHeader) throw invalid({ tab: 'notAChoice' });
  const isSummary = (preferredHeader?.fieldCount ?? 0) < (bestHeader?.fieldCount ?? 0) / 3;
  return { tabNames, header: isSummary && !tabName ? bestHeader : preferredHeader };
}
