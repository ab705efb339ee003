-- Up Migration

-- The months that each read used to compute.
INSERT INTO legacy_invoices (roster_entry_id, month, due_on, amount_krw, status)
SELECT entry.id, month,
  greatest(entry.enrolled_on,
    least(month::date + entry.payment_day, (month + interval '1 month')::date) - 1),
  entry.amount_krw, 'unpaid'
FROM roster_entries AS entry,
  generate_series(entry.next_invoice_month, now() AT TIME ZONE 'Asia/Seoul', interval '1 month') AS month
WHERE entry.amount_krw IS DISTINCT FROM 0
  AND NOT EXISTS (SELECT FROM roster_status_changes WHERE roster_entry_id = entry.id);

UPDATE roster_entries
SET next_invoice_month = date_trunc('month', now() AT TIME ZONE 'Asia/Seoul') + interval '1 month';

INSERT INTO invoices (account_id, roster_entry_id, month, due_on, start_date, end_date)
SELECT entry.account_id, entry.id, month, due_on, month, (month + interval '1 month')::date - 1
FROM legacy_invoices JOIN roster_entries AS entry ON entry.id = roster_entry_id;

INSERT INTO invoice_items (invoice_id, kind, amount_krw, created_at)
SELECT invoice.id, 'tuition', legacy.amount_krw, month::timestamp AT TIME ZONE 'Asia/Seoul'
FROM legacy_invoices AS legacy JOIN invoices AS invoice USING (roster_entry_id, month);

INSERT INTO invoice_items (invoice_id, kind, amount_krw, created_at)
SELECT invoice.id, 'waiver', -legacy.amount_krw, legacy.settled_at
FROM legacy_invoices AS legacy JOIN invoices AS invoice USING (roster_entry_id, month)
WHERE legacy.status = 'waived';

-- The method and the member were not recorded, and stay unknown.
INSERT INTO payments (account_id, invoice_id, kind, amount_krw, paid_on, receipt_number, receipt,
  created_at)
SELECT invoice.account_id, invoice.id, 'payment', legacy.amount_krw,
  legacy.settled_at AT TIME ZONE 'Asia/Seoul',
  row_number() OVER (PARTITION BY invoice.account_id ORDER BY legacy.settled_at, month),
  build_receipt(invoice.id), legacy.settled_at
FROM legacy_invoices AS legacy JOIN invoices AS invoice USING (roster_entry_id, month)
WHERE legacy.status = 'paid' AND legacy.amount_krw IS DISTINCT FROM 0
ORDER BY legacy.settled_at, month;

INSERT INTO billing_settings (account_id, last_receipt_number)
SELECT account_id, max(receipt_number) FROM payments GROUP BY account_id;

DROP TABLE legacy_invoices;
