-- Up Migration

-- An account without a row has the defaults.
CREATE TABLE billing_settings (
  account_id uuid PRIMARY KEY REFERENCES academy_accounts ON DELETE CASCADE,
  period_kind text NOT NULL DEFAULT 'calendarMonth'
    CHECK (period_kind IN ('calendarMonth', 'paymentDay')),
  -- { bankName, accountNumber, holderName }
  bank_account jsonb,
  is_auto_reminder_enabled boolean NOT NULL DEFAULT false,
  last_receipt_number integer NOT NULL DEFAULT 0
);

-- A fee applies from from_month until the entry's next row. Before its first row, an entry's fee is
-- roster_entries.amount_krw.
CREATE TABLE roster_fee_changes (
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  from_month date NOT NULL CHECK (extract(day FROM from_month) = 1),
  tuition_krw integer CHECK (tuition_krw >= 0),
  items jsonb NOT NULL CHECK (jsonb_typeof(items) = 'array'),
  PRIMARY KEY (roster_entry_id, from_month)
);
CREATE INDEX ON roster_entries (next_invoice_month);

-- The next migration moves these rows into the ledger.
CREATE TABLE legacy_invoices AS SELECT * FROM invoices;
DROP TABLE invoices;

CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL,
  roster_entry_id uuid NOT NULL,
  month date NOT NULL CHECK (extract(day FROM month) = 1),
  due_on date NOT NULL,
  -- The teaching period. Both dates are inclusive.
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),

  -- refresh_invoice_totals derives these six columns. The sums omit unknown amounts.
  billed_krw bigint NOT NULL DEFAULT 0 CHECK (billed_krw >= 0),
  received_krw bigint NOT NULL DEFAULT 0,
  refunded_krw bigint NOT NULL DEFAULT 0 CHECK (refunded_krw BETWEEN 0 AND received_krw),
  unknown_billed_count smallint NOT NULL DEFAULT 0,
  unknown_received_count smallint NOT NULL DEFAULT 0
    CHECK (unknown_received_count BETWEEN 0 AND unknown_billed_count),
  is_void boolean NOT NULL DEFAULT false,

  balance_krw bigint NOT NULL GENERATED ALWAYS AS (billed_krw - received_krw + refunded_krw) STORED,
  status text NOT NULL GENERATED ALWAYS AS (CASE
    WHEN unknown_billed_count > unknown_received_count THEN 'unpaid'
    WHEN billed_krw > received_krw - refunded_krw THEN 'unpaid'
    WHEN billed_krw < received_krw - refunded_krw THEN 'refundDue'
    WHEN billed_krw > 0 OR unknown_billed_count > 0 THEN 'paid'
    WHEN is_void THEN 'void'
    ELSE 'waived' END) STORED,

  UNIQUE (roster_entry_id, month),
  UNIQUE (id, account_id),
  FOREIGN KEY (account_id, roster_entry_id) REFERENCES roster_entries (account_id, id)
    ON DELETE CASCADE
);
CREATE INDEX ON invoices (account_id, month);
CREATE INDEX ON invoices (due_on) WHERE status = 'unpaid';

CREATE TABLE invoice_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_index bigint GENERATED ALWAYS AS IDENTITY,
  invoice_id uuid NOT NULL REFERENCES invoices ON DELETE CASCADE,
  kind text NOT NULL,
  label text,
  -- NULL is an unknown tuition, or the item that cancels one.
  amount_krw bigint CHECK (amount_krw IS NOT NULL OR kind IN ('tuition', 'waiver', 'void')),
  refund_due_on date CHECK ((refund_due_on IS NOT NULL) = (kind IN ('credit', 'void'))),
  created_at timestamptz NOT NULL,
  CHECK (CASE
    WHEN kind IN ('tuition', 'extra', 'charge', 'arrears') THEN amount_krw >= 0
    WHEN kind IN ('discount', 'proration', 'waiver', 'credit', 'void') THEN amount_krw <= 0
    ELSE false END),
  -- Deferrable, so that one statement can replace such an item.
  EXCLUDE (invoice_id WITH =, kind WITH =) WHERE (kind IN ('tuition', 'proration', 'credit'))
    DEFERRABLE
);
CREATE INDEX ON invoice_items (invoice_id);

