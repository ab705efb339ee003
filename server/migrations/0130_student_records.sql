-- Up Migration

ALTER TABLE roster_entries
  ADD COLUMN school text,
  ADD COLUMN birth_date date,
  -- An array of { relation, phone }. The first is the primary contact.
  ADD COLUMN contacts jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(contacts) = 'array'),
  ADD COLUMN note text,
  -- The school year in which the student was in `grade`. It starts on 1 March.
  ADD COLUMN grade_school_year smallint;

UPDATE roster_entries
SET grade_school_year = extract(year FROM now() AT TIME ZONE 'Asia/Seoul' - interval '2 months');
ALTER TABLE roster_entries ALTER COLUMN grade_school_year SET NOT NULL;

-- A status applies from from_date until the entry's next row. Before its first row an entry is active.
CREATE TABLE roster_status_changes (
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  from_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'paused', 'withdrawn')),
  -- True for a future change, until the family is notified on from_date.
  is_notification_pending boolean NOT NULL DEFAULT false,
  PRIMARY KEY (roster_entry_id, from_date)
);
CREATE INDEX ON roster_status_changes (from_date) WHERE is_notification_pending;

-- A membership includes from_date and excludes until_date.
ALTER TABLE roster_classes
  ADD COLUMN from_date date NOT NULL DEFAULT '-infinity',
  ADD COLUMN until_date date NOT NULL DEFAULT 'infinity',
  ADD CHECK (from_date < until_date),
  DROP CONSTRAINT roster_classes_pkey,
  ADD PRIMARY KEY (roster_entry_id, class_id, until_date);

CREATE TRIGGER record_class_student_end
  AFTER UPDATE OF until_date ON roster_classes
  FOR EACH ROW WHEN (NEW.until_date < OLD.until_date)
  EXECUTE FUNCTION record_class_student_revocation();

CREATE TEMPORARY TABLE latest_schedules AS
SELECT DISTINCT ON (entry.id) entry.id AS roster_entry_id, schedule.from_date, schedule.weekdays,
  (now() AT TIME ZONE 'Asia/Seoul')::date AS today
FROM roster_entries AS entry
LEFT JOIN weekly_schedules AS schedule ON schedule.roster_entry_id = entry.id
ORDER BY entry.id, schedule.from_date DESC;

-- Only an entry that is not active gets a row. Its status began when its schedule became empty, and
-- after its last visit and the start of its last invoiced month. Without an empty schedule it is
-- newer than the last nightly snapshot.
INSERT INTO roster_status_changes (roster_entry_id, from_date, status)
SELECT entry.id,
  least(latest.today, greatest(
    CASE WHEN latest.weekdays = '{}' THEN latest.from_date ELSE latest.today END,
    (SELECT max(date) + 1 FROM attendance_events WHERE roster_entry_id = entry.id AND accepted),
    (SELECT max(month) + 1 FROM invoices WHERE roster_entry_id = entry.id))),
  entry.status
FROM roster_entries AS entry JOIN latest_schedules AS latest ON latest.roster_entry_id = entry.id
WHERE entry.status <> 'active';

-- The current classes reach back only as far as they explain the recorded weekdays.
UPDATE roster_classes AS membership
SET from_date = CASE
  WHEN latest.weekdays IS NULL AND entry.status = 'active' THEN '-infinity'
  WHEN latest.weekdays = ARRAY(
    SELECT DISTINCT weekday FROM roster_classes JOIN timetable_slots USING (class_id)
    WHERE roster_entry_id = entry.id ORDER BY weekday) THEN latest.from_date
  ELSE latest.today END
FROM roster_entries AS entry JOIN latest_schedules AS latest ON latest.roster_entry_id = entry.id
WHERE entry.id = membership.roster_entry_id;

DROP TABLE latest_schedules;

ALTER TABLE roster_entries DROP COLUMN status;
