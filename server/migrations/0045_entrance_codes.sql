-- Up Migration

-- The entrance position is in academies. The code's signature covers nonce, so replacing or
-- deleting this row invalidates every printed copy.
CREATE TABLE entrance_codes (
  academy_id uuid PRIMARY KEY REFERENCES academy_owners ON DELETE CASCADE,
  nonce uuid NOT NULL DEFAULT gen_random_uuid(),
  issued_at timestamptz NOT NULL
);
