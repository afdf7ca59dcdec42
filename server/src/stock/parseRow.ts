import {
  stockFields,
  type PreviewColumn,
  type PreviewRow,
  type RowIssue,
  type StockAd,
} from '@sikka/contract/stock';
import type { Catalogue } from '../catalogue/catalogue';
import type { TableRow } from '../sheets/table';
import { listFilledCells, reassignCells, type Cell } from './cells';
import { createCellIssue, truncateText } from './issues';
import { resolveNameCells } from './nameCells';
import { parseCell } from './parseCell';
import { parseStatus, type RowStatus } from './parseStatus';

export interface ParsedRow extends Pick<PreviewRow, 'line' | 'cells' | 'warnings'> {
  /** Has a key for each valid, non-blank field. */
  ad: StockAd;
  status?: RowStatus;
}

function parseFields(cells: Cell[]) {
  const values: Record<string, string | number> = {};
  const warnings: RowIssue[] = [];

  for (const field of stockFields) {
    const fieldCells = cells.filter(cell => cell.field === field);
    const distinctValues = new Set<string | number>();
    for (const { text, heading } of fieldCells) {
      const parsed = parseCell(field, text, heading);
      if ('value' in parsed) distinctValues.add(parsed.value);
      else warnings.push(createCellIssue(parsed.errorCode, field, text));
    }

    const [value] = distinctValues;
    if (distinctValues.size > 1) {
      const texts = fieldCells.map(cell => cell.text).join(' / ');
      warnings.push(createCellIssue('columnsDisagree', field, texts));
    } else if (value !== undefined) {
      values[field] = value;
    }
  }
  return { values, warnings };
}

/** SOLD in the price cell takes precedence over a status column that was not updated. */
function parseStatusCells(cells: Cell[]) {
  const statusCells = cells.filter(cell => cell.field === 'status');
  const statuses = statusCells.map(cell => parseStatus(cell.text, cell.heading));
  const unknownCells = statusCells.filter((_, index) => !statuses[index]);
  return {
    status: statuses.find(status => status === 'sold') ?? statuses.find(Boolean),
    warnings: unknownCells.map(cell => createCellIssue('statusUnknown', 'status', cell.text)),
  };
}

/** Parses one row in isolation. An invalid cell is omitted with a warning. */
export function parseRow(
  catalogue: Catalogue,
  columns: PreviewColumn[],
  { line, values }: TableRow,
): ParsedRow {
  const filledCells = listFilledCells(columns, values);
  const named = resolveNameCells(catalogue, columns, reassignCells(filledCells));
  const fields = parseFields(named.cells);
  const { status, warnings: statusWarnings } = parseStatusCells(named.cells);
  return {
    line,
    cells: Object.fromEntries(filledCells.map(cell => [cell.field, truncateText(cell.text)])),
    ad: { kind: 'car', ...fields.values },
    status,
    warnings: [...named.warnings, ...fields.warnings, ...statusWarnings],
  };
}
