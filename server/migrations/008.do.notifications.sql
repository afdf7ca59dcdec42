CREATE TABLE alerts (
  num INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  kind TEXT NOT NULL,
  filters TEXT NOT NULL,
  -- Equal for searches that ask for the same thing.
  searchKey TEXT NOT NULL,
  active INTEGER NOT NULL DEFAULT 1,
  lastNotifiedAt INTEGER,
  -- How many it sent on the Dubai day of lastNotifiedAt.
  sentThatDay INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  UNIQUE (userId, searchKey)
) STRICT;

-- The server derives alert_index_car and alert_index_plate from the alerts, and again whenever this
-- fingerprint is out of date.
CREATE TABLE alert_index_state (fingerprint TEXT NOT NULL) STRICT;

-- An alert fires once for an ad. Alert numbers are never reused, so they need no foreign key.
CREATE TABLE fired_alerts (
  adNum INTEGER NOT NULL REFERENCES ads ON DELETE CASCADE,
  alertNum INTEGER NOT NULL,
  PRIMARY KEY (adNum, alertNum)
) STRICT, WITHOUT ROWID;

-- Matches past an alert's daily cap, waiting for its summary.
CREATE TABLE held_matches (
  alertNum INTEGER NOT NULL REFERENCES alerts ON DELETE CASCADE,
  dueAt INTEGER NOT NULL,
  adNum INTEGER NOT NULL,
  PRIMARY KEY (alertNum, dueAt, adNum)
) STRICT, WITHOUT ROWID;
CREATE INDEX held_matches_by_time ON held_matches (dueAt);

-- News of an ad that has yet to reach all of its audience.
CREATE TABLE broadcasts (
  num INTEGER PRIMARY KEY,
  audience TEXT NOT NULL,
  adId TEXT NOT NULL,
  -- The price before and after, which differ for a price drop.
  fromAed INTEGER,
  toAed INTEGER,
  -- The number of the last alert, follow or favourite that was dealt with.
  reached INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL
) STRICT;

-- The latest message of each chat whose recipient has neither read it nor been told of it.
CREATE TABLE untold_messages (
  conversationId TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  dueAt INTEGER NOT NULL,
  PRIMARY KEY (userId, conversationId)
) STRICT, WITHOUT ROWID;
CREATE INDEX untold_messages_by_time ON untold_messages (dueAt);

-- A notice names things by id and is worded when it is read, so it holds nothing of what has gone.
CREATE TABLE notifications (
  num INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  isRead INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  notice TEXT NOT NULL,
  -- No foreign key: deleting an ad must not wait for a row of each of its seller's followers.
  adId TEXT AS (notice ->> 'adId'),
  conversationId TEXT AS (notice ->> 'conversationId'),
  senderId TEXT AS (notice ->> 'senderId') REFERENCES users ON DELETE CASCADE
) STRICT;
CREATE INDEX notifications_by_user ON notifications (userId);
CREATE INDEX notifications_by_age ON notifications (createdAt);
CREATE INDEX notifications_by_sender ON notifications (senderId) WHERE senderId IS NOT NULL;
CREATE UNIQUE INDEX notifications_by_chat ON notifications (conversationId, userId)
  WHERE conversationId IS NOT NULL;

-- JSON of the switches that a user has touched.
CREATE TABLE notification_switches (
  userId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  choices TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- A token belongs to one sign-in, and goes with it.
CREATE TABLE push_tokens (
  token TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  userId TEXT NOT NULL,
  platform TEXT NOT NULL
) STRICT;
CREATE INDEX push_tokens_by_user ON push_tokens (userId);

-- Pushes and mails yet to be sent. AUTOINCREMENT, since a row can go while it is being sent.
CREATE TABLE deliveries (
  num INTEGER PRIMARY KEY AUTOINCREMENT,
  notificationNum INTEGER NOT NULL REFERENCES notifications ON DELETE CASCADE ON UPDATE CASCADE,
  channel TEXT NOT NULL CHECK (channel IN ('push', 'mail')),
  token TEXT REFERENCES push_tokens ON DELETE CASCADE,
  failures INTEGER NOT NULL DEFAULT 0,
  dueAt INTEGER NOT NULL,
  UNIQUE (notificationNum, token)
) STRICT;
CREATE INDEX deliveries_by_time ON deliveries (channel, dueAt);
CREATE INDEX deliveries_by_token ON deliveries (token) WHERE token IS NOT NULL;
