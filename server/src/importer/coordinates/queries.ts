import sql from "sql-template-tag";
import { queryRow, queryRows, type Database } from "../../db/query.ts";
import type { WriteCounts } from "../ImportReport.ts";
import type { Position } from "../parsers/values.ts";
import { countUpsertedRows } from "../queries.ts";

export interface BuildingPosition extends Position {
  sido: string;
  buildingKey: string;
  sourceDate: string;
}

export function listBuildingPositions(db: Database, sido: string) {
  return queryRows<Position & { buildingKey: string }>(
    db,
    sql`SELECT building_key AS "buildingKey", lat, lng
        FROM building_positions
        WHERE sido = ${sido}`,
  );
}

/** A stored position is replaced unless it is newer. */
export function upsertBuildingPositions(db: Database, positions: BuildingPosition[]) {
  return queryRow<WriteCounts>(
    db,
    countUpsertedRows(sql`
      INSERT INTO building_positions AS stored (sido, building_key, lat, lng, source_date)
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(positions)})
        AS incoming (sido text, "buildingKey" text, lat float8, lng float8, "sourceDate" date)
      ON CONFLICT (sido, building_key) DO UPDATE
      SET lat = excluded.lat, lng = excluded.lng, source_date = excluded.source_date
      WHERE stored.source_date <= excluded.source_date AND stored IS DISTINCT FROM excluded`),
  );
}
