-- Up Migration

-- A phone erases its cache when its user loses a membership, a role or a class.
-- insert_access_revocations is in 0112_access_revocations.sql, and is resolved at the first call.
CREATE FUNCTION record_member_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NEW.role <> OLD.role THEN
    PERFORM insert_access_revocations(ARRAY[OLD.user_id]);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_member_revocation
  AFTER DELETE OR UPDATE OF role ON academy_members
  FOR EACH ROW EXECUTE FUNCTION record_member_revocation();

CREATE FUNCTION record_member_class_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM insert_access_revocations(ARRAY(SELECT user_id FROM academy_members WHERE id = OLD.member_id));
  RETURN NULL;
END $$;

CREATE TRIGGER record_member_class_revocation
  AFTER DELETE ON academy_member_classes
  FOR EACH ROW EXECUTE FUNCTION record_member_class_revocation();
