-- Up Migration

-- A director's latest claim on a listing.
CREATE TABLE verifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  academy_id uuid REFERENCES academies ON DELETE CASCADE,
  -- An unlisted study room. It becomes an academies row when the operator approves the claim.
  study_room jsonb,
  business_no text NOT NULL CHECK (business_no ~ '^[0-9]{10}$'),
  representative_name text NOT NULL,
  opening_date date NOT NULL,
  status text NOT NULL,
  reason text,
  operator_note text,
  -- When the tax service last answered.
  checked_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (num_nulls(academy_id, study_room) < 2),
  CHECK ((status = 'verified') = (reason IS NULL)),
  CHECK (
    (status = 'verified' AND academy_id IS NOT NULL)
    OR (status = 'pending' AND reason IN ('registryCheck', 'operatorReview'))
    OR (status = 'rejected' AND reason IN
      ('closed', 'suspended', 'unregistered', 'mismatch', 'declined', 'revoked'))
  )
);
CREATE INDEX ON verifications (academy_id);
CREATE INDEX ON verifications (created_at) WHERE status = 'pending';

-- A revoked owner knows details that pass the tax service's check, so only the operator can approve
-- a later claim on these listings.
CREATE TABLE revoked_listings (
  academy_id uuid PRIMARY KEY REFERENCES academies ON DELETE CASCADE
);
