-- SQLite cannot alter a constraint, and rebuilding `cases` would cascade to its reports.
DROP INDEX cases_by_status;
DROP INDEX cases_by_owner;
ALTER TABLE cases RENAME COLUMN targetType TO previousTargetType;
ALTER TABLE cases RENAME COLUMN ownerId TO previousOwnerId;
ALTER TABLE cases ADD COLUMN targetType TEXT NOT NULL DEFAULT 'ad';
-- Once the owner's account is deleted, another account of the same mailbox, or null.
ALTER TABLE cases ADD COLUMN ownerId TEXT REFERENCES users ON DELETE CASCADE;
UPDATE cases SET targetType = previousTargetType, ownerId = previousOwnerId;
ALTER TABLE cases DROP COLUMN previousTargetType;
ALTER TABLE cases DROP COLUMN previousOwnerId;

-- The seller whom a review is about, or the author of the review that a reply answers.
ALTER TABLE cases ADD COLUMN counterpartId TEXT REFERENCES users ON DELETE SET NULL;
UPDATE cases SET counterpartId = (SELECT sellerId FROM reviews WHERE id = targetId);
ALTER TABLE cases ADD COLUMN riskScore INTEGER NOT NULL DEFAULT 0;
-- Both are set on a case that was open when its owner deleted their account.
ALTER TABLE cases ADD COLUMN mailboxHash TEXT;
ALTER TABLE cases ADD COLUMN ownerDeletedAt INTEGER;

CREATE INDEX cases_by_status ON cases (status, place, ownerId, counterpartId);
CREATE INDEX cases_by_owner ON cases (ownerId);
CREATE INDEX cases_by_counterpart ON cases (counterpartId);
CREATE INDEX retained_cases_by_mailbox ON cases (mailboxHash) WHERE mailboxHash IS NOT NULL;
CREATE INDEX retained_cases_by_age ON cases (ownerDeletedAt) WHERE ownerDeletedAt IS NOT NULL;

-- Set on an automatic report. It is equal wherever one seller is flagged for the same thing.
ALTER TABLE reports ADD COLUMN flagKey TEXT;
UPDATE reports SET flagKey = id WHERE reason = 'duplicate';
CREATE INDEX reports_by_flag ON reports (flagKey) WHERE flagKey IS NOT NULL;
CREATE INDEX reports_by_twin ON reports (twinId) WHERE twinId IS NOT NULL;
-- JSON, erased with `copy`.
ALTER TABLE reports ADD COLUMN evidence TEXT;
DROP INDEX one_open_report;
DROP INDEX reports_by_reporter;
CREATE INDEX reports_by_reporter ON reports (reporterId, targetId);

-- Ads with an open automatic report on themselves or on their seller.
CREATE VIEW flagged_ads AS
  SELECT num, id FROM ads WHERE EXISTS (
    SELECT 1 FROM reports
    WHERE targetId IN (ads.id, ads.sellerId) AND reports.status = 'open' AND +flagKey IS NOT NULL
  );

-- An edit replaces the row, so a check that is under way does not dequeue it.
CREATE TABLE ad_check_queue (
  num INTEGER PRIMARY KEY AUTOINCREMENT,
  adId TEXT NOT NULL UNIQUE
) STRICT;

-- Hidden ads and users, whose record outlives their deletion.
CREATE TABLE hidden_items (
  num INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  -- Null for a user.
  adTitle TEXT,
  ownerId TEXT REFERENCES users ON DELETE SET NULL,
  -- The seller who had the same VIN or plate on sale, and so was probably the one copied.
  exemptSellerId TEXT REFERENCES users ON DELETE SET NULL,
  reason TEXT NOT NULL,
  hiddenAt INTEGER NOT NULL
) STRICT;
CREATE INDEX hidden_items_by_owner ON hidden_items (ownerId);
CREATE INDEX hidden_items_by_exempt_seller ON hidden_items (exemptSellerId);
CREATE INDEX hidden_items_by_age ON hidden_items (hiddenAt);

-- Keyed hashes of VINs, plates and phone numbers.
CREATE TABLE hidden_identifiers (
  hash TEXT NOT NULL,
  itemNum INTEGER NOT NULL REFERENCES hidden_items ON DELETE CASCADE,
  PRIMARY KEY (hash, itemNum)
) STRICT, WITHOUT ROWID;
CREATE INDEX hidden_identifiers_by_item ON hidden_identifiers (itemNum);

-- A row lasts while its photo exists or its ad is a hidden item.
CREATE TABLE photo_hashes (
  mediaKey TEXT NOT NULL UNIQUE,
  adId TEXT NOT NULL,
  uploadedAt INTEGER NOT NULL,
  hash TEXT NOT NULL,
  mirroredHash TEXT NOT NULL
) STRICT;
CREATE INDEX photo_hashes_by_ad ON photo_hashes (adId);
CREATE INDEX photo_hashes_by_band_1 ON photo_hashes (substr(hash, 1, 4));
CREATE INDEX photo_hashes_by_band_2 ON photo_hashes (substr(hash, 5, 4));
CREATE INDEX photo_hashes_by_band_3 ON photo_hashes (substr(hash, 9, 4));
CREATE INDEX photo_hashes_by_band_4 ON photo_hashes (substr(hash, 13, 4));

CREATE TRIGGER delete_hash_of_photo AFTER DELETE ON media BEGIN
  DELETE FROM photo_hashes
  WHERE mediaKey = old.key AND NOT EXISTS (SELECT 1 FROM hidden_items WHERE id = adId);
END;
CREATE TRIGGER delete_hashes_of_hidden_item AFTER DELETE ON hidden_items BEGIN
  DELETE FROM photo_hashes
  WHERE adId = old.id AND NOT EXISTS (SELECT 1 FROM media WHERE key = mediaKey);
END;

-- Ads and hidden users from before this migration, whose photos and identifiers are yet to be hashed.
CREATE TABLE hashing_backlog (num INTEGER PRIMARY KEY, targetId TEXT NOT NULL) STRICT;
INSERT INTO hashing_backlog (targetId) SELECT id FROM users WHERE hiddenReason IS NOT NULL;
INSERT INTO hashing_backlog (targetId)
  SELECT id FROM ads WHERE publishedAt IS NOT NULL AND (photoCount > 0 OR status = 'hidden')
  ORDER BY status = 'hidden' DESC, num DESC;

-- The names of the traders who show "Licence checked", reduced so that lookalikes are equal.
CREATE TABLE checked_names (
  traderId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  nameKey TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX checked_names_by_key ON checked_names (nameKey);

-- `burstId` is the target of a case.
CREATE TABLE burst_reviews (
  reviewId TEXT PRIMARY KEY REFERENCES reviews (id) ON DELETE CASCADE,
  burstId TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX burst_reviews_by_burst ON burst_reviews (burstId);
