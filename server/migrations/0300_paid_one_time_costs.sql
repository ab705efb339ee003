-- The month's one-time costs, less its one-time discounts, when it was marked as paid.
ALTER TABLE paid_months ADD COLUMN one_time_krw bigint NOT NULL DEFAULT 0;

UPDATE paid_months SET one_time_krw = costs.total_krw
FROM (
  SELECT enrollment_id, month,
    sum(CASE WHEN is_discount THEN -amount_krw ELSE amount_krw END) AS total_krw
  FROM one_time_costs GROUP BY enrollment_id, month
) AS costs
WHERE costs.enrollment_id = paid_months.enrollment_id AND costs.month = paid_months.month;
