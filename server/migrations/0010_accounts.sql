-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for a student who signed in with a pairing code.
  email text UNIQUE CHECK (email = lower(email)),
  role text NOT NULL CHECK (role IN ('parent', 'student', 'director')),
  display_name text NOT NULL,
  phone text,
  language text NOT NULL CHECK (language IN ('ko', 'en')),
  -- The household's neighborhood.
  sido text,
  sigungu text,
  dong text,
  created_at timestamptz NOT NULL,
  CHECK (email IS NOT NULL OR role = 'student'),
  CHECK (num_nulls(sido, sigungu, dong) IN (0, 3))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  -- The guardian whose pairing code opened a student's session.
  issued_by_user_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (issued_by_user_id) WHERE issued_by_user_id IS NOT NULL;

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key uuid NOT NULL,
  operation_id text NOT NULL,
  response jsonb,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key, operation_id)
);
