import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../core/errors';
import { fileTooLarge } from '../http/upload';
import { brokenLine, sheetLimits, sheetTooLarge } from './sheetLimits';
import type { Table } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
/** Small, because the parser is slow on rows of unequal length. */
const CHUNK_BYTES = 2048;
/** Bounds the synchronous search for the headings. */
const TOP_BYTES = 128 * 1024;
// `relax_quotes` keeps the quotes of an unescaped cell such as `"Mint" condition`.
const PARSE_OPTIONS = { record_delimiter: '\n', relax_column_count: true, relax_quotes: true };

/** UTF-8, or UTF-16 with a byte order mark. A sheet has too little text to identify a code page. */
function decodeText(bytes: Buffer) {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const invalidIndex = text.indexOf('\uFFFD');
  if (invalidIndex === -1 || isUtf8(bytes)) return text;
  const line = String(text.slice(0, invalidIndex).split('\n').length);
  const message = `Line ${line} is not valid UTF-8. Save the file as "CSV UTF-8" or XLSX.`;
  throw new Refusal(400, 'sheetEncoding', message, { line });
}

/** Yields to the event loop before each chunk. */
async function* splitIntoChunks(bytes: Buffer) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await setImmediate();
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

/** With `relax_quotes`, an unclosed quote joins every line up to the next quote into one cell. */
const isUnclosedCell = (cell: string, rawRecord: string) =>
  /^"[^"]*\n/.test(cell) && !rawRecord.includes(`"${cell.replaceAll('"', '""')}"`);

async function* readCsvRows(utf8Bytes: Buffer, delimiter: string) {
  const parser = parse({ ...PARSE_OPTIONS, delimiter, raw: true });
  const records: AsyncIterable<{ record: string[]; raw: string }> = Readable.from(
    splitIntoChunks(utf8Bytes),
  ).pipe(parser);
  const createQuoteError = (line: number) => brokenLine(line, 'has an unmatched quote mark');

  let line = 0;
  try {
    for await (const { record, raw } of records) {
      line++;
      if (record.some(cell => isUnclosedCell(cell, raw))) throw createQuoteError(line);
      yield { line, values: record };
    }
  } catch (error) {
    throw error instanceof CsvError ? createQuoteError(parser.info.records + 1) : error;
  }
}

/** A table for each separator. The headings decide, since a title or decimal commas mislead a guess. */
export async function* listCsvTables(bytes: Buffer): AsyncIterable<Table> {
  if (bytes.length > sheetLimits.csvBytes) throw fileTooLarge(sheetLimits.csvBytes);
  const text = decodeText(bytes);
  if (text.split('\n', sheetLimits.csvLines + 1).length > sheetLimits.csvLines) {
    throw sheetTooLarge(`The file has more than ${sheetLimits.csvLines} lines.`);
  }
  const utf8Bytes = Buffer.from(text);
  const declaredSeparators = /^"?sep=(.)/i.exec(text)?.slice(1);

  for (const delimiter of declaredSeparators ?? SEPARATORS) {
    await setImmediate();
    const topRows = parseSync(utf8Bytes.subarray(0, TOP_BYTES), {
      ...PARSE_OPTIONS,
      delimiter,
      to: sheetLimits.topRows,
      skip_records_with_error: true,
    }).map((values, index) => ({ line: index + 1, values }));
    yield { topRows, readRows: () => readCsvRows(utf8Bytes, delimiter) };
  }
}
