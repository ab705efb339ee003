import sql, { empty } from "sql-template-tag";
import { executeStatement, hasRows, queryRows, type Database } from "../../../db/query.ts";
import { matchKeyPrefix, type Area } from "./areaKeys.ts";
import type { Neighborhood, Region } from "./schemas.ts";

/** About half the width of an urban dong. */
const BOUNDS_MARGIN_DEGREES = 0.008;

export function listRegions(db: Database, parent: Area): Promise<Region[]> {
  return queryRows<Region>(
    db,
    sql`
      SELECT level, name, sido,
        CASE WHEN level <> 'sido' THEN sigungu END AS sigungu,
        CASE WHEN level = 'dong' THEN name END AS dong,
        academy_count AS "academyCount",
        CASE WHEN lat IS NOT NULL THEN json_build_object('lat', lat, 'lng', lng) END AS center,
        bounds
      FROM areas
      WHERE parent_key = ${parent.key} AND name <> '' AND academy_count > 0
      ORDER BY name COLLATE "C"`,
  );
}

export function isKnownNeighborhood(db: Database, { sido, sigungu, dong }: Neighborhood) {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM areas
      WHERE level = 'dong' AND sido = ${sido} AND sigungu = ${sigungu} AND name = ${dong}`,
  );
}

/**
 * Recomputes the point and bounds of the areas in `areaKeys`, or of all areas. A dong's point comes
 * from `regions`, else from its academies; a wider area's is the weighted mean of its dongs'.
 */
export async function refreshAreaPositions(db: Database, areaKeys?: string[]): Promise<void> {
  const lockedKeys = sql`
    SELECT area_key FROM areas ${areaKeys ? sql`WHERE area_key = ANY(${areaKeys})` : empty}
    ORDER BY area_key FOR NO KEY UPDATE`;
  // Percentiles keep remote islands out of a province's bounds.
  await executeStatement(
    db,
    sql`
      UPDATE areas SET (lat, lng, bounds) = (
        SELECT
          round((sum(lat * academy_count) / sum(academy_count))::numeric, 6),
          round((sum(lng * academy_count) / sum(academy_count))::numeric, 6),
          json_build_object(
            'south', (percentile_disc(0.02) WITHIN GROUP (ORDER BY lat) - ${BOUNDS_MARGIN_DEGREES})::real,
            'west', (percentile_disc(0.02) WITHIN GROUP (ORDER BY lng) - ${BOUNDS_MARGIN_DEGREES})::real,
            'north', (percentile_disc(0.98) WITHIN GROUP (ORDER BY lat) + ${BOUNDS_MARGIN_DEGREES})::real,
            'east', (percentile_disc(0.98) WITHIN GROUP (ORDER BY lng) + ${BOUNDS_MARGIN_DEGREES})::real
          )
        FROM (
          SELECT dong.academy_count,
            COALESCE(region.lat, dong.lat_sum / NULLIF(dong.position_count, 0)) AS lat,
            COALESCE(region.lng, dong.lng_sum / NULLIF(dong.position_count, 0)) AS lng
          FROM areas AS dong
          LEFT JOIN regions AS region
            ON (region.sido, region.sigungu, region.dong) = (dong.sido, dong.sigungu, dong.name)
          WHERE dong.level = 'dong' AND dong.academy_count > 0
            AND ${matchKeyPrefix(sql`dong.area_key`, sql`areas.area_key`)}
        ) AS dong_point
        WHERE lat IS NOT NULL
        HAVING count(*) > 0
      )
      WHERE area_key IN (${lockedKeys})`,
  );
}
