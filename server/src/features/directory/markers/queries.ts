import sql, { raw, type Sql } from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import { selectStoredGroups, sumMatches } from "../academies/countQueries.ts";
import {
  getGradeBandKeys,
  hasAreaCounts,
  matchFilters,
  matchNameTokens,
  matchSubjects,
  selectMonthlyTotal,
} from "../academies/searchFilters.ts";
import { getArea, type AreaLevel } from "../regions/areaKeys.ts";
import type { Bounds } from "../regions/schemas.ts";
import { MAX_MARKER_COUNT, type ClusterMarker, type Marker, type MarkerQuery } from "./schemas.ts";

export function matchView(position: Sql, { south, west, north, east }: Bounds): Sql {
  const view = sql`box(project_position(${south}, ${west}), project_position(${north}, ${east}))`;
  return sql`${position} <@ (SELECT ${view})`;
}

/** Selects the areas whose point is in view, with `match_count` and `match_position_count`. */
function selectVisibleAreas(level: AreaLevel, query: MarkerQuery): Sql {
  // A literal level lets a prepared statement use the partial index on dong positions.
  const areas = sql`
    SELECT * FROM areas
    WHERE level = ${raw(`'${level}'`)} AND ${matchView(sql`position`, query)}
      AND starts_with(area_key, ${getArea(query).key})`;

  if (hasAreaCounts(query)) {
    return sql`
      SELECT area.*, total.* FROM (${areas}) AS area, LATERAL (
        SELECT sum(academy_count) AS match_count, sum(position_count) AS match_position_count
        FROM area_counts
        WHERE area_key = area.area_key AND grade_band = ANY(${getGradeBandKeys(query)})
          AND ${matchSubjects(sql`subject_mask`, query.subject)}
      ) AS total`;
  }

  // Only a dong's marker needs match_position_count, which the stored groups lack.
  if (level !== "dong" && !query.nameQuery) {
    return sql`
      SELECT area.*, total.* FROM (${areas}) AS area, LATERAL (
        SELECT ${sumMatches(query)} AS match_count
        FROM (${selectStoredGroups(query, sql`area.area_key`)}) AS count_group
      ) AS total`;
  }

  const keyColumn = raw(`entry.${level}_key`);
  return sql`
    WITH area AS (${areas})
    SELECT * FROM area JOIN (
      SELECT ${keyColumn} AS area_key, count(*) AS match_count, count(entry.lat) AS match_position_count
      FROM search_entries AS entry
      WHERE ${keyColumn} IN (SELECT area_key FROM area) AND ${matchFilters(query)} AND ${matchNameTokens(query)}
      GROUP BY ${keyColumn}
    ) AS total USING (area_key)`;
}

/** Returns one cluster for each area, largest first. */
export function listAreaClusters(db: Database, level: AreaLevel, query: MarkerQuery) {
  return queryRows<ClusterMarker>(
    db,
    sql`
      SELECT 'cluster' AS kind, lat, lng, match_count AS "academyCount",
        json_build_array(COALESCE(NULLIF(name, ''), NULLIF(sigungu, ''), sido)) AS "areaNames", bounds
      FROM (${selectVisibleAreas(level, query)}) AS area
      WHERE match_count > 0
      ORDER BY match_count DESC, area_key`,
  );
}

function selectDongMarkers(query: MarkerQuery): Sql {
  return sql`
    SELECT json_build_object(
      'kind', 'dong', 'lat', lat, 'lng', lng, 'academyCount', match_count - match_position_count,
      'sido', sido, 'sigungu', sigungu, 'dong', name
    ) AS marker
    FROM (${selectVisibleAreas("dong", query)}) AS area
    WHERE match_count > match_position_count AND name <> ''`;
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
      WHERE ${matchView(sql`entry.position`, query)} AND ${matchFilters(query)}
    ) AS entry
    GROUP BY floor(lat / ${cellSizeDegrees}), floor(lng / ${cellSizeDegrees})`;
}

export async function listStreetMarkers(
  db: Database,
  query: MarkerQuery,
  cellSizeDegrees: number,
): Promise<Marker[]> {
  const rows = await queryRows<{ marker: Marker }>(
    db,
    sql`
      ${selectCellMarkers(query, cellSizeDegrees)} UNION ALL ${selectDongMarkers(query)}
      LIMIT ${MAX_MARKER_COUNT}`,
  );
  return rows.map((row) => row.marker);
}
