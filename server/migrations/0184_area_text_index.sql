-- Up Migration

-- Finds the regions that typed words name. The table is too small to gain from a pending list.
CREATE INDEX areas_by_text ON areas USING gin (name_keys gin_trgm_ops) WITH (fastupdate = off);
