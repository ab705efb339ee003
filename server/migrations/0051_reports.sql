-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL,
  roster_entry_id uuid NOT NULL,
  period text NOT NULL CHECK (period ~ '^\d{4}-\d{2}$'),
  -- The inputs of the draft, as they were when it was generated.
  language text NOT NULL CHECK (language IN ('ko', 'en')),
  figures jsonb NOT NULL,
  comments text[] NOT NULL,
  body text NOT NULL,
  -- Increases with each change of body.
  revision integer NOT NULL DEFAULT 1,
  is_edited boolean NOT NULL DEFAULT false,
  is_ai_draft boolean NOT NULL DEFAULT false,
  is_model_pending boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent')),
  CHECK (NOT is_model_pending OR (status = 'draft' AND NOT is_edited)),
  UNIQUE (roster_entry_id, period),
  FOREIGN KEY (academy_id, roster_entry_id) REFERENCES roster_entries (academy_id, id) ON DELETE CASCADE
);
CREATE INDEX ON reports (academy_id, period);
CREATE INDEX ON reports (academy_id) WHERE status = 'draft';
