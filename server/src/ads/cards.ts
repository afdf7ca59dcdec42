import type { AdCard, CarCard, PlateCard } from '@sikka/contract/ads';
import { maySee } from '@sikka/contract/adStatus';
import { isoTime } from '@sikka/contract/time';
import type { UserRow } from '../accounts/userRow';
import type { Catalogue } from '../catalogue/catalogue';
import type { Core } from '../core/core';
import type { MediaStore } from '../media/mediaStore';
import type { AdRow } from './adRow';

const CARD_COLUMNS = [
  ...(['id', 'kind', 'status', 'sellerId', 'priceAed', 'publishedAt', 'reserved'] as const),
  ...(['makeName', 'modelName', 'variantName', 'trimName', 'year', 'mileageKm'] as const),
  'accidentHistory' as const,
  ...(['bodyType', 'fuel', 'transmission', 'regionalSpecs', 'city', 'priceRating'] as const),
  ...(['coverKey', 'coverTint', 'photoCount', 'emirate', 'plateType', 'code', 'number'] as const),
];
type CardRow = Pick<AdRow, (typeof CARD_COLUMNS)[number]> & Partial<Pick<CarCard, 'sellerType'>>;

const SELLER_TYPE_BY_ID = 'SELECT sellerType FROM users WHERE users.id =';

// As one JSON text, a page of rows reaches JavaScript three times sooner than value by value.
const ROWS_BY_NUMS = `
  SELECT json_group_array(json_object(${CARD_COLUMNS.map(name => `'${name}', ads.${name}`)},
    'sellerType', (${SELLER_TYPE_BY_ID} sellerId)))
  FROM json_each(?) CROSS JOIN ads ON num = value`;

export type Cards = ReturnType<typeof createCards>;

/** Ads as lists show them. */
export function createCards({ db }: Core, catalogue: Catalogue, media: MediaStore) {
  const publishedAt = (ad: CardRow) => (ad.publishedAt === null ? null : isoTime(ad.publishedAt));

  function coverOf(ad: CardRow) {
    if (!ad.coverKey || !ad.coverTint) return null;
    const url = maySee(ad) ? media.publicCardUrl(ad.coverKey) : media.signedCardUrl(ad.coverKey);
    return { url, tint: ad.coverTint };
  }

  const getSellerType = ({ sellerType, sellerId }: CardRow) =>
    sellerType ?? db.column<CarCard['sellerType']>(`${SELLER_TYPE_BY_ID} ?`, sellerId)[0] ?? null;

  const ofCar = (ad: CardRow): CarCard => ({
    kind: 'car',
    id: ad.id,
    status: ad.status,
    sellerId: ad.sellerId,
    priceAed: ad.priceAed,
    publishedAt: publishedAt(ad),
    reserved: ad.reserved === 1,
    ...catalogue.getTitleNames(ad),
    trimName: ad.trimName,
    year: ad.year,
    mileageKm: ad.mileageKm,
    bodyType: ad.bodyType,
    fuel: ad.fuel,
    transmission: ad.transmission,
    regionalSpecs: ad.regionalSpecs,
    accidentHistory: ad.accidentHistory,
    sellerType: getSellerType(ad),
    city: ad.city,
    priceRating: ad.priceRating,
    cover: coverOf(ad),
    photoCount: ad.photoCount,
  });

  const ofPlate = (ad: CardRow): PlateCard => ({
    kind: 'plate',
    id: ad.id,
    status: ad.status,
    sellerId: ad.sellerId,
    priceAed: ad.priceAed,
    publishedAt: publishedAt(ad),
    reserved: ad.reserved === 1,
    emirate: ad.emirate,
    plateType: ad.plateType,
    code: ad.code,
    number: ad.number,
  });

  const of = (ad: CardRow): AdCard => (ad.kind === 'car' ? ofCar(ad) : ofPlate(ad));

  return {
    of,
    ofCar,
    ofPlate,

    /** What `of` needs of these ads, in this order. */
    rowsByNums(nums: number[]) {
      const [rows = '[]'] = db.column<string>(ROWS_BY_NUMS, JSON.stringify(nums));
      return JSON.parse(rows) as CardRow[];
    },

    /** The cards of those ads that still exist and that the viewer may see, from one query. */
    visibleByIds(ids: string[], viewer: UserRow | undefined) {
      const ads = db.all<AdRow>(
        'SELECT * FROM ads WHERE id IN (SELECT value FROM json_each(?))',
        JSON.stringify(ids),
      );
      return new Map(ads.filter(ad => maySee(ad, viewer)).map(ad => [ad.id, of(ad)]));
    },
  };
}
