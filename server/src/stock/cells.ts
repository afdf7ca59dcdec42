import type { ColumnField, PreviewColumn } from '@sikka/contract/stock';
import { readChoice } from '../language/choiceSpellings';
import { findStatus } from './parseStatus';

export interface Cell {
  field: ColumnField;
  text: string;
  /** May name the unit of `text`. */
  heading?: string;
}

/** What people and spreadsheets write in a cell that has no value. */
const BLANK_MARKER =
  /^(?:[-–—?]*|#?n\/?a|null|nan|tb[acd]|unknown|not stated|غير محدد|غير معروف)$/i;
/** What a listing site stores for a name that its list lacks. */
const UNLISTED_NAME = /^(?:others?|other[ -](?:make|model)|[أا]خرى)$/i;

/** Characters that an XLSX file does not keep. */
const NON_PRINTING_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Noncharacter_Code_Point}\uFFFD]/gu;

const CYLINDER_COUNT =
  /\b[vwi]-?\d{1,2}\b(?![.,]\d)|(?<![\d.,])\d{1,2}[ -]?(?:cyl(?:inders?)?\b|سلندر)/i;

export const isBlankCell = (text: string) => BLANK_MARKER.test(text);

/** Removes the differences between texts that look the same in a spreadsheet. */
export const normalizeText = (text: string) =>
  text
    // A workbook saved on Windows can have an escaped CR before a literal CRLF.
    .replace(/\r\r?\n|\r/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(NON_PRINTING_CHARACTERS, '')
    .trim();

export const findCell = (cells: Cell[], field: ColumnField) =>
  cells.find(cell => cell.field === field);

export function listFilledCells(columns: PreviewColumn[], values: string[]): Cell[] {
  return columns.flatMap(({ index, field, heading }) => {
    if (!field) return [];
    const text = normalizeText(values[index] ?? '');
    const isUnlistedName = field.endsWith('Name') && UNLISTED_NAME.test(text);
    return isBlankCell(text) || isUnlistedName ? [] : { field, text, heading };
  });
}

/** "5.6L V8" also gives the cylinders. In Google's vehicle feed, `engine` holds the fuel. */
function splitEngineCell(cell: Cell): Cell[] {
  if (readChoice('fuel', cell.text)) return [{ field: 'fuel', text: cell.text }];
  const [cylinders] = cell.text.match(CYLINDER_COUNT) ?? [];
  if (!cylinders) return [cell];
  const size = cell.text.replace(cylinders, '').replace(/^[\s,/-]{1,3}|[\s,/-]{1,3}$/g, '');
  const sizeCells = /\p{Nd}/u.test(size) ? [{ ...cell, text: size }] : [];
  return [...sizeCells, { field: 'cylinders', text: cylinders }];
}

/** Applies the unit columns, and moves a value that is in another field's column to its own field. */
export function reassignCells(cells: Cell[]) {
  const currency = findCell(cells, 'currency')?.text;
  const mileageUnit = findCell(cells, 'mileageUnit')?.text;

  return cells.flatMap((cell): Cell | Cell[] => {
    switch (cell.field) {
      case 'priceAed':
        if (findStatus(cell.text) === 'sold') return { field: 'status', text: cell.text };
        return currency ? { ...cell, text: `${cell.text} ${currency}` } : cell;
      case 'mileageKm':
        return { ...cell, heading: mileageUnit ?? cell.heading };
      case 'engineL':
        return splitEngineCell(cell).filter(
          ({ field }) => field === 'engineL' || !findCell(cells, field),
        );
      default:
        return cell;
    }
  });
}
