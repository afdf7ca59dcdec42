-- One row per active ad, holding only the inputs of the price guide.
CREATE TABLE asking_prices (
  adNum INTEGER PRIMARY KEY REFERENCES ads ON DELETE CASCADE,
  -- A car's make, model and year, or a plate's emirate, digit count and pattern class.
  segmentKey TEXT NOT NULL,
  sellerId TEXT NOT NULL,
  priceAed INTEGER NOT NULL,
  -- Null for a plate.
  year INTEGER,
  mileageKm INTEGER,
  regionalSpecs TEXT,
  trimKey TEXT
) STRICT;
CREATE INDEX asking_prices_by_segment ON asking_prices (segmentKey, adNum, sellerId);

-- Car segments in which ads.priceRating may be stale, processed in order of num.
CREATE TABLE price_rating_jobs (
  num INTEGER PRIMARY KEY,
  modelKey TEXT NOT NULL,
  year INTEGER NOT NULL,
  -- The cursor: 0 until the job starts.
  lastAdNum INTEGER NOT NULL DEFAULT 0
) STRICT;
-- Only pending jobs are deduplicated: a change during a running job must queue another pass.
CREATE UNIQUE INDEX pending_price_rating_jobs ON price_rating_jobs (modelKey, year)
  WHERE lastAdNum = 0;

-- Each price that an ad has had while active.
CREATE TABLE price_history (
  num INTEGER PRIMARY KEY,
  adNum INTEGER NOT NULL REFERENCES ads ON DELETE CASCADE,
  priceAed INTEGER NOT NULL,
  -- The difference from the previous price. Null for the price at publication.
  changeAed INTEGER,
  -- The minimum of this price and all earlier ones.
  lowestAed INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX price_history_by_ad ON price_history (adNum);
