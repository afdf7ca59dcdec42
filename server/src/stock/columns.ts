import type { ColumnOverrides, PreviewColumn } from '@sikka/contract/stock';
import { foldName } from '@sikka/contract/text';
import { Refusal } from '../core/errors';
import { sheetTooLarge } from '../sheets/sheetLimits';
import type { TableRow } from '../sheets/table';
import { fallbackHeadings } from './headings';
import { truncateText } from './issues';
import { isYearText } from './parseTitle';
import type { StockTable } from './readStockTable';

const MAX_HEADED_COLUMNS = 200;

const listValues = ({ sampleRows }: StockTable, columnIndex: number) =>
  sampleRows.map(row => row.values[columnIndex] ?? '').filter(Boolean);

const isFallback = (heading: string) => fallbackHeadings.has(foldName(heading));

/** Gulf traders often label the year column "Model" or "الموديل". The values show which is meant. */
function isYearColumn(table: StockTable, columnIndex: number) {
  if (table.columns.some(column => column.field === 'year')) return false;
  const values = listValues(table, columnIndex);
  return values.filter(isYearText).length > values.length / 2;
}

/** A "Stock" column whose values repeat holds quantities, not stock numbers. */
function hasRepeatedValues(table: StockTable, columnIndex: number) {
  const values = listValues(table, columnIndex);
  return new Set(values).size <= values.length / 2;
}

function detectField(table: StockTable, columnIndex: number) {
  const { heading = '', field = null } = table.columns[columnIndex] ?? {};
  if (field === 'modelName' && isYearColumn(table, columnIndex)) return 'year';
  if (!isFallback(heading)) return field;
  if (field === 'stockNumber' && hasRepeatedValues(table, columnIndex)) return null;
  const candidates = table.columns.filter(column => column.field === field);
  const bestColumn = candidates.find(column => !isFallback(column.heading)) ?? candidates[0];
  return bestColumn === table.columns[columnIndex] ? field : null;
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
