-- Up Migration

-- name_token_counts also counts the names that have each single letter or initial consonant.
INSERT INTO name_token_counts (token, academy_count)
SELECT letter, count(*)
FROM search_entries,
  LATERAL (SELECT DISTINCT string_to_table(search_name || name_initials, NULL) AS letter) AS letters
GROUP BY letter;
