-- The server derives alert_index_car and alert_index_plate from the alerts, and again whenever this
-- fingerprint is out of date.
ALTER TABLE alert_sieve_layout RENAME TO alert_index_state;
DROP TABLE IF EXISTS alert_sieve;
