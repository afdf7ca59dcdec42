-- A stock import matches rows to the importer's ads by VIN.
CREATE INDEX ads_by_seller_vin ON ads (sellerId, vin) WHERE vin IS NOT NULL;
