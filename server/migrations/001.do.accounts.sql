-- Times are milliseconds since 1970. Columns are named as the API names them.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  displayName TEXT NOT NULL DEFAULT '',
  avatarKey TEXT,
  phone TEXT,
  role TEXT NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  sellerType TEXT NOT NULL DEFAULT 'private',
  language TEXT NOT NULL DEFAULT 'en',
  theme TEXT NOT NULL DEFAULT 'system',
  ratingAvg REAL,
  ratingCount INTEGER NOT NULL DEFAULT 0,
  -- Set while a moderator has the user hidden.
  hiddenReason TEXT,
  termsAcceptedAt INTEGER,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE sign_in_codes (
  num INTEGER PRIMARY KEY,
  emailHash TEXT NOT NULL,
  codeHash TEXT NOT NULL,
  guessesLeft INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX sign_in_codes_by_address ON sign_in_codes (emailHash);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The newest generation of tokens that the client has shown it holds.
  usedGeneration INTEGER NOT NULL DEFAULT 0,
  refreshedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (userId);
CREATE INDEX sessions_by_age ON sessions (refreshedAt);

CREATE TABLE token_pairs (
  accessHash TEXT NOT NULL UNIQUE,
  refreshHash TEXT NOT NULL UNIQUE,
  sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation INTEGER NOT NULL,
  issuedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX token_pairs_by_session ON token_pairs (sessionId, issuedAt);

-- Keyed hashes of the addresses of users who deleted their account while hidden.
CREATE TABLE barred_addresses (emailHash TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
