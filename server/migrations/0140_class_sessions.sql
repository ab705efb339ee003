-- Up Migration

-- A deleted class keeps its row, because its past sessions still count.
ALTER TABLE classes
  ADD COLUMN created_on date,
  ADD COLUMN deleted_at timestamptz,
  DROP CONSTRAINT classes_academy_id_name_key;
CREATE UNIQUE INDEX one_class_name ON classes (account_id, name) WHERE deleted_at IS NULL;
CREATE INDEX ON classes (account_id);

-- A slot includes from_date and excludes until_date.
ALTER TABLE timetable_slots
  ADD COLUMN from_date date NOT NULL DEFAULT '-infinity',
  ADD COLUMN until_date date NOT NULL DEFAULT 'infinity',
  -- True when only the weekday is known.
  ADD COLUMN is_all_day boolean NOT NULL DEFAULT false,
  ADD CHECK (from_date < until_date);

ALTER TABLE closure_days ADD COLUMN note text NOT NULL DEFAULT '';

CREATE TABLE opened_holidays (
  account_id uuid NOT NULL REFERENCES academy_accounts ON DELETE CASCADE,
  date date NOT NULL,
  PRIMARY KEY (account_id, date)
);

-- A name-based UUID for a class's nth timetable session on a date. It does not depend on the time,
-- so a timetable edit keeps the session's cancellation, marks and absence reports.
CREATE FUNCTION get_class_session_id(class_id uuid, session_date date, session_number bigint)
RETURNS uuid LANGUAGE sql IMMUTABLE AS $$
  SELECT overlay(overlay(
    md5(class_id::text || '/' || (session_date - date '2000-01-01')::text || '/' || session_number::text)
    PLACING '3' FROM 13) PLACING '8' FROM 17)::uuid
$$;

-- A session that differs from the timetable. No other session is stored.
CREATE TABLE class_session_changes (
  class_session_id uuid PRIMARY KEY,
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  is_cancelled boolean NOT NULL DEFAULT false,
  -- True when a member scheduled the session on a day that was already closed.
  is_reopened boolean NOT NULL DEFAULT false,
  note text NOT NULL DEFAULT '',
  -- Set for a moved or make-up session.
  date date,
  start_time time,
  end_time time CHECK (end_time > start_time),
  -- Set for a moved session.
  original_date date,
  -- The students of a make-up session. NULL is the whole class.
  roster_entry_ids uuid[],
  CHECK (num_nulls(date, start_time, end_time) IN (0, 3))
);
CREATE INDEX ON class_session_changes (class_id, date);
CREATE INDEX ON class_session_changes (date);
