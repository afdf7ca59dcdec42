-- What a seller has stated about a sale. Only they and the buyer may read it.
CREATE TABLE sales (
  -- No foreign key: a sale with a buyer outlives its ad, as their conversation and review do.
  adId TEXT PRIMARY KEY,
  sellerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  buyerId TEXT REFERENCES users ON DELETE SET NULL,
  soldPriceAed INTEGER
) STRICT;
CREATE INDEX sales_by_seller ON sales (sellerId);
CREATE INDEX sales_by_buyer ON sales (buyerId, sellerId);

-- The author's statement that they bought from the seller, and the seller's answer to it.
ALTER TABLE reviews ADD COLUMN bought INTEGER NOT NULL DEFAULT 0;
ALTER TABLE reviews ADD COLUMN purchaseAnswer TEXT CHECK (purchaseAnswer IN ('confirmed', 'denied'));

CREATE TABLE review_replies (
  id TEXT PRIMARY KEY,
  reviewId TEXT NOT NULL UNIQUE REFERENCES reviews (id) ON DELETE CASCADE,
  hiddenReason TEXT,
  edited INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  -- Null if deleted while hidden. The row stays, so that replying again does not undo the hiding.
  text TEXT
) STRICT;
