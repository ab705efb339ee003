import sql from "sql-template-tag";
import { queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { ACADEMY_DONG_KEY } from "../regions/areaKeys.ts";
import { getPriceKey } from "../searchIndex/representativePrices.ts";
import type { BuildingAcademy } from "./schemas.ts";

export function findPublishedAddress(db: Database, academyId: string) {
  return queryOptionalRow<{ address: string; dongKey: string }>(
    db,
    sql`
      SELECT academy.address, ${ACADEMY_DONG_KEY} AS "dongKey" FROM academies AS academy
      WHERE academy.id = ${academyId} AND academy.status <> 'unpublished'`,
  );
}

/** The dong's open academies whose address contains `addressPart`, in name order. */
export function listAcademiesByAddress(db: Database, dongKey: string, addressPart: string) {
  return queryRows<Omit<BuildingAcademy, "floor"> & { address: string }>(
    db,
    sql`
      SELECT academy.id, academy.name, academy.subjects, academy.address,
        entry.monthly_totals -> ${getPriceKey("any", "any")} AS "monthlyTotalKRW"
      FROM search_entries AS entry JOIN academies AS academy ON academy.id = entry.academy_id
      WHERE entry.dong_key = ${dongKey} AND strpos(academy.address, ${addressPart}) > 0
      ORDER BY entry.plain_name, academy.id`,
  );
}
