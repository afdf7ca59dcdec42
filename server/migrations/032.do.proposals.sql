-- Offers and viewings. The other kind's columns stay null.
CREATE TABLE proposals (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('offer', 'viewing')),
  conversationId TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  adId TEXT NOT NULL,
  authorId TEXT NOT NULL,
  status TEXT NOT NULL,
  expiresAt INTEGER NOT NULL,

  amountAed INTEGER,

  startsAt INTEGER,
  lat REAL,
  lng REAL,
  -- Set while a reminder is pending.
  remindAt INTEGER
) STRICT;
CREATE INDEX proposals_by_conversation ON proposals (conversationId, kind, seq);
CREATE INDEX proposals_by_ad ON proposals (adId, status);
CREATE INDEX open_proposals_by_expiry ON proposals (expiresAt) WHERE status = 'open';
CREATE INDEX proposals_by_reminder ON proposals (remindAt) WHERE remindAt IS NOT NULL;
CREATE UNIQUE INDEX one_accepted_offer ON proposals (adId) WHERE kind = 'offer' AND status = 'accepted';

-- No foreign key: a message outlives a proposal that is erased with an account.
ALTER TABLE messages ADD COLUMN proposalId TEXT;
ALTER TABLE messages ADD COLUMN proposalEvent TEXT;

-- A conversation is archived while this equals lastSeq, so a new message restores it.
ALTER TABLE conversations ADD COLUMN buyerArchivedSeq INTEGER;
ALTER TABLE conversations ADD COLUMN sellerArchivedSeq INTEGER;

DROP VIEW memberships;
-- A conversation as each of its members sees it. The seller sees it from its first message.
CREATE VIEW memberships AS
  SELECT id, adId, adKind, buyerId, sellerId, lastSeq, recency, createdAt,
    'buyer' AS side, buyerId AS userId, sellerId AS partnerId,
    buyerReadSeq AS readSeq, sellerReadSeq AS partnerReadSeq, buyerUnread AS unreadCount,
    buyerArchivedSeq IS lastSeq AS isArchived
  FROM conversations
  UNION ALL
  SELECT id, adId, adKind, buyerId, sellerId, lastSeq, recency, createdAt,
    'seller', sellerId, buyerId, sellerReadSeq, buyerReadSeq, sellerUnread,
    sellerArchivedSeq IS lastSeq
  FROM conversations WHERE lastSeq > 0;

CREATE TABLE saved_replies (
  userId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- A JSON array.
  texts TEXT NOT NULL
) STRICT;
