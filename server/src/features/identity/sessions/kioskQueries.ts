import sql from "sql-template-tag";
import { queryOptionalRow, type Database } from "../../../db/query.ts";

/** A device that may only check the students of one academy account in and out. */
export interface KioskSession {
  kioskId: string;
  accountId: string;
  academyName: string;
}

/** Like a user's session, this reads the academy domain's tables. */
export function findKioskByTokenHash(db: Database, tokenHash: Buffer) {
  return queryOptionalRow<KioskSession>(
    db,
    sql`
      SELECT kiosk.id AS "kioskId", account.id AS "accountId", academy.name AS "academyName"
      FROM kiosks AS kiosk
      JOIN academy_accounts AS account ON account.id = kiosk.account_id AND account.closed_at IS NULL
      JOIN academies AS academy ON academy.id = account.academy_id
      WHERE kiosk.token_hash = ${tokenHash}`,
  );
}
