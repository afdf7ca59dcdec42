import { MB } from '@sikka/contract/limits';
import { stockLimits } from '@sikka/contract/stock';
import { MINUTE } from '@sikka/contract/time';
import { Refusal } from '../core/errors';

/** A workbook's limits admit the largest stock export: 20,000 descriptions of 4,000 characters. */
export const sheetLimits = {
  fileBytes: stockLimits.fileBytes,
  csvBytes: 5 * MB,
  /** Empty ones included. Each caller sets its own limit on filled rows. */
  csvLines: 200_000,
  /** The rows that are searched for the headings. */
  topRows: 100,
  workbook: {
    worksheetBytes: 256 * MB,
    /** Of the other XML parts together, such as the shared strings, which are not streamed. */
    bufferedBytes: 30 * MB,
    /** Counted from column A to each row's last cell. */
    cells: 5_000_000,
    characters: 100_000_000,
    rowCharacters: 100_000,
    heapMb: 256,
    timeoutMs: 3 * MINUTE,
  },
};

export const sheetTooLarge = (cause: string) => new Refusal(413, 'sheetTooLarge', cause);

export const brokenLine = (line: number, cause: string) =>
  new Refusal(400, 'sheetBrokenLine', `Line ${line} ${cause}.`, { line: String(line) });

export const createUnreadableError = () =>
  new Refusal(
    400,
    'sheetUnreadable',
    'The file cannot be read. Save it as XLSX or CSV, without a password.',
  );
