-- Up Migration

-- One row each time that a user loses an access. The user's row count is the Access-Version response
-- header, and a phone erases its cache when that changes. Triggers insert the rows, because cascades
-- also end links. A counter on users would need a row lock, and with it a lock order.
CREATE TABLE access_revocations (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON access_revocations (user_id);

-- A phone may still hold the data of an access that ended before this table existed.
INSERT INTO access_revocations (user_id) SELECT id FROM users;

-- Skips a user that this or a concurrent transaction deletes.
CREATE FUNCTION insert_access_revocations(user_ids uuid[]) RETURNS void LANGUAGE sql AS $$
  INSERT INTO access_revocations (user_id) SELECT id FROM users WHERE id = ANY (user_ids) FOR KEY SHARE
$$;

CREATE FUNCTION record_guardian_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM insert_access_revocations(ARRAY[OLD.user_id]);
  RETURN NULL;
END $$;

CREATE TRIGGER record_guardian_revocation
  AFTER DELETE ON guardians
  FOR EACH ROW EXECUTE FUNCTION record_guardian_revocation();

CREATE FUNCTION record_pairing_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NEW.linked_student_user_id IS DISTINCT FROM OLD.linked_student_user_id THEN
    PERFORM insert_access_revocations(ARRAY[OLD.linked_student_user_id]);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_pairing_revocation
  AFTER DELETE OR UPDATE OF linked_student_user_id ON children
  FOR EACH ROW WHEN (OLD.linked_student_user_id IS NOT NULL)
  EXECUTE FUNCTION record_pairing_revocation();

CREATE FUNCTION record_roster_link_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NEW.child_id IS DISTINCT FROM OLD.child_id THEN
    PERFORM insert_access_revocations(ARRAY(
      SELECT user_id FROM guardians WHERE child_id = OLD.child_id
      UNION SELECT linked_student_user_id FROM children WHERE id = OLD.child_id));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_roster_link_revocation
  AFTER DELETE OR UPDATE OF child_id ON roster_entries
  FOR EACH ROW WHEN (OLD.child_id IS NOT NULL)
  EXECUTE FUNCTION record_roster_link_revocation();
