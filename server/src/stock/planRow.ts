import { isSold } from '@sikka/contract/adStatus';
import { adTitle } from '@sikka/contract/adTitle';
import { filterFields } from '@sikka/contract/merge';
import { isApplicable, isCatalogueSpec, listSpecNames } from '@sikka/contract/specs';
import { stockFields, type PreviewRow, type RowIssue, type StockAd } from '@sikka/contract/stock';
import { foldName } from '@sikka/contract/text';
import type { VinSpecs } from '@sikka/contract/vin';
import type { AdRow } from '../ads/adRow';
import type { Catalogue } from '../catalogue/catalogue';
import type { Context } from '../feature';
import { createCellIssue, createRowIssue } from './issues';
import type { CarKeys, OwnCars } from './ownCars';
import { normalizeText, type ParsedRow } from './parseRow';

/** No car sells for less, so a lower price was probably written in thousands. */
const MIN_PLAUSIBLE_PRICE_AED = 1000;

const NAME_FIELDS = ['makeName', 'modelName', 'trimName'] as const;
const BLANK_CAR = {
  makeName: null,
  modelName: null,
  trimName: null,
  year: null,
  generationId: null,
  trimId: null,
};

export interface KeyedRow extends ParsedRow {
  keys: CarKeys;
}

export function skipRow(row: Omit<ParsedRow, 'ad'>, ...newErrors: RowIssue[]): PreviewRow {
  const { line, cells } = row;
  const errors = [...row.errors, ...newErrors];
  return { line, action: 'skip', cells, errors, warnings: [], vinFields: [], changes: [] };
}

/** Applies the catalogue's spelling, as saving would, so that "TOYOTA" is not seen as a change. */
function normalizeNames(catalogue: Catalogue, ad: StockAd, existingAd?: AdRow): StockAd {
  const stated = { ...BLANK_CAR, ...existingAd, ...ad };
  const names = catalogue.normalizeNames(stated);
  const changedFields = NAME_FIELDS.filter(field => names[field] !== stated[field]);
  return { ...ad, ...Object.fromEntries(changedFields.map(field => [field, names[field]])) };
}

/**
 * Omits the specs that the car cannot have, and the catalogue specs that `existingAd` already has,
 * so that importing an export does not turn derived values into stated ones.
 */
function omitRedundantSpecs(ad: StockAd, existingAd?: AdRow): StockAd {
  const car = { ...existingAd, ...ad };
  const omittedNames: string[] = listSpecNames(
    spec =>
      !isApplicable(spec, car) ||
      (spec.group === 'catalogue' && car[spec.name] === existingAd?.[spec.name]),
  );
  return { ...filterFields(ad, name => !omittedNames.includes(name)), kind: 'car' };
}

function buildTitle(catalogue: Catalogue, ad: StockAd) {
  const names = catalogue.getTitleNames(catalogue.identify({ ...BLANK_CAR, ...ad }));
  const car = { kind: 'car' as const, year: ad.year ?? null, ...names };
  return { en: adTitle(car, 'en'), ar: adTitle(car, 'ar') };
}

const areNamesDifferent = (stated?: string | null, decoded?: string) =>
  !!stated && !!decoded && foldName(stated) !== foldName(decoded);

/** The decoded specs that do not contradict the sheet, so that a row never mixes two cars. */
function selectCompatibleSpecs(ad: StockAd, specs: VinSpecs): VinSpecs {
  if (areNamesDifferent(ad.makeName, specs.makeName)) return {};
  if (areNamesDifferent(ad.modelName, specs.modelName)) {
    return { makeName: specs.makeName, year: specs.year };
  }
  return specs;
}

function listDraftWarnings(catalogue: Catalogue, ad: StockAd, specs: VinSpecs) {
  const warnings: RowIssue[] = [];
  if (!ad.vin) warnings.push(createRowIssue('vinMissing'));
  if (areNamesDifferent(ad.makeName, specs.makeName)) {
    warnings.push(createRowIssue('vinMakeDiffers', specs.makeName));
  }
  if (ad.modelName && !catalogue.findModel(ad.makeName ?? '', ad.modelName)) {
    warnings.push(createCellIssue('modelUnknown', 'modelName', ad.modelName));
  }
  return warnings;
}

