-- A block of a deleted account, which still covers the other and later accounts of its mailbox.
CREATE TABLE retained_blocks (
  blockerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  mailboxHash TEXT NOT NULL,
  expiresAt INTEGER NOT NULL,
  PRIMARY KEY (blockerId, mailboxHash)
) STRICT;
CREATE INDEX retained_blocks_by_expiry ON retained_blocks (expiresAt);

-- A mailbox's offers on an ad, minus the seller's offers to it. It outlives the buyer's account.
CREATE TABLE offer_counts (
  adId TEXT NOT NULL REFERENCES ads (id) ON DELETE CASCADE,
  mailboxHash TEXT NOT NULL,
  usedCount INTEGER NOT NULL,
  PRIMARY KEY (adId, mailboxHash)
) STRICT, WITHOUT ROWID;
