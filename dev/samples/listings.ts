import type { AdChanges, AdKind } from '@sikka/contract/adFields';
import type { OwnerAction } from '@sikka/contract/adStatus';
import { DAY, MINUTE } from '@sikka/contract/time';
import { sampleCars } from './cars';
import { describeCar, describePlate } from './descriptions';
import { logins } from './logins';
import { sellers, type Seller } from './people';
import type { Look } from './pictures/looks';
import { samplePlates } from './plates';
import { askingPrice } from './prices';
import { seeded } from './random';

interface Goods {
  fields: AdChanges & { priceAed: number };
  look?: Look;
}

/** An ad and what its seller has done with it since writing it, `age` milliseconds ago. */
export interface Listing extends Goods {
  kind: AdKind;
  seller: Seller;
  age: number;
  /** Above the ad's price where the seller has since come down. */
  firstPriceAed: number;
  actions: OwnerAction[];
}

const OLDEST = 42 * DAY;

/** What became of the oldest ads of the test logins that sell, so that each tab of My ads has some. */
const ENDINGS: Record<string, Partial<Record<AdKind, OwnerAction[][]>>> = {
  [logins.seller.email]: { car: [['publish', 'sold'], ['publish', 'pause'], []] },
  [logins.trader.email]: {
    car: [
      ['publish', 'sold'],
      ['publish', 'sold'],
      ['publish', 'sold'],
      ['publish', 'pause'],
      ['publish', 'pause'],
      [],
    ],
    plate: [['publish', 'sold'], []],
  },
};

function list(kind: AdKind, newestFirst: Goods[]) {
  const random = seeded(`${kind} listings`);
  const rota = random.shuffled(
    sellers.flatMap(seller => Array<Seller>(seller.shares[kind] ?? 0).fill(seller)),
  );
  const listings = newestFirst.map(({ fields, look }, index): Listing => {
    const seller = rota[index % rota.length] as Seller;
    const sellersWords =
      kind === 'car'
        ? { city: seller.city, description: describeCar(fields, seller, random) }
        : { description: describePlate(seller, random) };
    return {
      kind,
      seller,
      look,
      fields: { ...fields, ...sellersWords, showPhone: !!seller.phone && random.chance(0.8) },
      age: 12 * MINUTE + OLDEST * (index / newestFirst.length) ** 1.5,
      firstPriceAed: random.chance(0.1)
        ? askingPrice(fields.priceAed * random.between(1.04, 1.1))
        : fields.priceAed,
      actions: ['publish'],
    };
  });
  return listings.map(listing => {
    const older = listings.filter(
      ({ seller, age }) => seller === listing.seller && age > listing.age,
    );
    return {
      ...listing,
      actions: ENDINGS[listing.seller.email]?.[kind]?.[older.length] ?? listing.actions,
    };
  });
}

/** Oldest first. */
export const sampleListings = () =>
  [...list('car', sampleCars()), ...list('plate', samplePlates())].sort((a, b) => b.age - a.age);
