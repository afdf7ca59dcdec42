/** Selects each `ListedAd`. Callers append conditions with `AND`. */
export const ACTIVE_ADS = `SELECT ads.*, sellerType FROM ads CROSS JOIN users ON users.id = sellerId
  WHERE status = 'active'`;
