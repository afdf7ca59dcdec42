import { MB } from '@sikka/contract/limits';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { setImmediate } from 'node:timers/promises';
import { sheetLimits, sheetTooLarge } from './sheetLimits';
import type { Table } from './table';
import { parseWorkbook } from './workbookPool';

// A step can unpack to a thousand times its size before the limit is looked at.
const STEP_BYTES = 8192;
const SHEET_DATA_TAG = /<(?:[^\s<>]*:)?sheetData/;
// The `r` attribute of a row or a cell. `xmlns:r` is a namespace declaration.
const ADDRESS = /(?:\s|(?<!xmlns):)r\s*=\s*["']([^\d"']*)([^"']*)(["'](?: \w+="\w*")* ?\/>)?/g;

/** The workbook's XML files. The sizes that a zip declares can be false, so bytes are counted. */
async function unpack(bytes: Buffer) {
  const files: Record<string, Buffer> = {};
  let unpacked = 0;
  const zip = new Unzip(file => {
    if (!/\.xml(\.rels)?$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      chunks.push(chunk);
      if (isLast) files[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  zip.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    await setImmediate();
    zip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (unpacked > sheetLimits.unpackedBytes) {
      throw sheetTooLarge(
        `The workbook unpacks to more than ${sheetLimits.unpackedBytes / MB} MB.`,
      );
    }
  }
  return files;
}

/** How many cells and rows the reader would make of a tab: it fills in all before the farthest value. */
function extentOf(tab: string) {
  let [filledRows, filledColumns, rows] = [0, 0, 0];
  for (const [, letters = '', row, isEmpty] of tab.matchAll(ADDRESS)) {
    rows = Math.max(rows, Number(row));
    if (!letters || isEmpty) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    [filledRows, filledColumns] = [rows, Math.max(filledColumns, column)];
  }
  return filledRows * filledColumns + rows;
}

function textOf(cell: unknown) {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  // Excel shows 15 digits, which hides what a formula leaves in the 17th.
  return String(typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''));
}

/** A table for each tab. */
export async function xlsxTables(bytes: Buffer): Promise<Table[]> {
  const files = await unpack(bytes);
  const cells = Object.values(files)
    .map(String)
    .filter(xml => SHEET_DATA_TAG.test(xml))
    .reduce((sum, tab) => sum + extentOf(tab), 0);
  if (!(cells <= sheetLimits.cells)) {
    throw sheetTooLarge(
      `The workbook spans more than ${sheetLimits.cells} cells. Clear those outside the table.`,
    );
  }
  // Packed anew, so that the reader sees only what was measured.
  const allTabs = await parseWorkbook(zipSync(files, { level: 0 }));
  const tabs = allTabs.filter(({ data }) => data.length > 0);
  return tabs.map(({ sheet, data }) => ({
    tabName: tabs.length > 1 ? sheet : undefined,
    top: data.slice(0, sheetLimits.headerLine).map(row => row.map(textOf)),
    all: () => data.map(row => row.map(textOf)),
  }));
}
