import sql from "sql-template-tag";
import {
  executeStatement,
  queryCount,
  queryRow,
  queryRows,
  type Database,
} from "../../db/query.ts";
import type { WriteCounts } from "../ImportReport.ts";
import type { Position } from "../parsers/values.ts";
import { countUpsertedRows } from "../queries.ts";
import { UNKNOWN_DATE } from "../sourceDate.ts";

export interface BuildingPosition extends Position {
  sido: string;
  buildingKey: string;
  sourceDate: string;
}

/** The newest staged row of each building, and the last one among equal dates. */
const STAGED_BUILDINGS = sql`
  SELECT DISTINCT ON (building_key, sido) sido, building_key, lat, lng, source_date
  FROM staged_positions
  ORDER BY building_key, sido, source_date DESC, row_index DESC`;

export function listBuildingPositions(db: Database, sido: string, buildingKeys: string[]) {
  return queryRows<Position & { buildingKey: string }>(
    db,
    sql`SELECT building_key AS "buildingKey", lat, lng
        FROM building_positions
        WHERE sido = ${sido} AND building_key = ANY(${buildingKeys})`,
  );
}

export async function createStagingTable(db: Database): Promise<void> {
  await executeStatement(
    db,
    sql`CREATE TEMPORARY TABLE staged_positions (
          sido text COLLATE "C", building_key text COLLATE "C", lat float8, lng float8,
          source_date date, row_index serial
        ) ON COMMIT DROP`,
  );
}

export async function stagePositions(db: Database, positions: BuildingPosition[]): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO staged_positions (sido, building_key, lat, lng, source_date)
        SELECT * FROM jsonb_to_recordset(${JSON.stringify(positions)})
          AS incoming (sido text, "buildingKey" text, lat float8, lng float8, "sourceDate" date)`,
  );
}

/** Counts the stored buildings to which an undated staged row gives another position. */
export function countUndatedChanges(db: Database): Promise<number> {
  return queryCount(
    db,
    sql`SELECT count(*) FROM (${STAGED_BUILDINGS}) AS staged
        JOIN building_positions AS stored USING (sido, building_key)
        WHERE staged.source_date = ${UNKNOWN_DATE}
          AND (staged.lat, staged.lng) <> (stored.lat, stored.lng)`,
  );
}

export async function listStagedSidos(db: Database): Promise<string[]> {
  const rows = await queryRows<{ sido: string }>(
    db,
    sql`SELECT DISTINCT sido FROM staged_positions`,
  );
  return rows.map(({ sido }) => sido);
}

/** A stored position is replaced unless it is newer. */
export function upsertStagedPositions(db: Database) {
  return queryRow<WriteCounts>(
    db,
    countUpsertedRows(sql`
      INSERT INTO building_positions AS stored (sido, building_key, lat, lng, source_date)
      ${STAGED_BUILDINGS}
      ON CONFLICT (sido, building_key) DO UPDATE
      SET lat = excluded.lat, lng = excluded.lng, source_date = excluded.source_date
      WHERE stored.source_date <= excluded.source_date AND stored IS DISTINCT FROM excluded`),
  );
}
