CREATE TABLE media (
  key TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose TEXT NOT NULL,
  kind TEXT NOT NULL,
  contentType TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  width INTEGER,
  height INTEGER,
  durationS REAL,
  tint TEXT,
  fileName TEXT,
  -- The ad, user or conversation that holds the file, by its purpose. Null until attached.
  holderId TEXT,
  position INTEGER NOT NULL DEFAULT 0,
  isPublic INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX media_by_holder ON media (holderId, position);
CREATE INDEX media_by_owner ON media (ownerId, bytes);

-- Files whose row has gone. The list commits with the deletion, so a crash strands no file.
CREATE TABLE discarded_files (key TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TRIGGER media_discards_its_files AFTER DELETE ON media BEGIN
  INSERT INTO discarded_files VALUES (old.key);
END;
