CREATE TABLE favourites (
  num INTEGER PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  adId TEXT NOT NULL REFERENCES ads (id) ON DELETE CASCADE,
  createdAt INTEGER NOT NULL,
  UNIQUE (userId, adId)
) STRICT;
CREATE INDEX favourites_by_ad ON favourites (adId);

CREATE TABLE follows (
  num INTEGER PRIMARY KEY,
  followerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  sellerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  createdAt INTEGER NOT NULL,
  UNIQUE (followerId, sellerId)
) STRICT;
CREATE INDEX follows_by_seller ON follows (sellerId);

CREATE INDEX newest_ads_of_seller ON ads (sellerId, publishedAt) WHERE status = 'active';
