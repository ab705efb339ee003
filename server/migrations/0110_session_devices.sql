-- Up Migration

ALTER TABLE sessions
  -- NULL until the app reports it.
  ADD COLUMN device_name text,
  ADD COLUMN last_used_at timestamptz NOT NULL DEFAULT now();
-- The last known use is the one that set the expiry.
UPDATE sessions SET last_used_at = greatest(created_at, expires_at - interval '180 days');

-- Tells a phone that its account was deleted, such as after the deletion's response was lost.
CREATE TABLE deleted_account_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON deleted_account_tokens (expires_at);

-- NULL for a key that was stored before this column existed.
ALTER TABLE idempotency_keys ADD COLUMN input_hash bytea;
