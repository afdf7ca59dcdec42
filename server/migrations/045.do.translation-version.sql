-- A hash of the glossary and rules that made the row. A row with another hash is translated again.
ALTER TABLE translations ADD COLUMN version TEXT NOT NULL DEFAULT '';
-- JSON. NULL when every clause is translated.
ALTER TABLE translations ADD COLUMN descriptionParts TEXT;
