import { detect } from 'chardet';
import Papa from 'papaparse';
import { brokenLine, sheetLimits, sheetTooLarge } from './sheetLimits';
import type { Table } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
// Arabic Excel's CSV passes for Latin, since car names are. Its code page also holds é, ë and ü.
const LATIN_CODE_PAGES = /^(ISO-8859-[129]|windows-125[024])$/;

/** A table for each separator. The headings decide, since a title or decimal commas mislead a guess. */
export function csvTables(bytes: Buffer): Table[] {
  const encoding = detect(bytes)?.replace(LATIN_CODE_PAGES, 'windows-1256');
  const text = new TextDecoder(encoding).decode(bytes).replace(/\r\n?/g, '\n');
  const declared = /^"?sep=(.)/i.exec(text)?.slice(1);

  return (declared ?? SEPARATORS).map(delimiter => {
    const parse = (preview: number) => Papa.parse<string[]>(text, { delimiter, preview });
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
