CREATE TABLE reviews (
  num INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  authorId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  sellerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  conversationId TEXT NOT NULL,
  stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
  -- Set while the review or its author is hidden.
  hiddenReason TEXT,
  -- Deleted while hidden. The emptied row stays, so that writing again does not undo the hiding.
  withdrawn INTEGER NOT NULL DEFAULT 0,
  edited INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  text TEXT NOT NULL,
  UNIQUE (authorId, sellerId),
  CHECK (authorId != sellerId)
) STRICT;
CREATE INDEX reviews_by_seller ON reviews (sellerId, hiddenReason, num, stars);

-- One row for each ad, review or user that has been reported or acted on.
CREATE TABLE cases (
  -- No foreign key: deleting an ad or a review does not wipe its record.
  targetId TEXT PRIMARY KEY,
  targetType TEXT NOT NULL CHECK (targetType IN ('ad', 'review', 'user')),
  ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  status TEXT NOT NULL,
  since INTEGER NOT NULL,
  -- A queue runs down this: minus the first open report's number, or the last decision's number.
  place INTEGER NOT NULL,
  -- Set while the target itself is hidden, whether or not its owner is.
  hiddenReason TEXT
) STRICT;
CREATE INDEX cases_by_status ON cases (status, place, ownerId);
CREATE INDEX cases_by_owner ON cases (ownerId);

CREATE TABLE reports (
  num INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  -- Deferred, because a case takes its place from the report that opens it.
  targetId TEXT NOT NULL REFERENCES cases ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  reporterId TEXT REFERENCES users ON DELETE SET NULL,
  -- The other ad with the same VIN or plate.
  twinId TEXT,
  reason TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'open',
  createdAt INTEGER NOT NULL,
  closedAt INTEGER,
  note TEXT NOT NULL,
  -- JSON: the target's content, and their messages for a report from a chat. Both are erased.
  copy TEXT,
  messages TEXT
) STRICT;
CREATE INDEX reports_by_target ON reports (targetId, status, reason);
CREATE INDEX reports_by_reporter ON reports (reporterId);
CREATE UNIQUE INDEX one_open_report ON reports (reporterId, targetId) WHERE status = 'open';
CREATE INDEX report_copies_by_age ON reports (closedAt) WHERE copy IS NOT NULL;

CREATE TABLE decisions (
  num INTEGER PRIMARY KEY,
  targetId TEXT NOT NULL REFERENCES cases ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  moderatorId TEXT REFERENCES users ON DELETE SET NULL,
  verdict TEXT NOT NULL,
  reason TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX decisions_by_target ON decisions (targetId);
CREATE INDEX decisions_by_moderator ON decisions (moderatorId);
