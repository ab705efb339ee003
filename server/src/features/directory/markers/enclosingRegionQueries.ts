import sql from "sql-template-tag";
import { queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { matchBounds } from "../academies/distance.ts";
import type { Bounds } from "../regions/schemas.ts";

/** A view with more academies than this is wide enough for its dongs' points to decide. */
const MAX_SAMPLED_ACADEMIES = 2000;

interface District {
  sido: string;
  /** Empty in a province without districts. */
  sigungu: string;
}

/** The districts that have an academy, or the point of a dong with academies, in `bounds`. */
export function listVisibleDistricts(db: Database, bounds: Bounds) {
  const isVisible = matchBounds(sql`position`, bounds);
  return queryRows<District>(
    db,
    sql`
      SELECT sido, sigungu FROM areas WHERE level = 'dong' AND academy_count > 0 AND ${isVisible}
      UNION
      SELECT sido, sigungu FROM areas WHERE area_key IN (
        SELECT dong_key FROM search_entries WHERE ${isVisible} LIMIT ${MAX_SAMPLED_ACADEMIES})`,
  );
}

/** The district of the academy or dong that is nearest to the center of `bounds`. */
export function findNearestDistrict(db: Database, bounds: Bounds) {
  const centerLat = (bounds.south + bounds.north) / 2;
  const centerLng = (bounds.west + bounds.east) / 2;
  const distance = sql`position <-> project_position(${centerLat}, ${centerLng})`;
  return queryOptionalRow<District>(
    db,
    sql`
      WITH nearest AS (
        (SELECT area_key, ${distance} AS distance FROM areas WHERE level = 'dong' ORDER BY distance LIMIT 1)
        UNION ALL
        (SELECT dong_key, ${distance} AS distance FROM search_entries ORDER BY distance LIMIT 1)
      )
      SELECT sido, sigungu FROM nearest JOIN areas USING (area_key)
      WHERE distance IS NOT NULL ORDER BY distance LIMIT 1`,
  );
}
