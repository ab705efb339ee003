-- Up Migration

-- Holds the months before roster_entries.next_invoice_month. Later invoices are computed from the
-- entry on each read, so no scheduled job has to create them.
CREATE TABLE invoices (
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  month date NOT NULL CHECK (extract(day FROM month) = 1),
  due_on date NOT NULL,
  amount_krw integer CHECK (amount_krw >= 0),
  status text NOT NULL CHECK (status IN ('unpaid', 'paid', 'waived')),
  settled_at timestamptz,
  PRIMARY KEY (roster_entry_id, month),
  CHECK ((status = 'unpaid') = (settled_at IS NULL))
);
-- The roster reads each student's unpaid invoices without the settled history.
CREATE INDEX ON invoices (roster_entry_id) WHERE status = 'unpaid';
