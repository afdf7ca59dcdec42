-- Effective values: the seller's for the fields in `statedSpecs`, otherwise the catalogue's.
ALTER TABLE ads ADD COLUMN seats INTEGER;
ALTER TABLE ads ADD COLUMN cylinders INTEGER;
ALTER TABLE ads ADD COLUMN drive TEXT;
ALTER TABLE ads ADD COLUMN powerHp INTEGER;
-- Both are JSON arrays.
ALTER TABLE ads ADD COLUMN equipment TEXT NOT NULL DEFAULT '[]';
ALTER TABLE ads ADD COLUMN statedSpecs TEXT NOT NULL DEFAULT '[]';

-- Always the catalogue's time, published or estimated.
ALTER TABLE ads ADD COLUMN accel0to100s REAL;
ALTER TABLE ads ADD COLUMN isAccelEstimated INTEGER NOT NULL DEFAULT 0;

-- Restarts the job that resolves the stored ads, which fills these columns.
UPDATE ad_resolution SET catalogueRevision = 0;
