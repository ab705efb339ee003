-- Up Migration

-- A device at the entrance. Its token is not a user's session, and ends when the row is deleted.
CREATE TABLE kiosks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES academy_accounts ON DELETE CASCADE,
  name text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- The time of the latest check-in.
  last_used_at timestamptz
);
CREATE INDEX ON kiosks (account_id);
