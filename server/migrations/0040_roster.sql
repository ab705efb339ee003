-- Up Migration

CREATE TABLE roster_entries (
  id uuid PRIMARY KEY,
  academy_id uuid NOT NULL REFERENCES academy_owners ON DELETE CASCADE,
  name text NOT NULL,
  grade text,
  status text NOT NULL CHECK (status IN ('active', 'paused', 'withdrawn')),
  enrolled_on date NOT NULL,
  payment_day smallint NOT NULL CHECK (payment_day BETWEEN 1 AND 31),
  amount_krw integer CHECK (amount_krw >= 0),
  -- The first day of the earliest month whose invoice is not stored yet.
  next_invoice_month date NOT NULL CHECK (extract(day FROM next_invoice_month) = 1),
  last_reminder_at timestamptz,
  child_id uuid REFERENCES children ON DELETE SET NULL,
  -- The latest link. Both columns keep their values after an unlink.
  last_linked_child_id uuid REFERENCES children ON DELETE SET NULL,
  last_linked_at timestamptz,
  -- The family of child_id reads only this entry's records from this instant. It advances when the
  -- entry is linked to a different child than before.
  family_visible_from timestamptz NOT NULL DEFAULT '-infinity',
  created_at timestamptz NOT NULL,
  UNIQUE (child_id, academy_id),
  UNIQUE (academy_id, id)
);
CREATE INDEX ON roster_entries (last_linked_child_id) WHERE last_linked_child_id IS NOT NULL;

CREATE TABLE roster_classes (
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  PRIMARY KEY (roster_entry_id, class_id)
);
CREATE INDEX ON roster_classes (class_id);

-- A new code replaces the entry's previous one.
CREATE TABLE roster_invite_codes (
  roster_entry_id uuid PRIMARY KEY REFERENCES roster_entries ON DELETE CASCADE,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
