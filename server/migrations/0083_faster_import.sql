-- Up Migration

-- An academy is closed or unpublished, never deleted, and these tables are derived from its row.
-- Checking the keys would take a tenth of the time to index the nationwide directory.
ALTER TABLE academy_prices DROP CONSTRAINT academy_prices_academy_id_fkey;
ALTER TABLE search_entries DROP CONSTRAINT search_entries_academy_id_fkey;

-- The server computes the initial consonants of a name.
DROP FUNCTION extract_initial_consonants;

CREATE FUNCTION sum_amounts(items jsonb) RETURNS bigint LANGUAGE sql IMMUTABLE
RETURN (SELECT COALESCE(sum((item -> 'amountKRW')::integer), 0) FROM jsonb_array_elements(items) AS item);

-- Most courses have no extras. Without a subquery this function is inlined, so it costs them no call.
CREATE OR REPLACE FUNCTION sum_extras(extras jsonb) RETURNS bigint LANGUAGE sql IMMUTABLE
RETURN CASE WHEN jsonb_array_length(extras) = 0 THEN 0 ELSE sum_amounts(extras) END;
