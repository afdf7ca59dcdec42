-- The search index is derived from the active ads. Besides these tables, the server creates
-- search_car and search_plate, which hold the numbers that each kind of ad is sorted or bounded by.

-- One row: the description of the filters at the last build. A different one causes a rebuild.
CREATE TABLE search_layouts (layout TEXT NOT NULL) STRICT;

-- The ads that have a key such as 'city:dubai' or 'term:sunroof', as a Roaring bitmap of ads.num.
CREATE TABLE search_bitmaps (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  key TEXT NOT NULL,
  -- Each row covers one range of ads.num, so the size of a write is bounded.
  chunk INTEGER NOT NULL,
  -- The option's name in the counts, or NULL for a key that is not an option.
  label TEXT,
  bitmap BLOB NOT NULL,
  UNIQUE (kind, key, chunk)
) STRICT;

-- The rows of search_bitmaps that contain an ad, as a Roaring bitmap of their ids.
CREATE TABLE search_ad_bitmaps (ad INTEGER PRIMARY KEY, bitmapIds BLOB NOT NULL) STRICT;

-- Ads that wait for background work: a new seller type to apply, or keys to erase.
CREATE TABLE search_backlog (ad INTEGER PRIMARY KEY) STRICT;

-- One row, which changes whenever search_bitmaps does.
CREATE TABLE search_revision (revision TEXT NOT NULL) STRICT;
INSERT INTO search_revision VALUES ('');
