-- Up Migration

-- A report is deleted when the owner or the operator settles it.
CREATE TABLE listing_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  topic text NOT NULL
    CHECK (topic IN ('closed', 'stillOpen', 'moved', 'phone', 'fee', 'subject', 'other')),
  details text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (academy_id, reporter_id, topic)
);
CREATE INDEX ON listing_reports (reporter_id);

-- Like owner_edited_fields, it names the columns that a public data refresh must not overwrite.
ALTER TABLE academies
  ADD COLUMN operator_edited_fields text[] NOT NULL DEFAULT '{}',
  DROP CONSTRAINT academies_course_source_check,
  ADD CHECK (course_source IN ('owner', 'operator', 'office', 'neis'));
