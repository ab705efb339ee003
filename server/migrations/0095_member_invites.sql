-- Up Migration

-- What the academy calls the member, whose display name may be a parent's nickname.
-- NULL shows the display name.
ALTER TABLE academy_members ADD name text;

CREATE TABLE member_invites (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES academy_accounts ON DELETE CASCADE,
  -- A closing or a transfer ends the owner's membership, and with it their invites.
  issuer_member_id uuid NOT NULL REFERENCES academy_members ON DELETE CASCADE,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'instructor')),
  -- A class that is deleted before the invite is accepted is ignored.
  class_ids uuid[] NOT NULL,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON member_invites (account_id);
CREATE INDEX ON member_invites (issuer_member_id);
CREATE INDEX ON member_invites (expires_at);
