import type { PreviewRow } from '@sikka/contract/stock';
import { isDeepStrictEqual } from 'node:util';
import { sheetTooLarge } from '../sheets/sheetLimits';
import { createRowIssue } from './issues';
import { skipRow } from './planRow';

/** Of the reply's JSON. An unchanged row with every field takes about 1,300. */
const MAX_PREVIEW_CHARACTERS = 32_000_000;

/** The JSON of the rows that describe one car. */
interface CarRows {
  first: Buffer;
  /** The first row whose values differ from those of `first`. */
  conflicting?: Buffer;
}

const decodeRow = (json: Buffer) => JSON.parse(json.toString()) as PreviewRow;

function getCarKey({ adId, ad }: PreviewRow) {
  if (!ad) return undefined;
  const { vin, stockNumber, makeName, modelName, year } = ad;
  const key =
    adId ?? vin ?? (stockNumber && [stockNumber.toLowerCase(), makeName, modelName, year]);
  // A copy, because in V8 an excerpt of a cell retains the cell's whole text.
  return key ? JSON.stringify(key) : undefined;
}

const haveSameValues = (first: PreviewRow, second: PreviewRow) =>
  isDeepStrictEqual(first.ad, second.ad) && first.statusAction === second.statusAction;

function skipDuplicate(row: PreviewRow, { first, conflicting }: CarRows) {
  const firstRow = decodeRow(first);
  if (!conflicting) return skipRow(row, createRowIssue('rowRepeated', String(firstRow.line)));
  const otherRow = haveSameValues(row, firstRow) ? decodeRow(conflicting) : firstRow;
  return skipRow(row, createRowIssue('rowsConflict', String(otherRow.line)));
}

/** Holds a preview's rows as JSON outside the heap, where objects would take several times more. */
export function createPreviewRows() {
  const rows: { json: Buffer; carRows?: CarRows }[] = [];
  const rowsByCar = new Map<string, CarRows>();
  let characterCount = 0;

  function addToCar(key: string, json: Buffer) {
    const carRows = rowsByCar.get(key);
    if (!carRows) rowsByCar.set(key, { first: json });
    else if (!haveSameValues(decodeRow(json), decodeRow(carRows.first)))
      carRows.conflicting ??= json;
    return rowsByCar.get(key);
  }

  return {
    add(row: PreviewRow) {
      const text = JSON.stringify(row);
      characterCount += text.length;
      if (characterCount > MAX_PREVIEW_CHARACTERS) {
        throw sheetTooLarge(`The preview has more than ${MAX_PREVIEW_CHARACTERS} characters.`);
      }
      const json = Buffer.from(text);
      const key = getCarKey(row);
      rows.push({ json, carRows: key ? addToCar(key, json) : undefined });
    },

    /** Of identical rows for one car, keeps the first. If their values differ, skips them all. */
    *readJson() {
      for (const { json, carRows } of rows) {
        const isDuplicate = carRows && (carRows.conflicting || json !== carRows.first);
        yield isDuplicate
          ? Buffer.from(JSON.stringify(skipDuplicate(decodeRow(json), carRows)))
          : json;
      }
    },
  };
}
