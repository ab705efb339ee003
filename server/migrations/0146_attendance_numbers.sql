-- Up Migration

-- The number that a student types on a kiosk.
ALTER TABLE roster_entries
  ADD COLUMN attendance_number smallint CHECK (attendance_number BETWEEN 1000 AND 9999),
  ADD UNIQUE (attendance_number, account_id);

-- The roster's size limits leave a third of the numbers free, so the loop ends after a few draws.
CREATE FUNCTION generate_attendance_number(entry_account_id uuid) RETURNS smallint
LANGUAGE plpgsql AS $$
DECLARE candidate smallint;
BEGIN
  LOOP
    candidate := 1000 + floor(random() * 9000);
    EXIT WHEN NOT EXISTS (
      SELECT FROM roster_entries WHERE attendance_number = candidate AND account_id = entry_account_id);
  END LOOP;
  RETURN candidate;
END;
$$;

CREATE FUNCTION assign_attendance_number() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.attendance_number := generate_attendance_number(NEW.account_id);
  RETURN NEW;
END;
$$;

CREATE TRIGGER assign_attendance_number BEFORE INSERT ON roster_entries
  FOR EACH ROW WHEN (NEW.attendance_number IS NULL) EXECUTE FUNCTION assign_attendance_number();

UPDATE roster_entries SET attendance_number = generate_attendance_number(account_id);
ALTER TABLE roster_entries ALTER COLUMN attendance_number SET NOT NULL;
