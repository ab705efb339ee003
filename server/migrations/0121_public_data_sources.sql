-- Up Migration

ALTER TABLE tuition_schedules ADD COLUMN instructor_count integer CHECK (instructor_count > 0);

-- The keys are only compared for equality, and a million of them index faster in byte order.
ALTER TABLE building_positions
  ALTER COLUMN sido TYPE text COLLATE "C",
  ALTER COLUMN building_key TYPE text COLLATE "C";

-- Incheon's districts before and after July 2026 now share their building keys.
WITH renamed AS (
  DELETE FROM building_positions
  USING (VALUES ('동구', '중구'), ('제물포구', '중구'), ('영종구', '중구'),
                ('서해구', '서구'), ('검단구', '서구'), ('남구', '미추홀구')) AS district (name, key_name)
  WHERE sido = '인천광역시' AND starts_with(building_key, name || '|')
  RETURNING sido, key_name || substr(building_key, length(name) + 1) AS building_key, lat, lng, source_date
)
INSERT INTO building_positions AS stored (sido, building_key, lat, lng, source_date)
SELECT DISTINCT ON (building_key) * FROM renamed ORDER BY building_key, source_date DESC
ON CONFLICT (sido, building_key) DO UPDATE
SET lat = excluded.lat, lng = excluded.lng, source_date = excluded.source_date
WHERE stored.source_date < excluded.source_date;
