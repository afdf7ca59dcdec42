import { MB } from '@sikka/contract/limits';
import { Refusal } from '../core/errors';

export const sheetLimits = {
  fileBytes: 5 * MB,
  unpackedBytes: 30 * MB,
  /** Of a CSV file, empty ones included. Each caller sets its own limit on filled rows. */
  lines: 200_000,
  /** Of a workbook, from A1 to the last filled row and column of each tab. */
  cells: 5_000_000,
  /** As many as Excel has. */
  columns: 16_384,
  /** How far down the headings may be. */
  headerLine: 50,
};

export const sheetTooLarge = (cause: string) => new Refusal(413, 'sheetTooLarge', cause);

export const brokenLine = (line: number, cause: string) =>
  new Refusal(400, 'sheetBrokenLine', `Line ${line} ${cause}.`, { line: String(line) });
