-- Up Migration

-- True from the phone's report that it cannot read a position until its next position.
ALTER TABLE shared_positions ADD COLUMN is_paused boolean NOT NULL DEFAULT false;
