import { Refusal } from '../core/errors';
import { findTable, hasExtraCells, type TableLayout } from './findTable';
import { brokenLine } from './sheetLimits';

interface Layout<Field extends string> extends TableLayout<Field> {
  required: readonly NoInfer<Field>[];
}

export interface SheetRow<Field extends string> {
  /** Counts from 1 at the top of the file, with titles and empty rows. */
  line: number;
  /** Trimmed text: empty for a blank cell, and absent where the sheet has no such column. */
  cells: Partial<Record<Field, string>>;
}

function refuseColumns(fields: string[], code: string, cause: string) {
  if (fields.length === 0) return;
  const problems = Object.fromEntries(fields.map(field => [field, code]));
  throw new Refusal(400, code, `${cause}: ${fields.join(', ')}.`, problems);
}

/** Returns each row's cells by field. Throws on a missing or duplicate column, or a malformed row. */
export async function readSheet<Field extends string>(bytes: Buffer, layout: Layout<Field>) {
  const table = await findTable(bytes, layout);
  const fields = table.columns.flatMap(column => column.field ?? []);
  const missing = layout.required.filter(field => !fields.includes(field));
  const doubled = [...new Set(fields)].filter(
    field => fields.indexOf(field) !== fields.lastIndexOf(field),
  );
  refuseColumns(missing, 'sheetColumnMissing', 'The sheet has no column headed');
  refuseColumns(doubled, 'sheetColumnDoubled', 'More than one column holds');

  const knownColumns = table.columns.flatMap(({ field }, index) => (field ? { field, index } : []));
  const rows: SheetRow<Field>[] = [];
  for await (const { line, values } of table.rows) {
    if (hasExtraCells(table, values)) {
      throw brokenLine(line, 'has more cells than there are headings');
    }
    const cells = knownColumns.map(({ field, index }) => [field, values[index] ?? '']);
    rows.push({ line, cells: Object.fromEntries(cells) });
  }

  const ignoredColumns = table.columns.filter(({ heading, field }) => heading && !field);
  return { rows, ignoredHeadings: ignoredColumns.map(column => column.heading) };
}
