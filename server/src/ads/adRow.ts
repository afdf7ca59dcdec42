import type { AdKind, CarFields, PlateFields } from '@sikka/contract/adFields';
import type { PriceRating } from '@sikka/contract/ads';
import type { AdState } from '@sikka/contract/adStatus';
import type { TextLanguage } from '@sikka/contract/textLanguage';

export interface AdRow
  extends
    AdState,
    Omit<CarFields & PlateFields, 'showPhone' | 'hideCode' | 'hasLoan' | 'equipment'> {
  num: number;
  id: string;
  kind: AdKind;
  sellerId: string;
  hiddenReason: string | null;
  showPhone: 0 | 1;
  /** While it is set, `code` is `HIDDEN_CODE`. See hiddenCodes.ts. */
  hideCode: 0 | 1;
  hasLoan: number | null;
  reserved: 0 | 1;
  variantName: string | null;
  /** A JSON array of equipment keys. */
  equipment: string;
  /** A JSON array of the catalogue specs whose columns hold the seller's own value. */
  statedSpecs: string;
  /** Published or estimated. */
  accel0to100s: number | null;
  isAccelEstimated: 0 | 1;
  language: TextLanguage;
  coverKey: string | null;
  coverTint: string | null;
  photoCount: number;
  priceRating: PriceRating | null;
  createdAt: number;
  updatedAt: number;
  publishedAt: number | null;
  soldAt: number | null;
  confirmedAt: number | null;
  /** Set while a reminder to confirm the ad is unanswered. */
  remindedAt: number | null;
}

export const listChangedColumns = (before: AdRow, after: AdRow) =>
  (Object.keys(before) as (keyof AdRow)[]).filter(column => before[column] !== after[column]);

/** No `before` for a new ad, and no `after` for a deleted one. */
export interface AdChange {
  before?: AdRow;
  after?: AdRow;
}
