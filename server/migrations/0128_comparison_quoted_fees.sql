-- Up Migration

UPDATE comparisons
SET entries = (
  SELECT jsonb_agg('{"quotedFeeKRW": null}'::jsonb || entry ORDER BY column_number)
  FROM jsonb_array_elements(entries) WITH ORDINALITY AS element (entry, column_number)
)
WHERE entries <> '[]';