function planDraft(
  { catalogue, vinDecoder }: Context,
  row: KeyedRow,
  wasSoldBefore: boolean,
): PreviewRow {
  const { line, cells, errors, keys } = row;
  const { vin, makeName, modelName } = row.ad;
  if (!vin && !(makeName && modelName)) return skipRow(row, createRowIssue('carUnidentified'));

  const specs = vin ? vinDecoder.decodeVin(vin) : {};
  const stated = normalizeNames(catalogue, row.ad);
  const ad = omitRedundantSpecs(
    normalizeNames(catalogue, { ...selectCompatibleSpecs(stated, specs), ...stated }),
  );
  const warnings = listDraftWarnings(catalogue, ad, specs);
  if (wasSoldBefore) warnings.push(createRowIssue('vinSoldBefore'));
  return {
    line,
    cells,
    errors,
    action: 'create',
    ad,
    title: buildTitle(catalogue, ad),
    warnings,
    vinFields: stockFields.filter(field => ad[field] !== undefined && !(field in stated)),
    changes: [],
    clientId: vin ? undefined : keys.clientId,
  };
}

function planUpdate(catalogue: Catalogue, row: ParsedRow, existingAd: AdRow): PreviewRow {
  const { line, cells, errors } = row;
  const ad = omitRedundantSpecs(normalizeNames(catalogue, row.ad, existingAd), existingAd);
  const changes = stockFields.flatMap(field => {
    const [from, to] = [existingAd[field], ad[field] ?? null];
    const isUnchanged =
      to === null || to === (typeof from === 'string' ? normalizeText(from) : from);
    return isUnchanged ? [] : { field, from, to };
  });
  // An unchanged description would be most of a large export's preview.
  if (!changes.some(change => change.field === 'description')) delete ad.description;
  const action = changes.length > 0 ? 'update' : 'unchanged';
  const adId = existingAd.id;
  const title = buildTitle(catalogue, { ...existingAd, ...ad });
  return { line, action, ad, adId, title, cells, errors, warnings: [], vinFields: [], changes };
}

/** The ad that `adId` or `clientId` refers to, unless the row's VIN shows that it is another car. */
function findReferencedAd(ownCars: OwnCars, keys: CarKeys) {
  const ad = ownCars.findByReference(keys);
  if (!ad || !keys.vin || ad.vin === keys.vin) return ad;
  const isVinAdded = ad.vin === null && ownCars.findByVin(keys).length === 0;
  return isVinAdded ? ad : undefined;
}

/** A cell such as "200-299 hp" is only omitted, because the catalogue can supply its value. */
const isFatalError = ({ code, field }: RowIssue) =>
  code !== 'notAChoice' && !isCatalogueSpec(field);

/** Decides whether a row creates a draft, updates one of `ownCars`, or is skipped. */
export function planRow(context: Context, ownCars: OwnCars, row: KeyedRow) {
  if (row.errors.some(isFatalError)) return skipRow(row);
  const { vin, priceAed } = row.ad;

  const referencedAd = findReferencedAd(ownCars, row.keys);
  if (referencedAd && isSold(referencedAd)) return skipRow(row, createRowIssue('adSold'));

  const vinMatches = ownCars.findByVin(row.keys);
  const [existingAd, otherAd] = referencedAd
    ? [referencedAd]
    : vinMatches.filter(ad => !isSold(ad));
  if (otherAd) return skipRow(row, createCellIssue('vinAmbiguous', 'vin', vin ?? ''));

  if (priceAed && priceAed < MIN_PLAUSIBLE_PRICE_AED && priceAed !== existingAd?.priceAed) {
    return skipRow(row, createCellIssue('priceImplausible', 'priceAed', String(priceAed)));
  }
  return existingAd
    ? planUpdate(context.catalogue, row, existingAd)
    : planDraft(context, row, vinMatches.length > 0);
}
