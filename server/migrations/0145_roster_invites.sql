-- Up Migration

-- An entry can have several live codes, so that a text message or a reprint voids no slip.
ALTER TABLE roster_invite_codes
  DROP CONSTRAINT roster_invite_codes_pkey,
  DROP CONSTRAINT roster_invite_codes_code_hash_key,
  ADD PRIMARY KEY (code_hash);
CREATE INDEX ON roster_invite_codes (roster_entry_id, expires_at);
