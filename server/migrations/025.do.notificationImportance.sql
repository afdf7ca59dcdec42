ALTER TABLE notifications ADD COLUMN isImportant INTEGER NOT NULL DEFAULT 0;
UPDATE notifications SET isImportant = 1 WHERE notice ->> 'kind' IN ('chat', 'moderation');
CREATE INDEX notifications_by_eviction_order ON notifications (userId, isRead DESC, isImportant);

-- When a user's latest e-mail of each importance is, or was, due.
CREATE TABLE mail_schedule (
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  isImportant INTEGER NOT NULL,
  dueAt INTEGER NOT NULL,
  PRIMARY KEY (userId, isImportant)
) STRICT, WITHOUT ROWID;

-- The `email` switch covered every kind, so a user's choice holds for `importantEmail` too.
UPDATE notification_switches SET choices = json_set(choices, '$.importantEmail', choices -> 'email')
WHERE choices -> 'email' IS NOT NULL;
