-- Up Migration

CREATE TABLE attendance_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL,
  roster_entry_id uuid NOT NULL,
  student_user_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('in', 'out')),
  at timestamptz NOT NULL,
  date date NOT NULL GENERATED ALWAYS AS ((at AT TIME ZONE 'Asia/Seoul')::date) STORED,
  -- NULL for an event that the director entered.
  distance_m integer CHECK (distance_m >= 0),
  accepted boolean NOT NULL,
  is_corrected boolean NOT NULL DEFAULT false,
  CHECK (NOT accepted OR distance_m <= 150),
  FOREIGN KEY (academy_id, roster_entry_id) REFERENCES roster_entries (academy_id, id) ON DELETE CASCADE
);
CREATE INDEX ON attendance_events (roster_entry_id, date);
CREATE INDEX ON attendance_events (academy_id, date) WHERE accepted;
CREATE INDEX ON attendance_events (student_user_id) WHERE student_user_id IS NOT NULL;

-- A scan's coordinates are deleted after 24 hours, or earlier with the student or the child.
CREATE TABLE scan_positions (
  event_id uuid PRIMARY KEY REFERENCES attendance_events ON DELETE CASCADE,
  student_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  scanned_at timestamptz NOT NULL
);
CREATE INDEX ON scan_positions (student_user_id);
CREATE INDEX ON scan_positions (child_id);
CREATE INDEX ON scan_positions (scanned_at);

CREATE TABLE closure_days (
  academy_id uuid NOT NULL REFERENCES academy_owners ON DELETE CASCADE,
  date date NOT NULL,
  PRIMARY KEY (academy_id, date)
);

CREATE TABLE excused_absences (
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  date date NOT NULL,
  PRIMARY KEY (roster_entry_id, date)
);

-- The weekdays on which a student had classes, from from_date until the next row. A change of
-- class, timetable or status therefore does not rewrite earlier absences.
CREATE TABLE weekly_schedules (
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  from_date date NOT NULL,
  weekdays smallint[] NOT NULL,
  PRIMARY KEY (roster_entry_id, from_date)
);

CREATE TABLE not_arrived_alerts (
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  class_starts_at timestamptz NOT NULL,
  PRIMARY KEY (roster_entry_id, class_starts_at)
);
CREATE INDEX ON timetable_slots (weekday, start_time);
