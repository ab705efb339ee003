-- Up Migration

-- An owner's latest request for a new name, and for a new address. The operator settles it.
CREATE TABLE listing_change_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES academy_accounts ON DELETE CASCADE,
  field text NOT NULL CHECK (field IN ('name', 'address')),
  value text NOT NULL,
  -- { sido, sigungu, dong } of an address.
  neighborhood jsonb,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  operator_note text,
  created_at timestamptz NOT NULL,
  UNIQUE (account_id, field),
  CHECK ((field = 'address') = (neighborhood IS NOT NULL))
);
