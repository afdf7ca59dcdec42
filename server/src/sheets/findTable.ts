import { foldName } from '@sikka/contract/text';
import { findHeader } from './findHeader';
import { sheetTooLarge } from './sheetLimits';
import type { TableRow } from './table';

export interface TableLayout<Field extends string> {
  /** The aliases of each field, besides its own name. Case and punctuation are ignored. */
  headings: Record<Field, readonly string[]>;
  maxRows: number;
  /** Rows for which this returns true are dropped, and do not count toward `maxRows`. */
  isIgnoredRow?(values: string[]): boolean;
}

/** Each row has trimmed text, up to its last non-blank cell. */
export interface FoundTable<Field extends string> {
  tabName?: string;
  /** A workbook's visible tabs that have a known heading. */
  tabNames: string[];
  /** `field` is unset for an unknown heading. */
  columns: { heading: string; field?: Field }[];
  /** The first of `rows`. Long cells may be truncated. */
  sampleRows: TableRow[];
  /** Can be iterated once. */
  rows: AsyncIterable<TableRow> | TableRow[];
}

/** In a CSV file, an unquoted separator has then shifted values into the wrong columns. */
export const hasExtraCells = (table: FoundTable<string>, values: string[]) =>
  table.tabName === undefined && values.length > table.columns.length;

const MAX_HEADING_LENGTH = 100;
/** As many as Excel has. */
const MAX_COLUMNS = 16_384;

function trimRow({ line, values }: TableRow): TableRow {
  if (values.length > MAX_COLUMNS) {
    throw sheetTooLarge(`Line ${line} has more than ${MAX_COLUMNS} cells.`);
  }
  const width = values.findLastIndex(cell => cell.trim()) + 1;
  return { line, values: values.slice(0, width).map(cell => cell.trim()) };
}

/** Finds the row with the most known headings in a CSV or XLSX file, and streams the rows below. */
export async function findTable<Field extends string>(
  bytes: Buffer,
  { headings, maxRows, isIgnoredRow }: TableLayout<Field>,
  tabName?: string,
): Promise<FoundTable<Field>> {
  const fields = Object.keys(headings) as Field[];
  const fieldsByHeading = new Map(
    fields.flatMap(field => [field, ...headings[field]].map(name => [foldName(name), field])),
  );
  const findField = (cell = '') =>
    cell && cell.length <= MAX_HEADING_LENGTH ? fieldsByHeading.get(foldName(cell)) : undefined;
  const listColumns = ({ values }: TableRow) =>
    values.slice(0, MAX_COLUMNS).map(cell => ({ heading: cell.trim(), field: findField(cell) }));
  const countFields = (row: TableRow) =>
    new Set(listColumns(row).flatMap(column => column.field ?? [])).size;

  const { header, tabNames } = await findHeader(bytes, countFields, tabName);
  if (!header) return { tabNames, columns: [], sampleRows: [], rows: [] };

  const { table, row: headerRow } = header;
  const columns = listColumns(headerRow);
  const knownColumns = columns.flatMap(({ field }, index) => (field ? { field, index } : []));
  const isRepeatedHeader = (values: string[]) =>
    knownColumns.every(({ field, index }) => findField(values[index]) === field);
  const isDataRow = ({ line, values }: TableRow) =>
    line > headerRow.line &&
    values.length > 0 &&
    !isRepeatedHeader(values) &&
    !isIgnoredRow?.(values);

  async function* readDataRows() {
    let rowCount = 0;
    for await (const untrimmedRow of table.readRows()) {
      const row = trimRow(untrimmedRow);
      if (!isDataRow(row)) continue;
      if (++rowCount > maxRows) throw sheetTooLarge(`The sheet has more than ${maxRows} rows.`);
      yield row;
    }
  }

  const sampleRows = table.topRows.map(trimRow).filter(isDataRow);
  return { tabName: table.tabName, tabNames, columns, sampleRows, rows: readDataRows() };
}
