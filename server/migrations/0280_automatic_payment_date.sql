-- Up Migration

-- The last payment day that was marked automatically. A mark that a guardian removes stays removed.
ALTER TABLE enrollments ADD COLUMN auto_paid_on date;
