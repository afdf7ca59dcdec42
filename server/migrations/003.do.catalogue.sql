CREATE TABLE makes (
  num INTEGER PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  nameAr TEXT,
  -- Other names that people type, separated by |.
  aliases TEXT NOT NULL DEFAULT ''
) STRICT;

CREATE TABLE models (
  num INTEGER PRIMARY KEY,
  makeName TEXT NOT NULL REFERENCES makes (name),
  name TEXT NOT NULL,
  nameAr TEXT,
  aliases TEXT NOT NULL DEFAULT '',
  bodyType TEXT,
  UNIQUE (makeName, name)
) STRICT;
