-- Checked against the limit whenever an ad is created.
ALTER TABLE users ADD COLUMN adCount INTEGER NOT NULL DEFAULT 0;
UPDATE users SET adCount = (SELECT count(*) FROM ads WHERE sellerId = users.id);

CREATE TRIGGER count_inserted_ad AFTER INSERT ON ads BEGIN
  UPDATE users SET adCount = adCount + 1 WHERE id = new.sellerId;
END;
CREATE TRIGGER count_deleted_ad AFTER DELETE ON ads BEGIN
  UPDATE users SET adCount = adCount - 1 WHERE id = old.sellerId;
END;
