-- Covers the search and the tab counts of My ads, so neither reads the wide rows of `ads`.
CREATE INDEX ads_for_owner_search
  ON ads (sellerId, status, num, makeName, modelName, trimName, year, vin, emirate, code, number);

CREATE TABLE ad_total_stats (
  adNum INTEGER PRIMARY KEY REFERENCES ads ON DELETE CASCADE,
  views INTEGER NOT NULL DEFAULT 0,
  favourites INTEGER NOT NULL DEFAULT 0,
  chats INTEGER NOT NULL DEFAULT 0
) STRICT;

-- In the tables below, `day` is the Dubai calendar day counted from 1970. It leads each key, so
-- today's writes share pages and expiry deletes a range. A deleted ad's rows expire with the rest:
-- its number is never reused.
CREATE TABLE ad_daily_stats (
  day INTEGER NOT NULL,
  adNum INTEGER NOT NULL,
  views INTEGER NOT NULL DEFAULT 0,
  favourites INTEGER NOT NULL DEFAULT 0,
  chats INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (day, adNum)
) STRICT, WITHOUT ROWID;

CREATE TABLE seller_daily_stats (
  day INTEGER NOT NULL,
  sellerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  views INTEGER NOT NULL DEFAULT 0,
  favourites INTEGER NOT NULL DEFAULT 0,
  chats INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (day, sellerId)
) STRICT, WITHOUT ROWID;
CREATE INDEX seller_daily_stats_by_seller ON seller_daily_stats (sellerId);

-- Deduplicates today's views. `viewerHash` is a keyed hash of the day, the ad and the viewer.
CREATE TABLE ad_viewers (
  day INTEGER NOT NULL,
  adNum INTEGER NOT NULL,
  viewerHash TEXT NOT NULL,
  PRIMARY KEY (day, adNum, viewerHash)
) STRICT, WITHOUT ROWID;
