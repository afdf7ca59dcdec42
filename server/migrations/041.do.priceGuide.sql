-- The seller's mailbox. The price guide counts all of its accounts as one seller.
ALTER TABLE asking_prices ADD COLUMN mailbox TEXT NOT NULL DEFAULT '';
-- An ad in `flagged_ads` is rated, but is not a comparable for any other.
ALTER TABLE asking_prices ADD COLUMN isFlagged INTEGER NOT NULL DEFAULT 0;
-- Both are null for a plate.
ALTER TABLE asking_prices ADD COLUMN variantName TEXT;
ALTER TABLE asking_prices ADD COLUMN generationId TEXT;

DROP INDEX asking_prices_by_segment;
UPDATE asking_prices SET
  mailbox = (SELECT mailbox FROM users WHERE id = sellerId),
  isFlagged = EXISTS (SELECT 1 FROM flagged_ads WHERE num = adNum),
  (variantName, generationId) = (SELECT variantName, generationId FROM ads WHERE num = adNum);
CREATE INDEX asking_prices_by_segment ON asking_prices (segmentKey, adNum, mailbox, isFlagged);
CREATE INDEX asking_prices_by_variant
  ON asking_prices (segmentKey, variantName, adNum, mailbox, isFlagged)
  WHERE variantName IS NOT NULL;
