// Reads a workbook from stdin and prints JSON lines: the rows of the tab `tabIndex`, or without one
// a summary of each visible tab. JavaScript, because a child process has no TypeScript transform.

import { unzipSync } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { readFileSync, writeFileSync } from 'node:fs';

const [STDIN, STDOUT] = [0, 1];
const MB = 1024 * 1024;
const MAX_DEFLATE_RATIO = 1032;
const MAX_SUMMARY_COLUMNS = 256;
const MAX_SUMMARY_CELL_LENGTH = 100;

const { limits, topRowCount, tabIndex } = JSON.parse(process.argv[2]);
const bytes = readFileSync(STDIN);

/** Blocks while the pipe is full, so that rows are parsed only as fast as the parent reads them. */
const printJson = value => writeFileSync(STDOUT, `${JSON.stringify(value)}\n`);

function requireWithinLimit(value, limit, limitError) {
  if (value <= limit) return;
  printJson({ limitError });
  process.exit();
}

/** The reader stops inflating a part at its declared size, unless that is zero. */
function checkPartSizes() {
  const totals = { worksheetBytes: 0, bufferedBytes: 0 };
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      const maxInflatedSize = originalSize || size * MAX_DEFLATE_RATIO;
      // Embedded photos barely inflate, so the limit on the file's size covers them.
      if (name.startsWith('xl/media/') && maxInflatedSize < 2 * size) return false;
      const kind = name.startsWith('xl/worksheets/') ? 'worksheetBytes' : 'bufferedBytes';
      totals[kind] += maxInflatedSize;
      const message = `With ${name}, the workbook unpacks to more than ${limits[kind] / MB} MB.`;
      requireWithinLimit(totals[kind], limits[kind], message);
      return false;
    },
  });
}

function formatCell(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#NUM!';
  if (typeof value !== 'number') return String(value ?? '');
  // Excel keeps 15 digits. Any more are a formula's rounding error, or zeros in place of lost ones.
  return Math.abs(value) < 1e15 ? String(Number(value.toPrecision(15))) : value.toExponential(5);
}

async function* readRows(sheet, maxRows) {
  let cellCount = 0;
  for await (const { index, values } of streamXlsxRows(bytes, { sheet, maxRows })) {
    cellCount += values.length;
    const message = `A tab spans more than ${limits.cells} cells. Clear those outside the table.`;
    requireWithinLimit(cellCount, limits.cells, message);
    const width = values.findLastIndex(value => value !== null && value !== '') + 1;
    if (width > 0) yield { line: index + 1, values: values.slice(0, width).map(formatCell) };
  }
}

/** Cells can repeat one shared string, so a tab's text is not bounded by the size of its XML. */
async function printRows() {
  const { characters, rowCharacters } = limits;
  let tabLength = 0;
  for await (const row of readRows(tabIndex)) {
    const rowLength = row.values.reduce((sum, text) => sum + text.length, 0);
    tabLength += rowLength;
    const rowMessage = `Row ${row.line} has more than ${rowCharacters} characters.`;
    requireWithinLimit(rowLength, rowCharacters, rowMessage);
    requireWithinLimit(tabLength, characters, `The tab has more than ${characters} characters.`);
    printJson(row);
  }
}

async function readTopRows(sheet) {
  const rows = [];
  try {
    for await (const { line, values } of readRows(sheet, topRowCount)) {
      const cells = values.slice(0, MAX_SUMMARY_COLUMNS);
      rows.push({ line, values: cells.map(text => text.slice(0, MAX_SUMMARY_CELL_LENGTH)) });
    }
  } catch (error) {
    // A chart's tab has no worksheet.
    if (!error.message.includes('missing worksheet file')) throw error;
  }
  return rows;
}

async function printTabs() {
  const visibleTabs = [];
  const { activeSheet = 0 } = await readXlsx(bytes, {
    // This filter sees every tab and selects none, so no worksheet is loaded.
    sheets(tab) {
      if (!tab.hidden && !tab.veryHidden) visibleTabs.push(tab);
      return false;
    },
  });
  for (const { name, index } of visibleTabs) {
    const topRows = await readTopRows(index);
    printJson({ tabName: name, tabIndex: index, isActive: index === activeSheet, topRows });
  }
}

checkPartSizes();
await (tabIndex === undefined ? printTabs() : printRows());
