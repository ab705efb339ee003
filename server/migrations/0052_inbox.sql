-- Up Migration

-- One record addressed to one student. A family reads notices, grades and reports only through it.
CREATE TABLE inbox_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  notice_id uuid REFERENCES notices ON DELETE CASCADE,
  grade_id uuid UNIQUE REFERENCES grades ON DELETE CASCADE,
  report_id uuid UNIQUE REFERENCES reports ON DELETE CASCADE,
  kind text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN notice_id IS NOT NULL THEN 'notice' WHEN grade_id IS NOT NULL THEN 'grade' ELSE 'report' END
  ) STORED,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(notice_id, grade_id, report_id) = 1),
  UNIQUE (notice_id, roster_entry_id)
);
CREATE INDEX ON inbox_items (roster_entry_id, created_at, id) INCLUDE (kind);

CREATE TABLE inbox_reads (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  inbox_item_id uuid NOT NULL REFERENCES inbox_items ON DELETE CASCADE,
  PRIMARY KEY (user_id, inbox_item_id)
);
CREATE INDEX ON inbox_reads (inbox_item_id);
