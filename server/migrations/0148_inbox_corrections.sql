-- Up Migration

ALTER TABLE inbox_items ADD COLUMN corrected_at timestamptz;

-- False after "Mark all read". The academy's counts include only opened items.
ALTER TABLE inbox_reads ADD COLUMN is_opened boolean NOT NULL DEFAULT true;
