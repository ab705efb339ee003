-- Up Migration

-- The listing's rows when its account closed, for a reopening. They can hold the owner's phone
-- number and home address, so they are deleted with that user.
CREATE TABLE listing_snapshots (
  account_id uuid PRIMARY KEY REFERENCES academy_accounts ON DELETE CASCADE,
  owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  academy jsonb NOT NULL,
  courses jsonb NOT NULL,
  instructors jsonb NOT NULL
);
CREATE INDEX ON listing_snapshots (owner_user_id);

CREATE INDEX ON academy_accounts (closed_at) WHERE closed_at IS NOT NULL;

-- A write inserts its key first. An immediate check would lock the user before the account, and
-- the deletion of an owner locks them in the opposite order.
ALTER TABLE idempotency_keys
  ALTER CONSTRAINT idempotency_keys_user_id_fkey DEFERRABLE INITIALLY DEFERRED;
