import {
  stockFields,
  type ColumnField,
  type PreviewColumn,
  type PreviewRow,
  type RowIssue,
  type StockAd,
} from '@sikka/contract/stock';
import type { Catalogue } from '../catalogue/catalogue';
import type { TableRow } from '../sheets/table';
import { createCellIssue, truncateText } from './issues';
import { parseCell } from './parseCell';
import { parseTitle } from './parseTitle';

/** What people and spreadsheets write in a cell that has no value. */
const BLANK_MARKER = /^(?:[-–—?]*|#?n\/?a|null|tb[acd]|unknown|not stated|غير محدد|غير معروف)$/i;

/** Characters that an XLSX file does not keep. */
const NON_PRINTING_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Noncharacter_Code_Point}\uFFFD]/gu;

export interface ParsedRow extends Pick<PreviewRow, 'line' | 'cells' | 'errors'> {
  ad: StockAd;
}

interface Cell {
  field: ColumnField;
  text: string;
  heading?: string;
}

export const isBlankCell = (text: string) => BLANK_MARKER.test(text);

/** Removes the differences between texts that look the same in a spreadsheet. */
export const normalizeText = (text: string) =>
  text
    // A workbook saved on Windows can have an escaped CR before a literal CRLF.
    .replace(/\r\r?\n|\r/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(NON_PRINTING_CHARACTERS, '')
    .trim();

function listFilledCells(columns: PreviewColumn[], values: string[]): Cell[] {
  return columns.flatMap(({ index, field, heading }) => {
    const text = normalizeText(values[index] ?? '');
    return field && !isBlankCell(text) ? { field, text, heading } : [];
  });
}

/** The cells that a title supplies. A row with a model of its own takes nothing from its title. */
function deriveTitleCells(catalogue: Catalogue, cells: Cell[]): Cell[] {
  const findCell = (field: ColumnField) => cells.find(cell => cell.field === field);
  const title = findCell('title');
  if (!title || findCell('modelName')) return [];
  const parts = parseTitle(catalogue, title.text);
  return (['makeName', 'modelName', 'trimName', 'year'] as const).flatMap(field => {
    const text = parts[field];
    return text && !findCell(field) ? { field, text } : [];
  });
}

/** Parses one row in isolation. `ad` has a key for each valid, non-blank field. */
export function parseRow(
  catalogue: Catalogue,
  columns: PreviewColumn[],
  { line, values }: TableRow,
): ParsedRow {
  const filledCells = listFilledCells(columns, values);
  const allCells = [...filledCells, ...deriveTitleCells(catalogue, filledCells)];
  const fieldValues: Record<string, string | number> = {};
  const errors: RowIssue[] = [];

  for (const field of stockFields) {
    const fieldCells = allCells.filter(cell => cell.field === field);
    const distinctValues = new Set<string | number>();
    for (const { text, heading } of fieldCells) {
      const parsed = parseCell(field, text, heading);
      if ('value' in parsed) distinctValues.add(parsed.value);
      else errors.push(createCellIssue(parsed.errorCode, field, text));
    }

    const [value] = distinctValues;
    if (distinctValues.size > 1) {
      const texts = fieldCells.map(cell => cell.text).join(' / ');
      errors.push(createCellIssue('columnsDisagree', field, texts));
    } else if (value !== undefined) {
      fieldValues[field] = value;
    }
  }

  const cells = Object.fromEntries(filledCells.map(cell => [cell.field, truncateText(cell.text)]));
  return { line, cells, errors, ad: { kind: 'car', ...fieldValues } };
}
