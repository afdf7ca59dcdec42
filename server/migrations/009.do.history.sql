CREATE TABLE search_history (
  num INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  kind TEXT NOT NULL,
  filters TEXT NOT NULL,
  -- Equal for searches that ask for the same thing.
  searchKey TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  UNIQUE (userId, searchKey)
) STRICT;
