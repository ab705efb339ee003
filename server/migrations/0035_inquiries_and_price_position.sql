-- Up Migration

CREATE TABLE inquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES academy_owners ON DELETE CASCADE,
  from_user_id uuid REFERENCES users ON DELETE SET NULL,
  name text,
  phone text,
  child_grade text NOT NULL,
  message text,
  stage text NOT NULL DEFAULT 'new' CHECK (stage IN ('new', 'contacted', 'enrolled')),
  -- Only the academy's owner reads note and is_archived.
  note text NOT NULL DEFAULT '',
  is_archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (num_nulls(from_user_id, name, phone, message) IN (0, 4))
);
CREATE INDEX ON inquiries (academy_id, is_archived, updated_at, id);
CREATE INDEX ON inquiries (from_user_id, created_at, id);

-- The message and the note are free text, which can repeat the sender's name and number.
CREATE FUNCTION erase_inquiry_sender() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.name := NULL;
  NEW.phone := NULL;
  NEW.message := NULL;
  NEW.note := '';
  RETURN NEW;
END;
$$;

CREATE TRIGGER erase_inquiry_sender BEFORE UPDATE OF from_user_id ON inquiries
FOR EACH ROW WHEN (NEW.from_user_id IS NULL) EXECUTE FUNCTION erase_inquiry_sender();

-- A city's average is summed from its districts' rows.
CREATE INDEX area_averages_by_sigungu ON area_averages (subject, grade_band, area_key)
  WHERE level = 'sigungu';
