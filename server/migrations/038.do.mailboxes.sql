-- Where the address delivers. Aliases of one mailbox are separate accounts that count as one person.
ALTER TABLE users ADD COLUMN mailbox TEXT;
UPDATE users SET mailbox = iif(
  instr(email, '+') > 1,
  substr(email, 1, instr(email, '+') - 1) || substr(email, instr(email, '@')),
  email
);
UPDATE users SET mailbox = replace(substr(mailbox, 1, instr(mailbox, '@')), '.', '') || 'gmail.com'
WHERE mailbox LIKE '%@gmail.com' OR mailbox LIKE '%@googlemail.com';
CREATE INDEX users_by_mailbox ON users (mailbox);

-- A code lasts ten minutes, so whoever has one during the upgrade asks again.
DROP TABLE sign_in_codes;
CREATE TABLE sign_in_codes (
  addressHash TEXT PRIMARY KEY,
  -- The codes are derived from this and APP_SECRET.
  seed TEXT NOT NULL,
  expiresAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE sign_in_attempts (
  num INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('mail', 'wrongGuess')),
  mailboxHash TEXT NOT NULL,
  clientHash TEXT NOT NULL,
  -- When the attempt stops counting toward its limit.
  expiresAt INTEGER NOT NULL
) STRICT;
CREATE INDEX sign_in_attempts_by_mailbox ON sign_in_attempts (mailboxHash, kind, expiresAt);
CREATE INDEX sign_in_attempts_by_expiry ON sign_in_attempts (expiresAt);
