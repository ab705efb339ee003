-- Up Migration

-- A scope is what a code proves, such as a mail address on one installation. It can have several
-- live codes.
ALTER TABLE sign_in_codes RENAME COLUMN email_hash TO scope_hash;
ALTER TABLE sign_in_codes
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD COLUMN id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY;
CREATE INDEX ON sign_in_codes (scope_hash);

-- An installation of the app that has signed in to the account. The hash is keyed with SECRET_KEY.
CREATE TABLE known_installations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  installation_hash bytea NOT NULL,
  PRIMARY KEY (user_id, installation_hash)
);
