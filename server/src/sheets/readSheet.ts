import { foldName } from '@sikka/contract/text';
import { Refusal } from '../core/errors';
import { fileTooLarge } from '../http/upload';
import { csvTables } from './csv';
import { brokenLine, sheetLimits, sheetTooLarge } from './sheetLimits';
import type { Table } from './table';
import { xlsxTables } from './xlsx';

interface Layout<Field extends string> {
  /** The headings that each field goes by, besides its own name. Case and punctuation do not count. */
  headings: Record<Field, readonly string[]>;
  required: readonly NoInfer<Field>[];
  maxRows: number;
}

export interface SheetRow<Field extends string> {
  /** Counts from 1 at the top of the file, with titles and empty rows. */
  line: number;
  /** Trimmed text: empty for a blank cell, and absent where the sheet has no such column. */
  cells: Partial<Record<Field, string>>;
}

const ZIP = '504b0304';
/** An .xls file, or any workbook with a password. */
const OLD_OFFICE = 'd0cf11e0';
const LONGEST_HEADING = 100;

const unreadable = () =>
  new Refusal(
    400,
    'sheetUnreadable',
    'The file cannot be read. Save it as XLSX or CSV, without a password.',
  );

async function tablesIn(bytes: Buffer): Promise<Table[]> {
  if (bytes.length > sheetLimits.fileBytes) throw fileTooLarge(sheetLimits.fileBytes);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE) throw unreadable();
  try {
    return signature === ZIP ? await xlsxTables(bytes) : csvTables(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}

function refuseColumns(fields: string[], code: string, cause: string) {
  if (fields.length === 0) return;
  const problems = Object.fromEntries(fields.map(field => [field, code]));
  throw new Refusal(400, code, `${cause}: ${fields.join(', ')}.`, problems);
}

/** Reads the one table in a CSV or XLSX file, wherever its headings are, or refuses the file. */
export async function readSheet<Field extends string>(
  bytes: Buffer,
  { headings, required, maxRows }: Layout<Field>,
) {
  const fields = Object.keys(headings) as Field[];
  const byHeading = new Map(
    fields.flatMap(field => [field, ...headings[field]].map(name => [foldName(name), field])),
  );
  const fieldOf = (cell: string) =>
    cell && cell.length <= LONGEST_HEADING ? byHeading.get(foldName(cell)) : undefined;

  const [header] = (await tablesIn(bytes))
    .flatMap(table =>
      table.top.map((row, at) => {
        const cells = row.slice(0, sheetLimits.columns);
        const columns = cells.map(fieldOf);
        return { table, at, cells, columns, known: new Set(columns.filter(Boolean)).size };
      }),
    )
    .sort((a, b) => b.known - a.known);
  const columns = header?.columns ?? [];
  const missing = required.filter(field => !columns.includes(field));
  const doubled = fields.filter(field => columns.indexOf(field) !== columns.lastIndexOf(field));
  refuseColumns(missing, 'sheetColumnMissing', 'The sheet has no column headed');
  refuseColumns(doubled, 'sheetColumnDoubled', 'More than one column holds');

  const places = columns.flatMap((field, place) => (field ? { field, place } : []));
  const isHeadingsAgain = (row: string[]) =>
    places.every(({ field, place }) => fieldOf(row[place] ?? '') === field);

  const rows: SheetRow<Field>[] = [];
  header?.table.all().forEach((row, at) => {
    const width = row.findLastIndex(cell => cell.trim()) + 1;
    if (at <= header.at || width === 0 || isHeadingsAgain(row)) return;
    // An unquoted separator has pushed the later values into the wrong columns.
    if (width > columns.length) throw brokenLine(at + 1, 'has more cells than there are headings');
    if (rows.length === maxRows) throw sheetTooLarge(`The sheet has more than ${maxRows} rows.`);
    const cells = places.map(({ field, place }) => [field, row[place]?.trim() ?? '']);
    rows.push({ line: at + 1, cells: Object.fromEntries(cells) });
  });

  const ignoredHeadings = header?.cells.filter(cell => cell.trim() && !fieldOf(cell)) ?? [];
  return { rows, ignoredHeadings };
}
