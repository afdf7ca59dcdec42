-- Private to the seller.
ALTER TABLE ads ADD COLUMN minOfferAed INTEGER;
-- Null if the seller has not stated it.
ALTER TABLE ads ADD COLUMN hasLoan INTEGER;
-- Derived from the ad's offers, so that a card is one row.
ALTER TABLE ads ADD COLUMN reserved INTEGER NOT NULL DEFAULT 0;
