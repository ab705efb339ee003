-- Up Migration

CREATE TABLE children (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The primary guardian, who also has a row in guardians.
  parent_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  grade text NOT NULL,
  linked_student_user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON children (parent_id);

CREATE TABLE guardians (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, user_id)
);
CREATE INDEX ON guardians (user_id, child_id);