-- A reversal repeats the kind of the row that it reverses, with the negated amount.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_index bigint GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('payment', 'refund')),
  -- NULL settles an unknown tuition.
  amount_krw integer CHECK (amount_krw IS NOT NULL OR kind = 'payment'),
  paid_on date NOT NULL,
  method text CHECK (method IN ('card', 'transfer', 'cash', 'other')),
  reversed_payment_id uuid UNIQUE,
  receipt_number integer,
  receipt jsonb,
  -- A copy, so that the ledger outlives the user.
  recorder_name text,
  created_at timestamptz NOT NULL,
  CHECK (CASE WHEN reversed_payment_id IS NULL THEN amount_krw > 0 ELSE amount_krw < 0 END),
  CHECK ((receipt_number IS NOT NULL) = (kind = 'payment' AND reversed_payment_id IS NULL)),
  CHECK ((receipt_number IS NULL) = (receipt IS NULL)),
  UNIQUE (account_id, receipt_number),
  UNIQUE (invoice_id, kind, id),
  -- No cascade: a roster entry with payments cannot be deleted.
  FOREIGN KEY (invoice_id, account_id) REFERENCES invoices (id, account_id),
  FOREIGN KEY (invoice_id, kind, reversed_payment_id) REFERENCES payments (invoice_id, kind, id)
);

CREATE FUNCTION refresh_invoice_totals(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- After this lock, the next statement sees the rows of a concurrent writer.
  PERFORM FROM invoices WHERE id = target_id FOR NO KEY UPDATE;
  UPDATE invoices
  SET (billed_krw, unknown_billed_count, is_void) = (
      SELECT coalesce(sum(amount_krw), 0),
        count(*) FILTER (WHERE amount_krw IS NULL AND kind = 'tuition')
          - count(*) FILTER (WHERE amount_krw IS NULL AND kind <> 'tuition'),
        coalesce(bool_or(kind = 'void'), false)
      FROM invoice_items WHERE invoice_id = target_id),
    (received_krw, refunded_krw, unknown_received_count) = (
      SELECT coalesce(sum(amount_krw) FILTER (WHERE kind = 'payment'), 0),
        coalesce(sum(amount_krw) FILTER (WHERE kind = 'refund'), 0),
        count(*) FILTER (WHERE amount_krw IS NULL AND reversed_payment_id IS NULL)
          - count(*) FILTER (WHERE amount_krw IS NULL AND reversed_payment_id IS NOT NULL)
      FROM payments WHERE invoice_id = target_id)
  WHERE id = target_id;
END $$;

CREATE FUNCTION apply_invoice_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_invoice_totals(coalesce(NEW.invoice_id, OLD.invoice_id));
  RETURN NULL;
END $$;

CREATE TRIGGER apply_invoice_item AFTER INSERT OR DELETE ON invoice_items
  FOR EACH ROW EXECUTE FUNCTION apply_invoice_item();

CREATE FUNCTION apply_payment() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  is_valid boolean;
BEGIN
  PERFORM refresh_invoice_totals(NEW.invoice_id);
  IF NEW.reversed_payment_id IS NOT NULL THEN
    SELECT -amount_krw IS NOT DISTINCT FROM NEW.amount_krw INTO is_valid
    FROM payments WHERE id = NEW.reversed_payment_id;
  ELSE
    SELECT NEW.amount_krw IS NULL
      OR CASE NEW.kind WHEN 'payment' THEN balance_krw >= 0 ELSE balance_krw <= 0 END INTO is_valid
    FROM invoices WHERE id = NEW.invoice_id;
  END IF;
  IF NOT is_valid THEN
    RAISE check_violation USING MESSAGE =
      format('amount_krw %s is invalid for a %s of invoice %s', NEW.amount_krw, NEW.kind, NEW.invoice_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER apply_payment AFTER INSERT ON payments
  FOR EACH ROW EXECUTE FUNCTION apply_payment();

CREATE FUNCTION reject_ledger_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = format('rows of %s are immutable', TG_TABLE_NAME);
END $$;

CREATE TRIGGER reject_update BEFORE UPDATE ON payments EXECUTE FUNCTION reject_ledger_update();
CREATE TRIGGER reject_update BEFORE UPDATE ON invoice_items EXECUTE FUNCTION reject_ledger_update();

-- What a receipt states. A payment stores the result, so a later edit or a new owner changes none.
CREATE FUNCTION build_receipt(target_id uuid) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'academyName', academy.name,
    'registrationNumber', academy.registration_number,
    'subjects', academy.subjects,
    'issuerName', (
      SELECT display_name FROM academy_members JOIN users ON users.id = user_id
      WHERE account_id = account.id AND academy_members.role = 'owner'),
    'studentName', entry.name,
    'birthDate', entry.birth_date,
    'items', ARRAY(
      SELECT jsonb_build_object('kind', kind, 'label', label, 'amountKRW', amount_krw)
      FROM invoice_items WHERE invoice_id = invoice.id ORDER BY sort_index))
  FROM invoices AS invoice
  JOIN roster_entries AS entry ON entry.id = invoice.roster_entry_id
  JOIN academy_accounts AS account ON account.id = invoice.account_id
  JOIN academies AS academy ON academy.id = account.academy_id
  WHERE invoice.id = target_id
$$;
