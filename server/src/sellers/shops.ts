import { DAYS_PER_WEEK } from '@sikka/contract/openingHours';
import type { Shop } from '@sikka/contract/shops';
import type { UserRow } from '../accounts/userRow';
import type { Db } from '../core/db';

type ShopRow = Record<'description' | 'address' | 'pin' | 'openingHours', string> & {
  showPhone: 0 | 1;
};

const EMPTY_SHOP: Shop = {
  description: '',
  address: '',
  pin: null,
  openingHours: Array.from({ length: DAYS_PER_WEEK }, () => []),
  showPhone: false,
};

function readShop(db: Db, sellerId: string): Shop {
  const row = db.get<ShopRow>('SELECT * FROM shops WHERE sellerId = ?', sellerId);
  if (!row) return EMPTY_SHOP;
  return {
    description: row.description,
    address: row.address,
    pin: JSON.parse(row.pin) as Shop['pin'],
    openingHours: JSON.parse(row.openingHours) as Shop['openingHours'],
    showPhone: row.showPhone === 1,
  };
}

export function presentShop(db: Db, seller: UserRow): Shop {
  const shop = readShop(db, seller.id);
  return { ...shop, showPhone: shop.showPhone && seller.phone !== null };
}

export function updateShop(db: Db, sellerId: string, changes: Partial<Shop>) {
  const shop = { ...readShop(db, sellerId), ...changes };
  db.run(
    `INSERT OR REPLACE INTO shops (sellerId, description, address, pin, openingHours, showPhone)
     VALUES (:sellerId, :description, :address, :pin, :openingHours, :showPhone)`,
    {
      ...shop,
      sellerId,
      pin: JSON.stringify(shop.pin),
      openingHours: JSON.stringify(shop.openingHours),
      showPhone: Number(shop.showPhone),
    },
  );
}
