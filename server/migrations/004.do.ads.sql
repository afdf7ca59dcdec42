-- Cars and plates are two kinds of one ad. The other kind's columns stay null.
CREATE TABLE ads (
  -- A compact key for the search tables. AUTOINCREMENT, so a deleted ad's number is never reused.
  num INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind IN ('car', 'plate')),
  sellerId TEXT NOT NULL REFERENCES users,
  clientId TEXT,
  status TEXT NOT NULL DEFAULT 'draft',
  statusBeforeHidden TEXT,
  hiddenReason TEXT,
  priceAed INTEGER,
  showPhone INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  publishedAt INTEGER,

  vin TEXT,
  makeName TEXT,
  modelName TEXT,
  trimName TEXT,
  generationId TEXT,
  trimId TEXT,
  year INTEGER,
  mileageKm INTEGER,
  bodyType TEXT,
  fuel TEXT,
  transmission TEXT,
  engineL REAL,
  color TEXT,
  city TEXT,
  regionalSpecs TEXT,
  accidentHistory TEXT,
  serviceHistory TEXT,
  warranty TEXT,

  emirate TEXT,
  code TEXT,
  number TEXT,

  -- Copied here from media and the price guide, so that a card is one row.
  coverKey TEXT,
  coverTint TEXT,
  photoCount INTEGER NOT NULL DEFAULT 0,
  priceRating TEXT,

  -- The long text comes last, where reading a card never reaches.
  language TEXT NOT NULL DEFAULT 'en',
  description TEXT NOT NULL DEFAULT ''
) STRICT;

-- Covers the counts of a seller's profile and stock, so neither reads the wide rows of `ads`.
CREATE INDEX ads_by_seller ON ads (sellerId, status, kind, num, statusBeforeHidden);
CREATE UNIQUE INDEX ads_by_client_id ON ads (clientId, sellerId) WHERE clientId IS NOT NULL;
CREATE INDEX active_ads_by_vin ON ads (vin) WHERE status = 'active' AND vin IS NOT NULL;
CREATE INDEX active_ads_by_plate ON ads (number, emirate, code)
  WHERE status = 'active' AND number IS NOT NULL;
