import sql, { raw, type Sql } from "sql-template-tag";
import { queryUnpreparedRows, type Database } from "../../../db/query.ts";
import { matchBounds } from "../academies/distance.ts";
import { matchFilters, selectMonthlyTotal } from "../academies/searchFilters.ts";
import type { AreaLevel } from "../regions/areaKeys.ts";
import type { Bounds } from "../regions/schemas.ts";
import { MIN_MARGIN_DEGREES } from "../searchIndex/areaQueries.ts";
import type { ClusterMarker, Marker, MarkerQuery } from "./schemas.ts";

/** Old city centers have a dong for every few blocks, and more bubbles than this do not fit. */
const MAX_DONG_MARKER_COUNT = 100;

const AREA_NAMES = sql`json_build_array(COALESCE(NULLIF(name, ''), NULLIF(sigungu, ''), sido))`;

function selectVisibleKeys(level: AreaLevel, view: MarkerQuery): Sql {
  return sql`SELECT area_key FROM areas WHERE level = ${level} AND ${matchBounds(sql`position`, view)}`;
}

/** Selects each area whose point is in view and that has a match, with its `match_count`. */
function selectVisibleAreas(level: AreaLevel, view: MarkerQuery, isMatch: Sql): Sql {
  const keyColumn = raw(`entry.${level}_key`);
  return sql`
    SELECT * FROM areas JOIN (
      SELECT ${keyColumn} AS area_key, count(*) AS match_count FROM search_entries AS entry
      WHERE ${keyColumn} = ANY(ARRAY(${selectVisibleKeys(level, view)})) AND ${isMatch}
      GROUP BY ${keyColumn}
    ) AS matches USING (area_key)`;
}

/** Returns one cluster for each area, largest first. */
export function listAreaClusters(db: Database, level: AreaLevel, query: MarkerQuery) {
  return queryUnpreparedRows<ClusterMarker>(
    db,
    sql`
      SELECT 'cluster' AS kind, lat, lng, match_count AS "academyCount",
        ${AREA_NAMES} AS "areaNames", bounds
      FROM (${selectVisibleAreas(level, query, matchFilters(query))}) AS area
      ORDER BY match_count DESC, area_key`,
  );
}

/**
 * Returns one cluster for each dong's matches in view, largest first. It lies at their mean position,
 * because a rural dong's point can be kilometers away, and its bounds are narrow enough to show pins.
 */
export function listDongClusters(db: Database, query: MarkerQuery) {
  return queryUnpreparedRows<ClusterMarker>(
    db,
    sql`
      WITH matches AS (
        SELECT dong_key AS area_key, count(*) AS match_count, avg(lat) AS lat, avg(lng) AS lng
        FROM search_entries AS entry
        WHERE ${matchFilters(query)} AND (${matchBounds(sql`entry.position`, query)}
          OR entry.position IS NULL AND dong_key = ANY(ARRAY(${selectVisibleKeys("dong", query)})))
        GROUP BY dong_key
      )
      SELECT 'cluster' AS kind, center.lat, center.lng, match_count AS "academyCount",
        ${AREA_NAMES} AS "areaNames",
        json_build_object(
          'south', center.lat - ${MIN_MARGIN_DEGREES}, 'west', center.lng - ${MIN_MARGIN_DEGREES},
          'north', center.lat + ${MIN_MARGIN_DEGREES}, 'east', center.lng + ${MIN_MARGIN_DEGREES}
        ) AS bounds
      FROM matches JOIN areas USING (area_key),
        LATERAL (SELECT COALESCE(matches.lat, areas.lat), COALESCE(matches.lng, areas.lng)) AS center (lat, lng)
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

/** The matches in one cell: their bounds and their mean position. */
export interface GridCell extends Bounds {
  lat: number;
  lng: number;
  academyCount: number;
  lowestMonthlyTotalKRW: number | null;
  /** Null unless academyCount is 1. */
  academy: { academyId: string; name: string } | null;
}

export function listGridCells(db: Database, query: MarkerQuery, cellSizeDegrees: number) {
  return queryUnpreparedRows<GridCell>(
    db,
    sql`
      SELECT avg(lat) AS lat, avg(lng) AS lng,
        min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east,
        count(*) AS "academyCount", min(${selectMonthlyTotal(query)}) AS "lowestMonthlyTotalKRW",
        CASE WHEN count(*) = 1 THEN (
          SELECT json_build_object('academyId', id, 'name', name)
          FROM academies WHERE id = (array_agg(entry.academy_id))[1]
        ) END AS academy
      FROM search_entries AS entry
      WHERE ${matchBounds(sql`entry.position`, query)} AND ${matchFilters(query)}
      GROUP BY floor(entry.lat / ${cellSizeDegrees}), floor(entry.lng / ${cellSizeDegrees})`,
  );
}
