-- Not unique: showrooms give a sold car's number to a new one.
ALTER TABLE ads ADD COLUMN stockNumber TEXT COLLATE NOCASE;

CREATE INDEX ads_by_seller_stock_number ON ads (sellerId, stockNumber)
WHERE stockNumber IS NOT NULL;
