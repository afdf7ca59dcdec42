-- Users whose chats are yet to be updated after their partner was hidden or restored.
CREATE TABLE partner_change_backlog (
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  partnerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  shouldWarn INTEGER NOT NULL,
  PRIMARY KEY (userId, partnerId)
) STRICT, WITHOUT ROWID;
CREATE INDEX partner_changes_by_partner ON partner_change_backlog (partnerId);

INSERT OR IGNORE INTO partner_change_backlog
  SELECT userId, partnerId, 0 FROM memberships
  WHERE partnerId IN (SELECT id FROM users WHERE hiddenReason IS NOT NULL) AND userId IS NOT NULL;
