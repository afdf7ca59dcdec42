import { once } from 'node:events';
import { PassThrough, Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Excel's Text format, which keeps "=1+1" from becoming a formula when its cell is edited. */
const TEXT_FORMAT = '@';

type Cell = string | number | null;

export interface WorkbookContent {
  tabName: string;
  /** `width` is in characters. */
  columns: { heading: string; width?: number; isText?: boolean }[];
  rows: Iterable<Cell[]>;
}

/** A reader would otherwise decode the text "_x0041_" as the letter A. */
const escapeCell = (cell: Cell) =>
  typeof cell === 'string' ? cell.replace(/_(?=x[\dA-Fa-f]{4})/g, '_x005F_') : cell;

/** Writes an XLSX file with one tab, and takes `rows` only as fast as `destination` accepts them. */
export async function writeWorkbook(
  { tabName, columns, rows }: WorkbookContent,
  destination: Writable,
) {
  // Imported on demand, because loading it would delay the server's start.
  const { writeXlsxStream } = await import('hucre/xlsx');
  const outputBuffer = new PassThrough();

  // The CompressionStream of Node 20 buffers its output instead of applying backpressure.
  async function* throttleRows() {
    for (const row of rows) {
      if (outputBuffer.writableNeedDrain) await once(outputBuffer, 'drain');
      yield row.map(escapeCell);
    }
  }

  const workbook = writeXlsxStream(throttleRows(), {
    name: tabName,
    freezePane: { rows: 1 },
    columns: columns.map(({ heading, width, isText }) => ({
      header: heading,
      width,
      numFmt: isText ? TEXT_FORMAT : undefined,
    })),
  });
  await pipeline(Readable.fromWeb(workbook), outputBuffer, destination);
}
