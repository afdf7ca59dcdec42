import type { ColumnOverrides, PreviewColumn } from '@sikka/contract/stock';
import { Refusal } from '../core/errors';
import { sheetTooLarge } from '../sheets/sheetLimits';
import type { TableRow } from '../sheets/table';
import { truncateText } from './issues';
import { isYearText } from './parseTitle';
import type { StockTable } from './readStockTable';

const MAX_HEADED_COLUMNS = 200;

const listValues = ({ sampleRows }: StockTable, columnIndex: number) =>
  sampleRows.map(row => row.values[columnIndex] ?? '').filter(Boolean);

/** Gulf traders often label the year column "Model" or "الموديل". The values show which is meant. */
function detectField(table: StockTable, columnIndex: number) {
  const field = table.columns[columnIndex]?.field ?? null;
  if (field !== 'modelName' || table.columns.some(column => column.field === 'year')) return field;
  const values = listValues(table, columnIndex);
  const years = values.filter(isYearText);
  return years.length > values.length / 2 ? 'year' : field;
}

/** Assigns a field to each column that has a heading. `overrides` take precedence. */
export function mapColumns(table: StockTable, overrides: ColumnOverrides): PreviewColumn[] {
  const headedColumns = table.columns
    .map(({ heading }, index) => ({ index, heading: truncateText(heading) }))
    .filter(column => column.heading);
  if (headedColumns.length === 0) {
    const message = 'The sheet has no row of known headings, such as VIN, Make, Model and Price.';
    throw new Refusal(400, 'sheetColumnMissing', message);
  }
  if (headedColumns.length > MAX_HEADED_COLUMNS) {
    throw sheetTooLarge(`The sheet has more than ${MAX_HEADED_COLUMNS} columns.`);
  }

  return headedColumns.map(({ index, heading }) => {
    const override = overrides[index];
    return {
      index,
      heading,
      field: override === undefined ? detectField(table, index) : override,
      example: '',
    };
  });
}

/** Gives each column that has no example yet the value of `row`. */
export function fillExamples(columns: PreviewColumn[], row: TableRow) {
  for (const column of columns) column.example ||= truncateText(row.values[column.index] ?? '');
}
