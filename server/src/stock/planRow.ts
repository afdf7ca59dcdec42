import { allows, isSold } from '@sikka/contract/adStatus';
import type { BulkAction } from '@sikka/contract/myAds';
import { stockFields, type PreviewRow, type RowIssue } from '@sikka/contract/stock';
import type { AdRow } from '../ads/adRow';
import type { Catalogue } from '../catalogue/catalogue';
import type { Context } from '../feature';
import { normalizeText } from './cells';
import { createCellIssue, createRowIssue } from './issues';
import type { OwnCars } from './ownCars';
import type { ParsedRow } from './parseRow';
import type { RowStatus } from './parseStatus';
import {
  buildRowTitle,
  normalizeNames,
  omitRedundantSpecs,
  selectCompatibleSpecs,
} from './rowValues';
import { listDraftWarnings, listUpdateWarnings } from './rowWarnings';

/** No car sells for less, so a lower price was probably written in thousands. */
const MIN_PLAUSIBLE_PRICE_AED = 1000;

const STATUS_ACTIONS: Partial<Record<RowStatus, BulkAction>> = {
  sold: 'sold',
  unavailable: 'pause',
  available: 'resume',
};

interface MatchedRow extends ParsedRow {
  clientId: string;
  /** The result of `OwnCars.findMatches`. */
  matches: AdRow[];
}

export function skipRow(
  { line, cells, warnings }: Pick<ParsedRow, 'line' | 'cells' | 'warnings'>,
  error: RowIssue,
): PreviewRow {
  return { line, action: 'skip', cells, errors: [error], warnings, vinFields: [], changes: [] };
}

function omitImplausiblePrice(row: MatchedRow, existingAd?: AdRow): MatchedRow {
  const { priceAed, ...ad } = row.ad;
  if (!priceAed || priceAed >= MIN_PLAUSIBLE_PRICE_AED || priceAed === existingAd?.priceAed) {
    return row;
  }
  const warning = createCellIssue('priceImplausible', 'priceAed', String(priceAed));
  return { ...row, ad, warnings: [...row.warnings, warning] };
}

function planDraft(
  { catalogue, vinDecoder }: Context,
  ownCars: OwnCars,
  row: MatchedRow,
): PreviewRow {
  const { line, cells, status } = row;
  if (status === 'sold' || status === 'unavailable') {
    return skipRow({ ...row, warnings: [] }, createRowIssue('rowSold'));
  }
  const { vin, stockNumber, makeName, modelName, year, mileageKm } = row.ad;
  // A make alone, or with only an amount, is a section heading or a subtotal.
  const isCar = vin || (makeName && (modelName ?? year ?? mileageKm) !== undefined);
  if (!isCar) return skipRow(row, createRowIssue('carUnidentified'));

  const specs = vin ? vinDecoder.decodeVin(vin) : {};
  const stated = normalizeNames(catalogue, row.ad);
  // On Node 20, a literal that starts with a spread and then adds keys is many times slower.
  const merged = Object.assign({}, selectCompatibleSpecs(stated, specs), stated);
  const ad = omitRedundantSpecs(normalizeNames(catalogue, merged));
  return {
    line,
    cells,
    action: 'create',
    ad,
    title: buildRowTitle(catalogue, ad),
    errors: [],
    warnings: [...row.warnings, ...listDraftWarnings(catalogue, ownCars, ad, specs)],
    vinFields: stockFields.filter(field => ad[field] !== undefined && !(field in stated)),
    changes: [],
    clientId: vin || stockNumber ? undefined : row.clientId,
  };
}

function planUpdate(catalogue: Catalogue, row: ParsedRow, existingAd: AdRow): PreviewRow {
  const ad = omitRedundantSpecs(normalizeNames(catalogue, row.ad, existingAd), existingAd);
  const changes = stockFields.flatMap(field => {
    const [from, to] = [existingAd[field], ad[field] ?? null];
    const isUnchanged =
      to === null || to === (typeof from === 'string' ? normalizeText(from) : from);
    return isUnchanged ? [] : { field, from, to };
  });
  // An unchanged description would be most of a large export's preview.
  if (!changes.some(change => change.field === 'description')) delete ad.description;

  // The sheet is the confirmation that an automatically paused ad lacked.
  const defaultAction = existingAd.remindedAt === null ? undefined : 'resume';
  const action = (row.status && STATUS_ACTIONS[row.status]) ?? defaultAction;
  const statusAction = action && allows(existingAd.status, action) ? action : undefined;
  return {
    line: row.line,
    cells: row.cells,
    action: changes.length > 0 || statusAction ? 'update' : 'unchanged',
    ad,
    adId: existingAd.id,
    adStatus: existingAd.status,
    statusAction,
    title: buildRowTitle(catalogue, { ...existingAd, ...ad }),
    errors: [],
    warnings: [...row.warnings, ...listUpdateWarnings(ad, existingAd)],
    vinFields: [],
    changes,
  };
}

/** Changes only the status, because the row's price may be the private one that was paid. */
function planSale(catalogue: Catalogue, row: ParsedRow, existingAd: AdRow) {
  const warnings = existingAd.status === 'draft' ? [createRowIssue('draftSold')] : [];
  return planUpdate(catalogue, { ...row, ad: { kind: 'car' }, warnings }, existingAd);
}

/** Decides whether a row creates a draft, updates the ad that it matches, or is skipped. */
export function planRow(context: Context, ownCars: OwnCars, row: MatchedRow) {
  const [existingAd, otherAd] = row.matches;
  if (!existingAd) return planDraft(context, ownCars, omitImplausiblePrice(row));
  if (isSold(existingAd)) return skipRow({ ...row, warnings: [] }, createRowIssue('adSold'));
  if (otherAd) {
    const field = existingAd.vin === row.ad.vin ? 'vin' : 'stockNumber';
    return skipRow(row, createCellIssue(`${field}Ambiguous`, field, row.ad[field] ?? ''));
  }
  if (row.status === 'sold') return planSale(context.catalogue, row, existingAd);
  return planUpdate(context.catalogue, omitImplausiblePrice(row, existingAd), existingAd);
}
