import sql from "sql-template-tag";
import { hasRows, queryRows, type Database } from "../../../db/query.ts";
import { getArea, type Area } from "./areaKeys.ts";
import type { Neighborhood, Region } from "./schemas.ts";

const REGION_COLUMNS = sql`
  level, name, sido,
  CASE WHEN level <> 'sido' THEN sigungu END AS sigungu,
  CASE WHEN level = 'dong' THEN name END AS dong,
  academy_count AS "academyCount",
  CASE WHEN lat IS NOT NULL THEN json_build_object('lat', lat, 'lng', lng) END AS center,
  bounds`;

export function listRegions(db: Database, parent: Area): Promise<Region[]> {
  return queryRows<Region>(
    db,
    sql`
      SELECT ${REGION_COLUMNS} FROM areas
      WHERE parent_key = ${parent.key} AND name <> '' AND academy_count > 0
      ORDER BY name COLLATE "C"`,
  );
}

/** The largest regions with a word in their name that starts with one of `textKeys`. */
export function listRegionsByTextKeys(db: Database, textKeys: string[]): Promise<Region[]> {
  const patterns = textKeys.map((key) => `% ${key}%`);
  return queryRows<Region>(
    db,
    sql`
      SELECT ${REGION_COLUMNS} FROM areas
      WHERE name_keys LIKE ANY(${patterns}) AND academy_count > 0
      ORDER BY academy_count DESC, area_key LIMIT 30`,
  );
}

export function isKnownNeighborhood(db: Database, neighborhood: Neighborhood) {
  return hasRows(db, sql`SELECT 1 FROM areas WHERE area_key = ${getArea(neighborhood).key}`);
}
