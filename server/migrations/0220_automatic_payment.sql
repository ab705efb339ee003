-- Up Migration

ALTER TABLE enrollments ADD COLUMN is_auto_paid boolean NOT NULL DEFAULT false;
