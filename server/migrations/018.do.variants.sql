CREATE TABLE variants (
  num INTEGER PRIMARY KEY,
  makeName TEXT NOT NULL,
  modelName TEXT NOT NULL,
  name TEXT NOT NULL,
  nameAr TEXT,
  kind TEXT NOT NULL,
  -- Lists of names, separated by |.
  aliases TEXT,
  parents TEXT,
  generations TEXT,
  FOREIGN KEY (makeName, modelName) REFERENCES models (makeName, name)
) STRICT;

ALTER TABLE generations ADD COLUMN aliases TEXT;

-- Derived from the model and trim at each save.
ALTER TABLE ads ADD COLUMN variantName TEXT;
