-- Up Migration

-- The Seoul time at which a change was saved on its own date, and otherwise 00:00. That date's
-- earlier class sessions keep their students.
ALTER TABLE roster_classes
  ADD COLUMN from_time time NOT NULL DEFAULT '00:00',
  ADD COLUMN until_time time NOT NULL DEFAULT '00:00';
ALTER TABLE roster_status_changes ADD COLUMN from_time time NOT NULL DEFAULT '00:00';
