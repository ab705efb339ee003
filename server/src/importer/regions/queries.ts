import sql from "sql-template-tag";
import { executeStatement, queryRow, queryRows, type Database } from "../../db/query.ts";
import type { WriteCounts } from "../ImportReport.ts";
import { countUpsertedRows } from "../queries.ts";

export interface RegionName {
  sido: string;
  sigungu: string;
  dong: string;
}

export interface Region extends RegionName {
  code: string;
  lat?: number;
  lng?: number;
}

export function listRegionNames(db: Database) {
  return queryRows<RegionName>(db, sql`SELECT sido, sigungu, dong FROM regions ORDER BY code`);
}

/** Returns the number of current regions that were removed. */
export async function abolishRegions(db: Database, codes: string[]): Promise<number> {
  await executeStatement(
    db,
    sql`INSERT INTO abolished_regions (code) SELECT unnest(${codes}::text[]) ON CONFLICT DO NOTHING`,
  );
  return executeStatement(db, sql`DELETE FROM regions WHERE code = ANY(${codes})`);
}

/** A region without a point keeps its stored one. `regions` must have distinct codes. */
export async function upsertRegions(db: Database, regions: Region[]): Promise<WriteCounts> {
  const incoming = sql`
    SELECT DISTINCT ON (sido, sigungu, dong) *
    FROM jsonb_to_recordset(${JSON.stringify(regions)})
      AS region (code text, sido text, sigungu text, dong text, lat float8, lng float8)
    WHERE NOT EXISTS (SELECT FROM abolished_regions WHERE code = region.code)
    ORDER BY sido, sigungu, dong, code DESC`;

  // A dong gets a new code when its province or district is renamed.
  await executeStatement(
    db,
    sql`DELETE FROM regions AS stored USING (${incoming}) AS incoming
        WHERE (stored.sido, stored.sigungu, stored.dong)
              = (incoming.sido, incoming.sigungu, incoming.dong)
          AND stored.code <> incoming.code`,
  );
  return queryRow<WriteCounts>(
    db,
    countUpsertedRows(sql`
      INSERT INTO regions AS stored (code, sido, sigungu, dong, lat, lng) ${incoming}
      ON CONFLICT (code) DO UPDATE
      SET sido = excluded.sido, sigungu = excluded.sigungu, dong = excluded.dong,
          lat = coalesce(excluded.lat, stored.lat), lng = coalesce(excluded.lng, stored.lng)
      WHERE (stored.sido, stored.sigungu, stored.dong)
            <> (excluded.sido, excluded.sigungu, excluded.dong)
         OR (excluded.lat IS NOT NULL AND stored IS DISTINCT FROM excluded)`),
  );
}
