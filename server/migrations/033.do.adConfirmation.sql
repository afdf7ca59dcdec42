-- When the seller last published, edited, resumed or confirmed the ad. Null until it is published.
ALTER TABLE ads ADD COLUMN confirmedAt INTEGER;
UPDATE ads SET confirmedAt = unixepoch() * 1000 WHERE publishedAt IS NOT NULL;

-- Set while a reminder to confirm the ad is unanswered, also after the ad was paused for that.
ALTER TABLE ads ADD COLUMN remindedAt INTEGER;

CREATE INDEX active_ads_by_confirmation ON ads (remindedAt, confirmedAt) WHERE status = 'active';
CREATE INDEX ads_by_seller_confirmation ON ads (sellerId, status, remindedAt, confirmedAt)
  WHERE confirmedAt IS NOT NULL;
