-- Keys the hashes and signatures that must outlive a change of APP_SECRET.
CREATE TABLE permanent_secret (secret TEXT NOT NULL) STRICT;
INSERT INTO permanent_secret VALUES (hex(randomblob(32)));

-- Has a row if barred_addresses holds hashes keyed with APP_SECRET. The next start stores that
-- secret's fingerprint.
CREATE TABLE original_secret (fingerprint TEXT) STRICT;
INSERT INTO original_secret SELECT NULL FROM barred_addresses LIMIT 1;

-- One row for each deleted account. `restore` creates this table in an older backup.
CREATE TABLE IF NOT EXISTS account_tombstones (
  userIdHash TEXT PRIMARY KEY,
  isBarred INTEGER NOT NULL,
  -- Set by `restore`, until the server has deleted the account again.
  isPending INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX pending_tombstones ON account_tombstones (isPending) WHERE isPending = 1;
