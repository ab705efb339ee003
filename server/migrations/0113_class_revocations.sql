-- Up Migration

-- An instructor reads a student's records through the student's class.
CREATE FUNCTION record_class_student_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM insert_access_revocations(ARRAY(
    SELECT user_id FROM academy_members JOIN academy_member_classes ON member_id = academy_members.id
    WHERE class_id = OLD.class_id));
  RETURN NULL;
END $$;

CREATE TRIGGER record_class_student_revocation
  AFTER DELETE ON roster_classes
  FOR EACH ROW EXECUTE FUNCTION record_class_student_revocation();
