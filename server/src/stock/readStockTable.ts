import { stockLimits, type ColumnField } from '@sikka/contract/stock';
import { findTable, type FoundTable } from '../sheets/findTable';
import { isBlankCell } from './cells';
import { headingAliases } from './headings';
import { isUnitText } from './parseCell';

const TOTALS_LABEL = /^(?:(?:grand |sub[ -]?)?totals?|(?:ال)?(?:مجموع|[إا]جمالي)):?$/i;

export type StockTable = FoundTable<ColumnField>;

const isTotalsOrDividerRow = (values: string[]) =>
  TOTALS_LABEL.test(values.find(Boolean) ?? '') ||
  !values.some(text => /[\p{L}\p{N}\p{Sc}]/u.test(text));

const isUnitsRow = (values: string[]) =>
  values.every(text => isBlankCell(text) || isUnitText(text));

async function* omitLine(rows: StockTable['rows'], line: number) {
  for await (const row of rows) if (row.line !== line) yield row;
}

/** Reads a stock sheet without its totals rows. A row of units is merged into the headings. */
export async function readStockTable(bytes: Buffer, tabName?: string): Promise<StockTable> {
  const layout = {
    headings: headingAliases,
    maxRows: stockLimits.rows,
    isIgnoredRow: isTotalsOrDividerRow,
  };
  const table = await findTable(bytes, layout, tabName);
  const [firstRow, ...sampleRows] = table.sampleRows;
  if (!firstRow || !isUnitsRow(firstRow.values)) return table;

  const columns = table.columns.map((column, index) => {
    const unit = firstRow.values[index] ?? '';
    return isBlankCell(unit) ? column : { ...column, heading: `${column.heading} ${unit}` };
  });
  return { ...table, columns, sampleRows, rows: omitLine(table.rows, firstRow.line) };
}
