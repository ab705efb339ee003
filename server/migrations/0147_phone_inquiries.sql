-- Up Migration

ALTER TABLE inquiries
  -- A member entered a phone inquiry, so it has no from_user_id.
  ADD COLUMN source text NOT NULL DEFAULT 'app' CHECK (source IN ('app', 'phone')),
  -- The id that the student's roster entry gets. No row has it until the student is enrolled.
  ADD COLUMN reserved_entry_id uuid NOT NULL DEFAULT gen_random_uuid(),
  ALTER COLUMN child_grade DROP NOT NULL,
  DROP CONSTRAINT inquiries_check,
  ADD CHECK (CASE source
    WHEN 'app' THEN num_nulls(from_user_id, name, phone, message) IN (0, 4) AND child_grade IS NOT NULL
    ELSE from_user_id IS NULL AND num_nulls(name, phone, message) = 0
  END);
