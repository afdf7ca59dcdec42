import type { PreviewRow } from '@sikka/contract/stock';
import { isDeepStrictEqual } from 'node:util';
import { createRowIssue } from './issues';
import { skipRow } from './planRow';

interface CarRows {
  firstRow: PreviewRow;
  /** The first row whose values differ from those of `firstRow`. */
  conflictingRow?: PreviewRow;
}

function getCarKey({ adId, ad }: PreviewRow) {
  if (!ad) return undefined;
  const { vin, stockNumber, makeName, modelName, year } = ad;
  const stockKey = stockNumber && [stockNumber.toLowerCase(), makeName, modelName, year].join();
  return adId ?? vin ?? stockKey;
}

const haveSameValues = (first: PreviewRow, second: PreviewRow) =>
  isDeepStrictEqual(first.ad, second.ad) && first.statusAction === second.statusAction;

/** Of identical rows for one car, keeps the first. If their values differ, skips them all. */
export function skipDuplicateRows(rows: PreviewRow[]) {
  const rowsByCar = new Map<string, CarRows>();
  for (const row of rows) {
    const key = getCarKey(row);
    if (!key) continue;
    const group = rowsByCar.get(key);
    if (!group) rowsByCar.set(key, { firstRow: row });
    else if (!haveSameValues(row, group.firstRow)) group.conflictingRow ??= row;
  }

  return rows.map(row => {
    const group = rowsByCar.get(getCarKey(row) ?? '');
    if (!group) return row;
    const { firstRow, conflictingRow } = group;
    if (conflictingRow) {
      const otherRow = haveSameValues(row, firstRow) ? conflictingRow : firstRow;
      return skipRow(row, createRowIssue('rowsConflict', String(otherRow.line)));
    }
    if (row === firstRow) return row;
    return skipRow(row, createRowIssue('rowRepeated', String(firstRow.line)));
  });
}
