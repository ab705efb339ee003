-- Up Migration

-- The guardian whose code paired a student who signs in by mail. For a student without a mail
-- address, sessions.issued_by_user_id records this for each phone.
ALTER TABLE children ADD COLUMN paired_by_user_id uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON children (paired_by_user_id) WHERE paired_by_user_id IS NOT NULL;

CREATE TABLE guardian_consents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  scopes text[] NOT NULL,
  text_version text NOT NULL,
  method text NOT NULL,
  consented_at timestamptz NOT NULL,
  withdrawn_at timestamptz
);
CREATE INDEX ON guardian_consents (child_id);
CREATE INDEX ON guardian_consents (user_id);
CREATE UNIQUE INDEX ON guardian_consents (child_id, user_id, text_version) WHERE withdrawn_at IS NULL;

-- A guardian has one code of each kind for a child; a new code replaces it.
CREATE TABLE link_codes (
  child_id uuid NOT NULL,
  issued_by_user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('pairing', 'guardianInvite')),
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, issued_by_user_id, kind),
  FOREIGN KEY (child_id, issued_by_user_id) REFERENCES guardians ON DELETE CASCADE
);

-- A student without a mail address exists only while a child is linked to them.
CREATE FUNCTION delete_unlinked_student() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NEW.linked_student_user_id IS DISTINCT FROM OLD.linked_student_user_id THEN
    DELETE FROM users WHERE id = OLD.linked_student_user_id AND email IS NULL;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_unlinked_student
  AFTER DELETE OR UPDATE OF linked_student_user_id ON children
  FOR EACH ROW WHEN (OLD.linked_student_user_id IS NOT NULL)
  EXECUTE FUNCTION delete_unlinked_student();
