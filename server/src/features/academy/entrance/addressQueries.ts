import sql from "sql-template-tag";
import { queryOptionalRow, queryRow, type Database } from "../../../db/query.ts";
import { ACADEMY_DONG_KEY } from "../../directory/regions/areaKeys.ts";
import type { Point } from "./schemas.ts";

export interface ListingPosition extends Point {
  precision: "entrance" | "building";
}

export function getListingLocation(db: Database, academyId: string) {
  return queryRow<{ sido: string; address: string; position: ListingPosition | null }>(
    db,
    sql`
      SELECT sido, address, CASE WHEN lat IS NOT NULL
        THEN json_build_object('lat', lat, 'lng', lng, 'precision', position_precision) END AS position
      FROM academies WHERE id = ${academyId}`,
  );
}

export function findBuildingPoint(db: Database, sido: string, buildingKey: string | null) {
  return queryOptionalRow<Point>(
    db,
    sql`SELECT lat, lng FROM building_positions WHERE sido = ${sido} AND building_key = ${buildingKey}`,
  );
}

/** The point in `regions`, else the mean of the dong's buildings. The one in `areas` includes entrances. */
export function findDongPoint(db: Database, academyId: string) {
  return queryOptionalRow<Point>(
    db,
    sql`
      SELECT coalesce(region.lat, buildings.lat) AS lat, coalesce(region.lng, buildings.lng) AS lng
      FROM academies AS academy
      LEFT JOIN regions AS region USING (sido, sigungu, dong)
      CROSS JOIN LATERAL (
        SELECT avg(neighbor.lat) AS lat, avg(neighbor.lng) AS lng
        FROM search_entries JOIN academies AS neighbor ON neighbor.id = academy_id
        WHERE dong_key = ${ACADEMY_DONG_KEY} AND neighbor.position_precision = 'building'
      ) AS buildings
      WHERE academy.id = ${academyId} AND academy.dong IS NOT NULL
        AND coalesce(region.lat, buildings.lat) IS NOT NULL`,
  );
}
