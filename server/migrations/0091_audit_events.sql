-- Up Migration

CREATE TABLE audit_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- NULL for an operator's action that concerns no academy account.
  account_id uuid REFERENCES academy_accounts ON DELETE CASCADE,
  action text NOT NULL,
  actor_kind text NOT NULL CHECK (actor_kind IN ('user', 'operator')),
  actor_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The names are copies, so that the event outlives the user and the subject.
  actor_name text,
  subject_id uuid,
  subject_name text,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_events (account_id, id);
CREATE INDEX ON audit_events (actor_user_id) WHERE actor_user_id IS NOT NULL;
