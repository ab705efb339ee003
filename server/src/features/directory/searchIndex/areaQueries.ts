import sql, { type Sql } from "sql-template-tag";
import { bindJson } from "../../../db/bindJson.ts";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import { matchKeyPrefix } from "../regions/areaKeys.ts";
import type { AreaRow } from "./indexRows.ts";

/** From a dong's point to its bounds. The maximum keeps one wrong position from widening the view. */
export const MIN_MARGIN_DEGREES = 0.008;
const MAX_MARGIN_DEGREES = 0.08;

/** Academies share their areas' rows, so one transaction at a time recomputes them. */
export async function lockAreas(db: Database): Promise<void> {
  await executeStatement(db, sql`SELECT pg_advisory_xact_lock(hashtext('search_index_areas'))`);
}

export async function upsertAreas(db: Database, rows: AreaRow[]): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO areas (area_key, level, name_keys)
      SELECT DISTINCT area_key, level, name_keys
      FROM jsonb_populate_recordset(NULL::areas, ${bindJson(rows)})
      ON CONFLICT (area_key) DO UPDATE SET name_keys = excluded.name_keys`,
  );
}

export async function listDongKeys(db: Database): Promise<string[]> {
  const rows = await queryRows<{ key: string }>(
    db,
    sql`SELECT area_key AS key FROM areas WHERE level = 'dong'`,
  );
  return rows.map((row) => row.key);
}

/** The `edge` of the entries, limited to between the two margins below `center`. */
function selectLowerBound(edge: Sql, center: Sql): Sql {
  return sql`GREATEST(LEAST(${edge}, ${center} - ${MIN_MARGIN_DEGREES}), ${center} - ${MAX_MARGIN_DEGREES})`;
}

function selectUpperBound(edge: Sql, center: Sql): Sql {
  return sql`LEAST(GREATEST(${edge}, ${center} + ${MIN_MARGIN_DEGREES}), ${center} + ${MAX_MARGIN_DEGREES})`;
}

/** A dong's point comes from `regions`, else from its academies. Its bounds contain them. */
export async function updateDongs(db: Database, dongKeys: string[]): Promise<void> {
  const entryTotals = sql`
    SELECT count(*), avg(lat) AS lat, avg(lng) AS lng,
      min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east
    FROM search_entries WHERE dong_key = areas.area_key`;
  const lat = sql`COALESCE(region.lat, entries.lat)`;
  const lng = sql`COALESCE(region.lng, entries.lng)`;
  const bounds = sql`json_build_object(
    'south', ${selectLowerBound(sql`south`, lat)}, 'west', ${selectLowerBound(sql`west`, lng)},
    'north', ${selectUpperBound(sql`north`, lat)}, 'east', ${selectUpperBound(sql`east`, lng)})`;
  await executeStatement(
    db,
    sql`
      UPDATE areas SET (academy_count, lat, lng, bounds) = (
        SELECT entries.count, ${lat}, ${lng}, ${bounds}
        FROM (${entryTotals}) AS entries
        LEFT JOIN regions AS region
          ON (region.sido, region.sigungu, region.dong) = (areas.sido, areas.sigungu, areas.name)
      )
      WHERE area_key = ANY(${dongKeys})`,
  );
}

/**
 * Sets each area's count, point and bounds from its dongs; a dong's only dong is itself. The point is
 * their weighted mean, and the percentiles keep remote islands out of a province's bounds.
 */
export async function updateAreasFromDongs(db: Database, areaKeys: string[]): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE areas SET (academy_count, lat, lng, bounds) = (
        SELECT COALESCE(sum(academy_count), 0),
          round((sum(lat * academy_count) / sum(academy_count) FILTER (WHERE lat IS NOT NULL))::numeric, 6),
          round((sum(lng * academy_count) / sum(academy_count) FILTER (WHERE lng IS NOT NULL))::numeric, 6),
          CASE WHEN count(lat) > 0 THEN json_build_object(
            'south', percentile_disc(0.02) WITHIN GROUP (ORDER BY (bounds ->> 'south')::float8),
            'west', percentile_disc(0.02) WITHIN GROUP (ORDER BY (bounds ->> 'west')::float8),
            'north', percentile_disc(0.98) WITHIN GROUP (ORDER BY (bounds ->> 'north')::float8),
            'east', percentile_disc(0.98) WITHIN GROUP (ORDER BY (bounds ->> 'east')::float8)
          ) END
        FROM areas AS dong
        WHERE dong.level = 'dong' AND dong.academy_count > 0
          AND ${matchKeyPrefix(sql`dong.area_key`, sql`areas.area_key`)}
      )
      WHERE area_key = ANY(${areaKeys})`,
  );
}

/** `areaKeys` must include the district of each dong in it. */
interface PriceScope {
  areaKeys: string[];
  subjects: string[];
}

function matchScope({ areaKeys, subjects }: PriceScope) {
  return sql`area_key = ANY(${areaKeys}) AND subject = ANY(${subjects})`;
}

/** Selects each price once for its district and once for its dong, with that `area_key` and `level`. */
function selectPricesByArea(scope: PriceScope) {
  return sql`
    SELECT area.*, price.*
    FROM academy_prices AS price,
      LATERAL (VALUES (sigungu_key, 'sigungu'), (dong_key, 'dong')) AS area (area_key, level)
    WHERE sigungu_key = ANY(${scope.areaKeys}) AND ${matchScope(scope)}`;
}

export async function replaceAverages(db: Database, scope: PriceScope): Promise<void> {
  await executeStatement(db, sql`DELETE FROM area_averages WHERE ${matchScope(scope)}`);
  await executeStatement(
    db,
    sql`
      INSERT INTO area_averages
        (area_key, level, subject, grade_band, basis, academy_count, average_krw, percentiles_krw)
      SELECT area_key, level, subject, grade_band, basis, count(*), avg(amount_krw),
        percentile_disc(ARRAY[0.05, 0.25, 0.75, 0.95]) WITHIN GROUP (ORDER BY amount_krw)
      FROM (${selectPricesByArea(scope)}) AS price,
        LATERAL (VALUES ('monthly', monthly_total_krw), ('hourly', hourly_rate_krw)) AS amount (basis, amount_krw)
      WHERE amount_krw IS NOT NULL
      GROUP BY area_key, subject, grade_band, basis, level`,
  );
}

export async function replacePriceRanges(db: Database, scope: PriceScope): Promise<void> {
  await executeStatement(db, sql`DELETE FROM area_price_ranges WHERE ${matchScope(scope)}`);
  await executeStatement(
    db,
    sql`
      INSERT INTO area_price_ranges
        (area_key, level, subject, grade_band, academy_type, academy_count, low_krw, high_krw)
      SELECT area_key, level, subject, grade_band, academy_type, count(*),
        percentile_disc(0.25) WITHIN GROUP (ORDER BY monthly_total_krw),
        percentile_disc(0.75) WITHIN GROUP (ORDER BY monthly_total_krw)
      FROM (${selectPricesByArea(scope)}) AS price
      GROUP BY area_key, subject, grade_band, academy_type, level`,
  );
}
