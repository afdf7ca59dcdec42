-- Empty until the market has enough ads to replace the default effects.
CREATE TABLE market_effects (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  -- A JSON array.
  coefficients TEXT NOT NULL
) STRICT;

-- Set on a new or edited car, which is rated ahead of every queued segment.
ALTER TABLE asking_prices ADD COLUMN needsRating INTEGER NOT NULL DEFAULT 0;
CREATE INDEX unrated_asking_prices ON asking_prices (sellerId) WHERE needsRating;

-- Has its row while every car segment is being rated again, in key order.
CREATE TABLE price_rating_sweep (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lastSegmentKey TEXT NOT NULL DEFAULT ''
) STRICT;
INSERT INTO price_rating_sweep (id) SELECT 1 FROM asking_prices LIMIT 1;
