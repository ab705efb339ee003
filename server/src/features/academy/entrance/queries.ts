import sql from "sql-template-tag";
import { executeStatement, queryRow, type Database } from "../../../db/query.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ACADEMY_DONG_KEY } from "../../directory/regions/areaKeys.ts";
import type { Entrance, Point } from "./schemas.ts";

interface EntranceRow extends Omit<Entrance, "code"> {
  academyId: string;
  nonce: string | null;
  issuedAt: string | null;
}

export function getEntranceRow(db: Database, accountId: string) {
  return queryRow<EntranceRow>(
    db,
    sql`
      SELECT academy.id AS "academyId", code.nonce, code.issued_at AS "issuedAt",
        CASE WHEN academy.lat IS NOT NULL
          THEN json_build_object('lat', academy.lat, 'lng', academy.lng) END AS position,
        CASE WHEN dong.lat IS NOT NULL
          THEN json_build_object('lat', dong.lat, 'lng', dong.lng) END AS "dongPosition"
      FROM academy_accounts AS account
      JOIN academies AS academy ON academy.id = account.academy_id
      LEFT JOIN entrance_codes AS code
        ON code.account_id = account.id AND academy.position_precision = 'entrance'
      LEFT JOIN areas AS dong ON dong.area_key = ${ACADEMY_DONG_KEY}
      WHERE account.id = ${accountId}`,
  );
}

/** Issues the first code. An existing code stays valid. */
export async function saveEntrancePosition(
  db: Database,
  { accountId, academyId }: AcademyMember,
  point: Point,
  now: Date,
) {
  await executeStatement(
    db,
    sql`
      WITH code AS (
        INSERT INTO entrance_codes (account_id, issued_at) VALUES (${accountId}, ${now})
        ON CONFLICT DO NOTHING
      )
      UPDATE academies
      SET lat = ${point.lat}, lng = ${point.lng}, position_precision = 'entrance', updated_at = ${now}
      WHERE id = ${academyId}`,
  );
}

/** Returns false when the academy has no code. */
export async function replaceNonce(db: Database, accountId: string, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`UPDATE entrance_codes SET nonce = DEFAULT, issued_at = ${now} WHERE account_id = ${accountId}`,
  );
  return rowCount === 1;
}

/** An open account has a code only while its listing has an entrance position. */
export async function deleteCodeWithoutEntrance(db: Database, accountId: string): Promise<void> {
  await executeStatement(
    db,
    sql`
      DELETE FROM entrance_codes USING academy_accounts AS account, academies AS academy
      WHERE account_id = ${accountId} AND account.id = account_id AND academy.id = academy_id
        AND position_precision IS DISTINCT FROM 'entrance'`,
  );
}
