-- A cache. A title is built from the ad's fields, so it needs none.
CREATE TABLE translations (
  adId TEXT NOT NULL REFERENCES ads (id) ON DELETE CASCADE,
  language TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  descriptionText TEXT NOT NULL,
  PRIMARY KEY (adId, language)
) STRICT;
