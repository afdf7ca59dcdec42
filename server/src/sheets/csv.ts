import { analyse } from 'chardet';
import Papa from 'papaparse';
import { brokenLine, sheetLimits, sheetTooLarge } from './sheetLimits';
import type { Table } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
// Excel's other encoding here. Statistics cannot tell it, since most of a sheet of cars is Latin.
const ARABIC_CODE_PAGE = 'windows-1256';
const SAMPLE_BYTES = 8192;
const MAX_ASCII_BYTE = 0x7f;

/** A table for each separator. The headings decide, since a title or decimal commas mislead a guess. */
export function csvTables(bytes: Buffer): Table[] {
  // Detection is slow, and ASCII says nothing about the encoding.
  const sampleStart = Math.max(
    0,
    bytes.findIndex(byte => byte > MAX_ASCII_BYTE),
  );
  const guesses = analyse(bytes.subarray(sampleStart, sampleStart + SAMPLE_BYTES));
  const encoding = guesses.find(({ name }) => name.startsWith('UTF'))?.name ?? ARABIC_CODE_PAGE;
  const text = new TextDecoder(encoding, { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  const declared = /^"?sep=(.)/i.exec(text)?.slice(1);

  return (declared ?? SEPARATORS).map(delimiter => {
    const parse = (preview: number) =>
      Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
    return {
      top: parse(sheetLimits.headerLine).data,
      all() {
        const { data, errors } = parse(sheetLimits.lines + 1);
        if (errors[0]) throw brokenLine((errors[0].row ?? 0) + 1, 'has an unmatched quote mark');
        if (data.length > sheetLimits.lines) {
          throw sheetTooLarge(`The file has more than ${sheetLimits.lines} lines.`);
        }
        return data;
      },
    };
  });
}
