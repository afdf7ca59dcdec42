ALTER TABLE users ADD COLUMN showPhoneByDefault INTEGER NOT NULL DEFAULT 0;

-- Set while the user shows "Licence checked".
ALTER TABLE users ADD COLUMN licenceExpiresAt INTEGER;
CREATE INDEX users_by_licence_expiry ON users (licenceExpiresAt) WHERE licenceExpiresAt IS NOT NULL;

CREATE TABLE shops (
  sellerId TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  description TEXT NOT NULL,
  address TEXT NOT NULL,
  -- `pin` and `openingHours` are JSON, as in the API.
  pin TEXT NOT NULL,
  openingHours TEXT NOT NULL,
  showPhone INTEGER NOT NULL
) STRICT;

-- A trader's latest submission. Until the decision, `id` is the `holderId` of its document in `media`.
CREATE TABLE trade_licences (
  num INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  traderId TEXT NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  status TEXT NOT NULL DEFAULT 'pending',
  rejectionReason TEXT,
  submittedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX trade_licences_by_status ON trade_licences (status);
