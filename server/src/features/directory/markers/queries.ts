import sql, { raw, type Sql } from "sql-template-tag";
import { queryUnpreparedRows, type Database } from "../../../db/query.ts";
import { matchBounds } from "../academies/distance.ts";
import { matchFilters, selectMonthlyTotal } from "../academies/searchFilters.ts";
import type { AreaLevel } from "../regions/areaKeys.ts";
import type { ClusterMarker, Marker, MarkerQuery } from "./schemas.ts";

/** Old city centers have a dong for every few blocks, and more bubbles than this do not fit. */
const MAX_DONG_MARKER_COUNT = 100;

/** Selects each area whose point is in view and that has a match, with its `match_count`. */
function selectVisibleAreas(level: AreaLevel, view: MarkerQuery, isMatch: Sql): Sql {
  const keyColumn = raw(`entry.${level}_key`);
  const visibleKeys = sql`
    SELECT area_key FROM areas WHERE level = ${level} AND ${matchBounds(sql`position`, view)}`;
  return sql`
    SELECT * FROM areas JOIN (
      SELECT ${keyColumn} AS area_key, count(*) AS match_count FROM search_entries AS entry
      WHERE ${keyColumn} = ANY(ARRAY(${visibleKeys})) AND ${isMatch}
      GROUP BY ${keyColumn}
    ) AS matches USING (area_key)`;
}

/** Returns one cluster for each area, largest first. */
export function listAreaClusters(db: Database, level: AreaLevel, query: MarkerQuery) {
  return queryUnpreparedRows<ClusterMarker>(
    db,
    sql`
      SELECT 'cluster' AS kind, lat, lng, match_count AS "academyCount",
        json_build_array(COALESCE(NULLIF(name, ''), NULLIF(sigungu, ''), sido)) AS "areaNames", bounds
      FROM (${selectVisibleAreas(level, query, matchFilters(query))}) AS area
      ORDER BY match_count DESC, area_key`,
  );
}

/** Returns one marker for each dong's academies that have no position, largest first. */
export function listDongMarkers(db: Database, query: MarkerQuery) {
  const isMatch = sql`entry.position IS NULL AND ${matchFilters(query)}`;
  return queryUnpreparedRows<Marker>(
    db,
    sql`
      SELECT 'dong' AS kind, lat, lng, match_count AS "academyCount", sido, sigungu, name AS dong
      FROM (${selectVisibleAreas("dong", query, isMatch)}) AS area
      WHERE name <> ''
      ORDER BY match_count DESC, area_key LIMIT ${MAX_DONG_MARKER_COUNT}`,
  );
}

/** One marker for each grid cell: its only academy, its only building, or a cluster. */
function selectCellMarkers(query: MarkerQuery, cellSizeDegrees: number): Sql {
  return sql`
    SELECT CASE
      WHEN count(*) = 1 THEN json_build_object(
        'kind', 'academy', 'lat', min(lat), 'lng', min(lng), 'academyCount', 1,
        'academyId', (array_agg(academy_id))[1],
        'name', (SELECT name FROM academies WHERE id = (array_agg(entry.academy_id))[1]),
        'monthlyTotalKRW', min(monthly_total_krw))
      WHEN min(lat) = max(lat) AND min(lng) = max(lng) THEN json_build_object(
        'kind', 'building', 'lat', min(lat), 'lng', min(lng), 'academyCount', count(*),
        'lowestMonthlyTotalKRW', min(monthly_total_krw))
      ELSE json_build_object(
        'kind', 'cluster', 'lat', avg(lat), 'lng', avg(lng), 'academyCount', count(*),
        'areaNames', '[]'::json,
        'bounds', json_build_object('south', min(lat), 'west', min(lng), 'north', max(lat), 'east', max(lng)))
    END AS marker
    FROM (
      SELECT academy_id, lat, lng, ${selectMonthlyTotal(query)} AS monthly_total_krw
      FROM search_entries AS entry
      WHERE ${matchBounds(sql`entry.position`, query)} AND ${matchFilters(query)}
    ) AS entry
    GROUP BY floor(lat / ${cellSizeDegrees}), floor(lng / ${cellSizeDegrees})`;
}

export async function listCellMarkers(
  db: Database,
  query: MarkerQuery,
  cellSizeDegrees: number,
): Promise<Marker[]> {
  const rows = await queryUnpreparedRows<{ marker: Marker }>(
    db,
    selectCellMarkers(query, cellSizeDegrees),
  );
  return rows.map((row) => row.marker);
}
