-- Taps on Call or WhatsApp.
ALTER TABLE ad_total_stats ADD COLUMN calls INTEGER NOT NULL DEFAULT 0;
ALTER TABLE ad_daily_stats ADD COLUMN calls INTEGER NOT NULL DEFAULT 0;
ALTER TABLE seller_daily_stats ADD COLUMN calls INTEGER NOT NULL DEFAULT 0;

-- For an ad sold before this migration, the last change is the best record of the sale.
ALTER TABLE ads ADD COLUMN soldAt INTEGER;
UPDATE ads SET soldAt = updatedAt WHERE coalesce(statusBeforeHidden, status) = 'sold';

-- Covers the search, the sorts and the tab counts of My ads.
DROP INDEX ads_for_owner_search;
CREATE INDEX ads_for_owner_search ON ads (
  sellerId, status, num, kind, makeName, modelName, trimName, year, vin, stockNumber, emirate, code,
  number, priceAed, publishedAt, createdAt
);
