-- Up Migration

CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, academy_id)
);
CREATE INDEX ON favorites (academy_id, user_id);

CREATE TABLE comparisons (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Array of ComparisonEntry, in column order.
  entries jsonb NOT NULL CHECK (jsonb_array_length(entries) <= 4)
);
