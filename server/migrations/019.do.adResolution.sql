-- One row: the progress of the job that resolves the stored ads against a catalogue revision.
-- It works from the newest ad down. `nextNum` is 0 when it has finished.
CREATE TABLE ad_resolution (catalogueRevision INTEGER NOT NULL, nextNum INTEGER NOT NULL) STRICT;
INSERT INTO ad_resolution VALUES (0, 0);
