-- Up Migration

-- Filled by the public data imports. NULL is unknown; a NULL category is an ordinary academy.
ALTER TABLE academies
  ADD COLUMN opened_on date,
  ADD COLUMN instructor_count integer CHECK (instructor_count > 0),
  ADD COLUMN building_name text,
  ADD COLUMN category text CHECK (category IN ('studyHall', 'adultVocational'));
