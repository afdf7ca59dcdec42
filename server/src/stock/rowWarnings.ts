import type { RowIssue, StockAd } from '@sikka/contract/stock';
import type { VinSpecs } from '@sikka/contract/vin';
import type { AdRow } from '../ads/adRow';
import type { Catalogue } from '../catalogue/catalogue';
import { createCellIssue, createRowIssue } from './issues';
import { areNamesDifferent, isOtherModel, type OwnCars } from './ownCars';

export function listDraftWarnings(
  catalogue: Catalogue,
  ownCars: OwnCars,
  ad: StockAd,
  specs: VinSpecs,
) {
  const warnings: RowIssue[] = [];
  if (!ad.vin && !ad.stockNumber) warnings.push(createRowIssue('vinMissing'));
  if (ownCars.isStockNumberInUse(ad.stockNumber)) {
    warnings.push(createCellIssue('stockNumberInUse', 'stockNumber', ad.stockNumber ?? ''));
  }
  if (areNamesDifferent(ad.makeName, specs.makeName)) {
    warnings.push(createRowIssue('vinMakeDiffers', specs.makeName));
  }
  if (!ad.modelName) {
    warnings.push(createRowIssue('modelMissing'));
  } else if (!catalogue.findModel(ad.makeName ?? '', ad.modelName)) {
    warnings.push(createCellIssue('modelUnknown', 'modelName', ad.modelName));
  }
  return warnings;
}

/** The changes that are likelier to be a typing error or a shifted row than a real update. */
export function listUpdateWarnings(ad: StockAd, existingAd: AdRow) {
  const warnings: RowIssue[] = [];
  if (isOtherModel(ad, existingAd)) {
    const name = `${existingAd.makeName ?? ''} ${existingAd.modelName ?? ''}`.trim();
    warnings.push(createRowIssue('carChanged', name));
  }
  if ((ad.mileageKm ?? Infinity) < (existingAd.mileageKm ?? 0)) {
    warnings.push(createRowIssue('mileageDecreased'));
  }
  const priceRatio = ad.priceAed && existingAd.priceAed ? ad.priceAed / existingAd.priceAed : 1;
  if (priceRatio <= 1 / 2) warnings.push(createRowIssue('priceHalved'));
  if (priceRatio >= 2) warnings.push(createRowIssue('priceDoubled'));
  if (existingAd.status === 'hidden') warnings.push(createRowIssue('adHidden'));
  return warnings;
}
