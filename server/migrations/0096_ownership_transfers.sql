-- Up Migration

-- The member whom the owner named. They become the owner when their verification succeeds.
CREATE TABLE ownership_transfers (
  account_id uuid PRIMARY KEY REFERENCES academy_accounts ON DELETE CASCADE,
  member_id uuid NOT NULL UNIQUE REFERENCES academy_members ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
