-- Up Migration

CREATE TABLE notifications (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  child_id uuid REFERENCES children ON DELETE CASCADE,
  academy_id uuid REFERENCES academies ON DELETE CASCADE,
  record_id uuid,
  -- Another user whose personal data the text contains.
  source_user_id uuid REFERENCES users ON DELETE CASCADE,
  -- Set when the recipient is the child's guardian or the academy's owner, so that the row is
  -- deleted with that link.
  guardian_user_id uuid CHECK (guardian_user_id = user_id),
  owned_academy_id uuid CHECK (owned_academy_id = academy_id),
  -- The sessions whose device accepted the push. A retry skips them.
  delivered_session_ids uuid[] NOT NULL DEFAULT '{}',
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (child_id, guardian_user_id) REFERENCES guardians ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX ON notifications (created_at);
CREATE INDEX ON notifications (child_id) WHERE child_id IS NOT NULL;
CREATE INDEX ON notifications (academy_id) WHERE academy_id IS NOT NULL;
CREATE INDEX ON notifications (source_user_id) WHERE source_user_id IS NOT NULL;
CREATE INDEX ON notifications (owned_academy_id) WHERE owned_academy_id IS NOT NULL;

-- A topic without a row has its default state.
CREATE TABLE notification_settings (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  topic text NOT NULL CHECK (topic <> 'alarm'),
  is_enabled boolean NOT NULL,
  PRIMARY KEY (user_id, topic)
);

CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('android', 'ios')),
  token text NOT NULL UNIQUE,
  apns_environment text CHECK (apns_environment IN ('sandbox', 'production')),
  registered_at timestamptz NOT NULL,
  CHECK ((platform = 'ios') = (apns_environment IS NOT NULL))
);

CREATE TABLE worker_pool_heartbeats (
  worker_pool_id text PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);

-- For the scheduled purge.
CREATE INDEX ON sessions (expires_at);
CREATE INDEX ON idempotency_keys (created_at);
