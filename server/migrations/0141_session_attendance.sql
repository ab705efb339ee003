-- Up Migration

ALTER TABLE attendance_events
  DROP COLUMN date,
  ADD COLUMN source text NOT NULL DEFAULT 'scan'
    CHECK (source IN ('scan', 'kiosk', 'member', 'rollCall')),
  -- When the student's check-in confirmed an arrival that a member had recorded.
  ADD COLUMN confirmed_at timestamptz,
  -- The session whose roll call recorded the arrival.
  ADD COLUMN class_session_id uuid;
UPDATE attendance_events SET source = 'member' WHERE distance_m IS NULL;

-- The attendance day changes at 04:00.
ALTER TABLE attendance_events ADD COLUMN date date NOT NULL
  GENERATED ALWAYS AS ((at AT TIME ZONE 'Asia/Seoul' - interval '4 hours')::date) STORED;
CREATE INDEX ON attendance_events (roster_entry_id, date);
CREATE INDEX ON attendance_events (account_id, date) WHERE accepted;

-- A mark or a report names the session's date, so it does not follow a session to another day.
CREATE TABLE attendance_marks (
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  date date NOT NULL,
  class_session_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('present', 'late', 'absent', 'excused')),
  marked_by_user_id uuid REFERENCES users ON DELETE SET NULL,
  PRIMARY KEY (roster_entry_id, date, class_session_id)
);
CREATE INDEX ON attendance_marks (marked_by_user_id) WHERE marked_by_user_id IS NOT NULL;

CREATE TABLE absence_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  date date NOT NULL,
  class_session_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('absent', 'late')),
  reason text NOT NULL CHECK (reason IN ('sick', 'school', 'family', 'other')),
  decision text NOT NULL DEFAULT 'pending' CHECK (decision IN ('pending', 'excused', 'unexcused')),
  reported_at timestamptz NOT NULL,
  UNIQUE (roster_entry_id, date, class_session_id)
);

-- A guardian's own words are deleted with the guardian or the child. The academy keeps the report.
CREATE TABLE absence_report_notes (
  report_id uuid PRIMARY KEY REFERENCES absence_reports ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  note text NOT NULL
);
CREATE INDEX ON absence_report_notes (user_id);
CREATE INDEX ON absence_report_notes (child_id);
