import { isChoiceField, stockFields, type StockField } from '@sikka/contract/stock';
import { labelOf, type Language, type Localised } from '@sikka/contract/vocabulary';
import type { AdRow } from '../ads/adRow';
import type { Core } from '../core/core';
import { serializeWorkbook } from '../sheets/workbookPool';
import { getExportHeading } from './headings';
import { IS_UNSOLD_CAR } from './ownCars';

const ROWS_PER_CHUNK = 250;
const TAB_NAME: Localised = { en: 'Stock', ar: 'المخزون' };
const EXPORT_FIELDS = [...stockFields, 'adId'] as const;

/** In characters. */
const DEFAULT_COLUMN_WIDTH = 17;
const COLUMN_WIDTHS: Record<string, number> = { vin: 22, description: 60, adId: 38 };

type StockRow = Pick<AdRow, StockField | 'id'>;

function formatCell(ad: StockRow, field: StockField, language: Language) {
  if (!isChoiceField(field)) return ad[field];
  const choice = ad[field];
  return choice && labelOf(field, choice, language);
}

/** Returns the seller's unsold cars as an XLSX file, oldest first. */
export async function exportStock({ db, jobs }: Core, sellerId: string, language: Language) {
  const adNums = db.column<number>(
    `SELECT num FROM ads WHERE sellerId = ? AND ${IS_UNSOLD_CAR} ORDER BY num`,
    sellerId,
  );
  const rows: ReturnType<typeof formatCell>[][] = [];
  await jobs.run({
    name: 'export stock',
    runBatch() {
      const ads = db.all<StockRow>(
        `SELECT ${stockFields}, ads.id FROM json_each(?) CROSS JOIN ads ON num = value`,
        JSON.stringify(adNums.splice(0, ROWS_PER_CHUNK)),
      );
      for (const ad of ads) {
        rows.push([...stockFields.map(field => formatCell(ad, field, language)), ad.id]);
      }
      return adNums.length > 0;
    },
  });
  return serializeWorkbook({
    headings: EXPORT_FIELDS.map(field => getExportHeading(field, language)),
    rows,
    options: {
      sheet: TAB_NAME[language],
      rightToLeft: language === 'ar',
      columns: EXPORT_FIELDS.map(field => ({
        width: COLUMN_WIDTHS[field] ?? DEFAULT_COLUMN_WIDTH,
      })),
    },
  });
}
