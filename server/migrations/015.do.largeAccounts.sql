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

-- The length of each moderation queue.
CREATE TABLE case_counts (status TEXT PRIMARY KEY, caseCount INTEGER NOT NULL) STRICT, WITHOUT ROWID;
INSERT INTO case_counts VALUES ('open', 0), ('actioned', 0), ('dismissed', 0);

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

-- Checked against the limit whenever an ad is created.
ALTER TABLE users ADD COLUMN adCount INTEGER NOT NULL DEFAULT 0;

CREATE TRIGGER count_inserted_ad AFTER INSERT ON ads BEGIN
  UPDATE users SET adCount = adCount + 1 WHERE id = new.sellerId;
END;
CREATE TRIGGER count_deleted_ad AFTER DELETE ON ads BEGIN
  UPDATE users SET adCount = adCount - 1 WHERE id = old.sellerId;
END;
