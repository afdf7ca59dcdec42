import { foldName } from '@sikka/contract/text';
import { Refusal } from '../core/errors';
import { fileTooLarge } from '../http/upload';
import { csvTables } from './csv';
import { sheetLimits, sheetTooLarge } from './sheetLimits';
import type { Table } from './table';
import { xlsxTables } from './xlsx';

export interface TableLayout<Field extends string> {
  /** The aliases of each field, besides its own name. Case and punctuation are ignored. */
  headings: Record<Field, readonly string[]>;
  maxRows: number;
  /** Rows for which this returns true are dropped, and do not count toward `maxRows`. */
  isIgnoredRow?(values: string[]): boolean;
}

export interface TableRow {
  /** 1-based from the top of the file, counting titles and empty rows. */
  line: number;
  /** Trimmed text by column index, up to the last non-blank cell. */
  values: string[];
}

export interface FoundTable<Field extends string> {
  /** Set for a workbook with several non-empty tabs. */
  tabName?: string;
  /** `field` is unset for an unknown heading. */
  columns: { heading: string; field?: Field }[];
  rows: TableRow[];
}

const ZIP_SIGNATURE = '504b0304';
/** An .xls file, or any workbook with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const MAX_HEADING_LENGTH = 100;

const createUnreadableError = () =>
  new Refusal(
    400,
    'sheetUnreadable',
    'The file cannot be read. Save it as XLSX or CSV, without a password.',
  );

async function parseTables(bytes: Buffer): Promise<Table[]> {
  if (bytes.length > sheetLimits.fileBytes) throw fileTooLarge(sheetLimits.fileBytes);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw createUnreadableError();
  try {
    return signature === ZIP_SIGNATURE ? await xlsxTables(bytes) : csvTables(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : createUnreadableError();
  }
}

/** Finds the row with the most known headings in a CSV or XLSX file, and returns the rows below. */
export async function findTable<Field extends string>(
  bytes: Buffer,
  { headings, maxRows, isIgnoredRow }: TableLayout<Field>,
): Promise<FoundTable<Field>> {
  const fields = Object.keys(headings) as Field[];
  const fieldsByHeading = new Map(
    fields.flatMap(field => [field, ...headings[field]].map(name => [foldName(name), field])),
  );
  const findField = (cell = '') =>
    cell && cell.length <= MAX_HEADING_LENGTH ? fieldsByHeading.get(foldName(cell)) : undefined;

  const [header] = (await parseTables(bytes))
    .flatMap(table =>
      table.top.map((row, rowIndex) => {
        const cells = row.slice(0, sheetLimits.columns);
        const fieldCount = new Set(cells.flatMap(cell => findField(cell) ?? [])).size;
        return { table, rowIndex, cells, fieldCount };
      }),
    )
    .sort((a, b) => b.fieldCount - a.fieldCount);
  if (!header?.fieldCount) return { columns: [], rows: [] };

  const columns = header.cells.map(cell => ({ heading: cell.trim(), field: findField(cell) }));
  const knownColumns = columns.flatMap(({ field }, index) => (field ? { field, index } : []));
  const isRepeatedHeader = (row: string[]) =>
    knownColumns.every(({ field, index }) => findField(row[index]) === field);

  const rows: TableRow[] = [];
  header.table.all().forEach((row, rowIndex) => {
    const width = row.findLastIndex(cell => cell.trim()) + 1;
    if (rowIndex <= header.rowIndex || width === 0 || isRepeatedHeader(row)) return;
    const values = row.slice(0, width).map(cell => cell.trim());
    if (isIgnoredRow?.(values)) return;
    if (rows.length === maxRows) throw sheetTooLarge(`The sheet has more than ${maxRows} rows.`);
    rows.push({ line: rowIndex + 1, values });
  });
  return { tabName: header.table.tabName, columns, rows };
}
