-- Up Migration

-- The PriceSelection that the favorite was saved under. '{}' selects no subject, grade or range.
ALTER TABLE favorites ADD COLUMN price_selection jsonb NOT NULL DEFAULT '{}';

CREATE TABLE academy_notes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  text text NOT NULL CHECK (text <> ''),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, academy_id)
);
CREATE INDEX ON academy_notes (academy_id);
