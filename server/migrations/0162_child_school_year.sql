-- Up Migration

-- The school year in which the child was in `grade`. A school year starts on 1 March.
ALTER TABLE children ADD COLUMN grade_school_year smallint;
UPDATE children
SET grade_school_year = extract(year FROM created_at AT TIME ZONE 'Asia/Seoul' - interval '2 months');
ALTER TABLE children ALTER COLUMN grade_school_year SET NOT NULL;
