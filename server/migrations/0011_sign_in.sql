-- Up Migration

-- The terms that the user accepted at created_at. NULL for a student without a mail address,
-- whose guardian consents instead.
ALTER TABLE users ADD COLUMN terms_version text;

-- The current code of each mail address. Both hashes are keyed with SECRET_KEY.
CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE throttles (
  key_hash bytea PRIMARY KEY,
  use_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
