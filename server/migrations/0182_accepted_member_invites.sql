-- Up Migration

-- The code that the member joined with, so that a retry after a lost response succeeds.
ALTER TABLE academy_members ADD invite_code_hash bytea;
