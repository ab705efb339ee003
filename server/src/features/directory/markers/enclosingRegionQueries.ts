import sql from "sql-template-tag";
import { queryRow, type Database } from "../../../db/query.ts";
import { matchBounds } from "../academies/distance.ts";
import type { Bounds } from "../regions/schemas.ts";
import type { EnclosingRegion } from "./schemas.ts";

/** A view with more academies than this is wide enough for its dongs' points to decide. */
const MAX_SAMPLED_ACADEMIES = 2000;

/** Uses the academies and dongs in `bounds`, or else the nearest academy or dong. */
export function getEnclosingRegion(db: Database, bounds: Bounds): Promise<EnclosingRegion> {
  const centerLat = (bounds.south + bounds.north) / 2;
  const centerLng = (bounds.west + bounds.east) / 2;
  const distance = sql`position <-> project_position(${centerLat}, ${centerLng})`;
  return queryRow<EnclosingRegion>(
    db,
    sql`
      WITH visible_dong AS (
        SELECT area_key FROM areas
        WHERE level = 'dong' AND academy_count > 0 AND ${matchBounds(sql`position`, bounds)}
        UNION
        (SELECT dong_key FROM search_entries WHERE ${matchBounds(sql`position`, bounds)}
          LIMIT ${MAX_SAMPLED_ACADEMIES})
      ), nearest_dong AS (
        SELECT area_key FROM (
          (SELECT area_key, ${distance} AS distance FROM areas WHERE level = 'dong' ORDER BY distance LIMIT 1)
          UNION ALL
          (SELECT dong_key, ${distance} AS distance FROM search_entries ORDER BY distance LIMIT 1)
        ) AS nearest
        WHERE distance IS NOT NULL AND NOT EXISTS (SELECT FROM visible_dong)
        ORDER BY distance LIMIT 1
      )
      SELECT
        CASE WHEN count(DISTINCT sido) = 1 THEN min(sido) END AS sido,
        CASE WHEN count(DISTINCT (sido, sigungu)) = 1 THEN NULLIF(min(sigungu), '') END AS sigungu
      FROM (TABLE visible_dong UNION ALL TABLE nearest_dong) AS dong
      JOIN areas USING (area_key)`,
  );
}
