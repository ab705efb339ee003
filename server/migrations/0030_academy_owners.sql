-- Up Migration

-- An academy's private records reference this table, not academies, so they are deleted with the
-- ownership and a later owner cannot read them.
CREATE TABLE academy_owners (
  academy_id uuid PRIMARY KEY REFERENCES academies ON DELETE CASCADE,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  verified_at timestamptz NOT NULL
);

ALTER TABLE notifications
  ADD FOREIGN KEY (owned_academy_id) REFERENCES academy_owners ON DELETE CASCADE;
