import sql from "sql-template-tag";
import { queryOptionalRow, type Database } from "../../../db/query.ts";

/** Returns null when the academy already has an open account. */
export function insertAccount(db: Database, academyId: string, now: Date) {
  return queryOptionalRow<{ accountId: string }>(
    db,
    sql`
      INSERT INTO academy_accounts (academy_id, opened_at) VALUES (${academyId}, ${now})
      ON CONFLICT DO NOTHING RETURNING id AS "accountId"`,
  );
}

export async function findOpenAccountId(db: Database, academyId: string): Promise<string | null> {
  const account = await queryOptionalRow<{ id: string }>(
    db,
    sql`SELECT id FROM academy_accounts WHERE academy_id = ${academyId} AND closed_at IS NULL`,
  );
  return account?.id ?? null;
}

export function findOpenAccountForShare(db: Database, accountId: string) {
  return queryOptionalRow<{ academyId: string }>(
    db,
    sql`
      SELECT academy_id AS "academyId" FROM academy_accounts
      WHERE id = ${accountId} AND closed_at IS NULL FOR SHARE`,
  );
}
