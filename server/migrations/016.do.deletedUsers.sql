-- Set from the request to delete an account until its erasure removes the row.
ALTER TABLE users ADD COLUMN deletedAt INTEGER;
UPDATE users SET deletedAt = unixepoch() * 1000 WHERE id IN account_deletions;
DROP TABLE account_deletions;
CREATE INDEX deleted_users ON users (deletedAt) WHERE deletedAt IS NOT NULL;

-- The one rule that hides a deleted user. Whatever shows a user, or acts for one, reads this view.
CREATE VIEW existing_users AS SELECT * FROM users WHERE deletedAt IS NULL;

-- The last alert that has been indexed for the fingerprint. Null once all have.
ALTER TABLE alert_index_state ADD COLUMN lastAlertNum INTEGER;
