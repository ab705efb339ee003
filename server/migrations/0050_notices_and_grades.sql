-- Up Migration

-- A notice's recipients are its rows in inbox_items.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES academy_owners ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON notices (academy_id, sent_at, id);

-- One test or activity. It has a grade for each student who took part.
CREATE TABLE assessments (
  id uuid PRIMARY KEY,
  academy_id uuid NOT NULL REFERENCES academy_owners ON DELETE CASCADE,
  title text NOT NULL,
  subject text NOT NULL,
  date date NOT NULL,
  max_score integer NOT NULL CHECK (max_score > 0),
  UNIQUE (id, academy_id, max_score)
);
CREATE INDEX ON assessments (academy_id, date, id);

CREATE TABLE grades (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL,
  assessment_id uuid NOT NULL,
  roster_entry_id uuid NOT NULL,
  score numeric(6, 2) CHECK (score BETWEEN 0 AND max_score),
  max_score integer NOT NULL,
  comment text NOT NULL,
  CHECK (score IS NOT NULL OR comment <> ''),
  UNIQUE (assessment_id, roster_entry_id),
  -- Deferred, so that one transaction can change max_score in both tables.
  FOREIGN KEY (assessment_id, academy_id, max_score) REFERENCES assessments (id, academy_id, max_score)
    ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (academy_id, roster_entry_id) REFERENCES roster_entries (academy_id, id) ON DELETE CASCADE
);
CREATE INDEX ON grades (roster_entry_id);
