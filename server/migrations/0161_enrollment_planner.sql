-- Up Migration

ALTER TABLE enrollments
  -- The directory course. A refresh can give it a new id, so there is no foreign key.
  ADD COLUMN course_id uuid,
  ADD COLUMN course_name text,
  -- Array of { fromDate, slots }, in date order.
  ADD COLUMN schedules jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(schedules) = 'array'),
  ADD COLUMN escort_note text,
  ADD COLUMN payment_day smallint CHECK (payment_day BETWEEN 1 AND 31),
  -- The latest due date that the reminder job has processed.
  ADD COLUMN reminded_due_on date;
CREATE INDEX ON enrollments (payment_day) WHERE payment_day IS NOT NULL;

-- The months that a guardian has marked as paid.
CREATE TABLE paid_months (
  enrollment_id uuid NOT NULL REFERENCES enrollments ON DELETE CASCADE,
  month text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  paid_on date NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  PRIMARY KEY (enrollment_id, month)
);
CREATE INDEX ON paid_months (user_id) WHERE user_id IS NOT NULL;
