-- The narrow tables of active ads, their indexes and their rollups are derived data. The server
-- builds them from the filters' descriptions, and again whenever the SQL kept here is out of date.
CREATE TABLE search_layouts (
  kind TEXT PRIMARY KEY,
  layout TEXT NOT NULL,
  -- The number of active ads at the last build.
  adCount INTEGER NOT NULL
) STRICT;

-- A small number for each make and model that an ad has named. A make's own row has no modelKey.
CREATE TABLE search_names (
  num INTEGER PRIMARY KEY,
  makeKey TEXT NOT NULL,
  modelKey TEXT,
  name TEXT NOT NULL,
  UNIQUE (modelKey, makeKey)
) STRICT;

-- The most frequent terms at the last build. The rank is the term's bit in the narrow table's masks.
CREATE TABLE search_common_terms (
  kind TEXT NOT NULL,
  term TEXT NOT NULL,
  rank INTEGER NOT NULL,
  PRIMARY KEY (kind, term)
) STRICT, WITHOUT ROWID;

-- Ads that wait for background work: a new seller type to apply, or terms to delete.
CREATE TABLE search_backlog (ad INTEGER PRIMARY KEY) STRICT;
