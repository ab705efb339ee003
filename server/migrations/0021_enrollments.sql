-- Up Migration

CREATE TABLE enrollments (
  id uuid PRIMARY KEY,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  -- NULL for a free-text enrollment.
  academy_id uuid REFERENCES academies ON DELETE SET NULL,
  label text NOT NULL,
  subject text NOT NULL,
  start_month text NOT NULL CHECK (start_month ~ '^\d{4}-\d{2}$'),
  -- Inclusive.
  end_month text CHECK (end_month ~ '^\d{4}-\d{2}$'),
  -- The fees from start_month until the first fee change.
  items jsonb NOT NULL CHECK (jsonb_typeof(items) = 'array'),
  created_at timestamptz NOT NULL,
  CHECK (end_month >= start_month)
);
CREATE INDEX ON enrollments (child_id);
CREATE INDEX ON enrollments (academy_id) WHERE academy_id IS NOT NULL;

-- The fees from a month until the next change. A change is its own row, so it cannot alter earlier months.
CREATE TABLE fee_changes (
  enrollment_id uuid NOT NULL REFERENCES enrollments ON DELETE CASCADE,
  month text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  items jsonb NOT NULL CHECK (jsonb_typeof(items) = 'array'),
  PRIMARY KEY (enrollment_id, month)
);
