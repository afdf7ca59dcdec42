-- The narrow tables of active ads, their indexes and their rollups are derived data. The server
-- builds them from the filters' descriptions, and again whenever the SQL kept here is out of date.
CREATE TABLE search_layouts (kind TEXT PRIMARY KEY, layout TEXT NOT NULL) STRICT;

-- A small number for each make and model that an ad has named. A make's own row has no modelKey.
CREATE TABLE search_names (
  num INTEGER PRIMARY KEY,
  makeKey TEXT NOT NULL,
  modelKey TEXT,
  name TEXT NOT NULL,
  UNIQUE (modelKey, makeKey)
) STRICT;

-- What the text indexes hold for each active ad, between spaces.
CREATE TABLE search_terms (ad INTEGER PRIMARY KEY, terms TEXT NOT NULL) STRICT;

-- Ads whose seller changed type, and whose rows in the search tables have yet to follow.
CREATE TABLE search_backlog (ad INTEGER PRIMARY KEY) STRICT;
