-- Up Migration

-- A code ends with its issuer's membership. NULL for a code from before this migration.
ALTER TABLE roster_invite_codes ADD issuer_member_id uuid REFERENCES academy_members ON DELETE CASCADE;
CREATE INDEX ON roster_invite_codes (issuer_member_id);
