-- Both apply only to a plate.
ALTER TABLE ads ADD COLUMN plateType TEXT NOT NULL DEFAULT 'car';
ALTER TABLE ads ADD COLUMN hideCode INTEGER NOT NULL DEFAULT 0;

-- While a code is hidden, `ads.code` is '?', so no query or event on `ads` can reveal it.
CREATE TABLE hidden_plate_codes (
  adNum INTEGER PRIMARY KEY REFERENCES ads ON DELETE CASCADE,
  code TEXT NOT NULL
) STRICT;
