CREATE INDEX broadcasts_by_ad ON broadcasts (adId);
