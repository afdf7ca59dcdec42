-- Accounts whose erasure has started. A restart resumes it.
CREATE TABLE account_deletions (
  userId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

-- Ads that are yet to be hidden or restored after a decision about their seller.
CREATE TABLE hiding_backlog (
  sellerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  adNum INTEGER NOT NULL,
  PRIMARY KEY (sellerId, adNum)
) STRICT, WITHOUT ROWID;

-- Covers the counts of a seller's profile and stock, so neither reads the wide rows of `ads`.
DROP INDEX active_ads_by_seller;
DROP INDEX ads_by_seller;
CREATE INDEX ads_by_seller ON ads (sellerId, status, kind, num, statusBeforeHidden);

-- The length of each moderation queue.
CREATE TABLE case_counts (status TEXT PRIMARY KEY, caseCount INTEGER NOT NULL) STRICT, WITHOUT ROWID;
INSERT INTO case_counts
  SELECT value, (SELECT count(*) FROM cases WHERE status = value)
  FROM json_each('["open", "actioned", "dismissed"]');

CREATE TRIGGER count_inserted_case AFTER INSERT ON cases BEGIN
  UPDATE case_counts SET caseCount = caseCount + 1 WHERE status = new.status;
END;
CREATE TRIGGER count_updated_case AFTER UPDATE OF status ON cases BEGIN
  UPDATE case_counts SET caseCount = caseCount - 1 WHERE status = old.status;
  UPDATE case_counts SET caseCount = caseCount + 1 WHERE status = new.status;
END;
CREATE TRIGGER count_deleted_case AFTER DELETE ON cases BEGIN
  UPDATE case_counts SET caseCount = caseCount - 1 WHERE status = old.status;
END;
