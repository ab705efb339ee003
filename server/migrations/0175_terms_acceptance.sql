-- Up Migration

-- Until now, terms were accepted only at sign-up.
ALTER TABLE users ADD COLUMN terms_accepted_at timestamptz;
UPDATE users SET terms_accepted_at = created_at WHERE terms_version IS NOT NULL;
