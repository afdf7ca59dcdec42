CREATE TABLE makes (
  num INTEGER PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  nameAr TEXT,
  -- Other names that people type, separated by |.
  aliases TEXT
) STRICT;

CREATE TABLE models (
  num INTEGER PRIMARY KEY,
  makeName TEXT NOT NULL REFERENCES makes (name),
  name TEXT NOT NULL,
  nameAr TEXT,
  aliases TEXT,
  bodyType TEXT,
  UNIQUE (makeName, name)
) STRICT;

-- An imported row is the operator's, and outlives every release of the shipped files.
CREATE TABLE generations (
  id TEXT PRIMARY KEY,
  makeName TEXT NOT NULL,
  modelName TEXT NOT NULL,
  name TEXT NOT NULL,
  yearFrom INTEGER NOT NULL,
  yearTo INTEGER,
  imported INTEGER NOT NULL,
  FOREIGN KEY (makeName, modelName) REFERENCES models (makeName, name)
) STRICT;

CREATE TABLE trims (
  num INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  generationId TEXT NOT NULL REFERENCES generations,
  name TEXT NOT NULL,
  bodyType TEXT,
  fuel TEXT,
  transmission TEXT,
  engineL REAL,
  cylinders INTEGER,
  powerHp INTEGER,
  accel0to100s REAL,
  lengthMm INTEGER,
  widthMm INTEGER,
  heightMm INTEGER,
  wheelbaseMm INTEGER,
  -- Keys, separated by |.
  equipment TEXT,
  imported INTEGER NOT NULL
) STRICT;

CREATE INDEX trims_by_generation ON trims (generationId);

-- One row. The revision tells a running server that another process has changed the catalogue.
CREATE TABLE catalogue_state (revision INTEGER NOT NULL, shippedDigest TEXT NOT NULL) STRICT;
INSERT INTO catalogue_state VALUES (0, '');
