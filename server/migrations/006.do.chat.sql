CREATE TABLE conversations (
  id TEXT PRIMARY KEY,
  -- No foreign key: a conversation outlives its ad.
  adId TEXT NOT NULL,
  adKind TEXT NOT NULL,
  -- Null once that account is deleted.
  buyerId TEXT REFERENCES users ON DELETE SET NULL,
  sellerId TEXT REFERENCES users ON DELETE SET NULL,
  -- Messages count from 1 with no gaps, so this is also how many there are.
  lastSeq INTEGER NOT NULL DEFAULT 0,
  buyerReadSeq INTEGER NOT NULL DEFAULT 0,
  sellerReadSeq INTEGER NOT NULL DEFAULT 0,
  buyerUnread INTEGER NOT NULL DEFAULT 0,
  sellerUnread INTEGER NOT NULL DEFAULT 0,
  -- Unique, and highest for the conversation last written to. Times would tie.
  recency INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  UNIQUE (adId, buyerId)
) STRICT;
CREATE INDEX conversations_by_buyer ON conversations (buyerId, recency, buyerUnread);
CREATE INDEX conversations_by_seller ON conversations (sellerId, recency, sellerUnread, lastSeq);

-- A conversation as each of its members sees it. The seller sees it from its first message.
CREATE VIEW memberships AS
  SELECT id, adId, adKind, buyerId, sellerId, lastSeq, recency, createdAt,
    'buyer' AS side, buyerId AS userId, sellerId AS partnerId,
    buyerReadSeq AS readSeq, sellerReadSeq AS partnerReadSeq, buyerUnread AS unreadCount
  FROM conversations
  UNION ALL
  SELECT id, adId, adKind, buyerId, sellerId, lastSeq, recency, createdAt,
    'seller', sellerId, buyerId, sellerReadSeq, buyerReadSeq, sellerUnread
  FROM conversations WHERE lastSeq > 0;

CREATE TABLE messages (
  conversationId TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  authorId TEXT REFERENCES users ON DELETE SET NULL,
  clientId TEXT NOT NULL,
  kind TEXT NOT NULL,
  sentAt INTEGER NOT NULL,
  mediaKey TEXT,
  lat REAL,
  lng REAL,
  body TEXT,
  UNIQUE (conversationId, seq),
  UNIQUE (authorId, clientId)
) STRICT;

CREATE TABLE blocks (
  num INTEGER PRIMARY KEY,
  blockerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  blockedId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  UNIQUE (blockerId, blockedId)
) STRICT;
CREATE INDEX blocks_by_blocked ON blocks (blockedId);
