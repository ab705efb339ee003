-- Up Migration

-- Recognizes a repeated acceptance after a lost response. Null for a guardian who added the child.
ALTER TABLE guardians ADD COLUMN invite_code_hash bytea;
