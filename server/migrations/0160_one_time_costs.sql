-- Up Migration

-- A cost of one month, apart from the history of the monthly fees.
CREATE TABLE one_time_costs (
  enrollment_id uuid NOT NULL REFERENCES enrollments ON DELETE CASCADE,
  id uuid NOT NULL,
  month text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  label text NOT NULL,
  amount_krw integer NOT NULL CHECK (amount_krw >= 0),
  is_discount boolean NOT NULL,
  PRIMARY KEY (enrollment_id, id)
);

-- A one-time item was charged in the first month of the list that held it.
CREATE TEMPORARY TABLE fee_periods AS
SELECT enrollment_id, month, items,
  to_jsonb(ARRAY(
    SELECT item - 'recurrence'
    FROM jsonb_array_elements(items) WITH ORDINALITY AS element (item, item_index)
    WHERE item ->> 'recurrence' = 'monthly' ORDER BY item_index)) AS monthly_items
FROM (
  SELECT id AS enrollment_id, start_month AS month, items FROM enrollments
  UNION ALL
  SELECT enrollment_id, month, items FROM fee_changes) AS period;

INSERT INTO one_time_costs (enrollment_id, id, month, label, amount_krw, is_discount)
SELECT enrollment_id, gen_random_uuid(), month, item ->> 'label', (item ->> 'amountKRW')::integer,
  (item ->> 'isDiscount')::boolean
FROM fee_periods, jsonb_array_elements(items) AS item
WHERE item ->> 'recurrence' = 'oneTime';

UPDATE enrollments SET items = monthly_items
FROM fee_periods WHERE enrollment_id = id AND month = start_month;

UPDATE fee_changes AS change SET items = monthly_items
FROM fee_periods AS period
WHERE period.enrollment_id = change.enrollment_id AND period.month = change.month;

-- A change that only added a one-time item would undo a raise that is later dated before it.
DELETE FROM fee_changes AS change
USING (
  SELECT *, lag(monthly_items) OVER (PARTITION BY enrollment_id ORDER BY month) AS previous_items
  FROM fee_periods) AS period
WHERE period.enrollment_id = change.enrollment_id AND period.month = change.month
  AND period.monthly_items = period.previous_items;

DROP TABLE fee_periods;
