-- Covers the count of the models that sellers have published for a VIN's first 8 characters.
CREATE INDEX published_ads_by_vin_pattern
  ON ads (substr(vin, 1, 8), makeName COLLATE NOCASE, modelName COLLATE NOCASE, sellerId, vin, status)
  WHERE vin IS NOT NULL AND status IN ('active', 'paused', 'sold');
