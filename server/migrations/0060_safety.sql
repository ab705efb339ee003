-- Up Migration

-- A student's own consent to share their location with the guardians of child_id.
CREATE TABLE location_consents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  student_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text_version text NOT NULL,
  method text NOT NULL,
  consented_at timestamptz NOT NULL,
  withdrawn_at timestamptz
);
CREATE INDEX ON location_consents (child_id);
CREATE INDEX ON location_consents (student_user_id);
CREATE UNIQUE INDEX ON location_consents (child_id) WHERE withdrawn_at IS NULL;

-- location_shares and location_views are the audit. Neither holds coordinates.
CREATE TABLE location_shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  consent_id uuid NOT NULL REFERENCES location_consents ON DELETE CASCADE,
  started_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX ON location_shares (child_id, started_at, id);
CREATE INDEX ON location_shares (consent_id);
CREATE INDEX ON location_shares (ended_at);
CREATE UNIQUE INDEX ON location_shares (child_id) WHERE ended_at IS NULL;

-- One row for each position that a guardian received.
CREATE TABLE location_views (
  share_id uuid NOT NULL REFERENCES location_shares ON DELETE CASCADE,
  viewer_user_id uuid REFERENCES users ON DELETE SET NULL,
  position_received_at timestamptz NOT NULL,
  viewed_at timestamptz NOT NULL,
  UNIQUE (share_id, viewer_user_id, position_received_at)
);
CREATE INDEX ON location_views (viewer_user_id);

-- The last position of a share. The row is inserted empty at the start and deleted at the end or
-- with the session. A position only updates it, so a late one has nothing to write to.
CREATE TABLE shared_positions (
  share_id uuid PRIMARY KEY REFERENCES location_shares ON DELETE CASCADE,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  received_at timestamptz,
  CHECK (num_nulls(lat, lng, received_at) IN (0, 3))
);

-- A consent covers one pairing. Its shares, positions and views are deleted with it.
CREATE FUNCTION delete_location_consents() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM location_consents WHERE child_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_location_consents
  AFTER UPDATE OF linked_student_user_id ON children
  FOR EACH ROW WHEN (NEW.linked_student_user_id IS DISTINCT FROM OLD.linked_student_user_id)
  EXECUTE FUNCTION delete_location_consents();
