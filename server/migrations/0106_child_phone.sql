-- Up Migration

ALTER TABLE children ADD COLUMN phone text;
