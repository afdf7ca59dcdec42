/** Selects each `ListedAd`. Callers append conditions with `AND`. */
export const ACTIVE_ADS = `
  SELECT ads.*, sellerType, iif(licenceExpiresAt IS NULL, NULL, 'checked') AS licence
  FROM ads CROSS JOIN users ON users.id = sellerId WHERE status = 'active'`;
