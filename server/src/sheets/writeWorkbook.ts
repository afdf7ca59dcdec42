import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import {
  renderWorkbookParts,
  renderWorksheet,
  WORKSHEET_PATH,
  type WorkbookContent,
} from './workbookXml';

/** A fixed time, so that the same content gives the same bytes. */
const ENTRY_OPTIONS = { mtime: new Date(2000, 0), forceDosTimestamp: true };

/** Writes an XLSX file with one tab, and takes its rows only as fast as `destination` accepts them. */
export async function writeWorkbook(content: WorkbookContent, destination: Writable) {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const [path, xml] of Object.entries(renderWorkbookParts(content.tabName))) {
    zip.addBuffer(Buffer.from(xml), path, ENTRY_OPTIONS);
  }
  const worksheet = Readable.from(renderWorksheet(content), { objectMode: false });
  // yazl does not forward the errors of its input.
  worksheet.on('error', error => output.destroy(error));
  zip.addReadStream(worksheet, WORKSHEET_PATH, ENTRY_OPTIONS);
  zip.end();
  await pipeline(output, destination);
}
