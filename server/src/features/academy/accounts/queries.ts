import sql, { type Sql } from "sql-template-tag";
import { queryOptionalRow, queryRow, queryRows, type Database } from "../../../db/query.ts";

export interface NamedAccount {
  accountId: string;
  academyId: string;
  academyName: string;
}

export const NAMED_ACCOUNT_COLUMNS = sql`
  id AS "accountId", academy_id AS "academyId",
  (SELECT name FROM academies WHERE id = academy_id) AS "academyName"`;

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

/** Waits for the account's running writes, and blocks new ones until the transaction ends. */
export function findOpenAccountForUpdate(db: Database, academyId: string) {
  return queryOptionalRow<NamedAccount>(
    db,
    sql`
      SELECT ${NAMED_ACCOUNT_COLUMNS} FROM academy_accounts
      WHERE academy_id = ${academyId} AND closed_at IS NULL FOR NO KEY UPDATE`,
  );
}

export function getOwner(db: Database, accountId: string) {
  return queryRow<{ memberId: string; userId: string; displayName: string }>(
    db,
    sql`
      SELECT member.id AS "memberId", user_id AS "userId", display_name AS "displayName"
      FROM academy_members AS member JOIN users ON users.id = user_id
      WHERE account_id = ${accountId} AND member.role = 'owner'`,
  );
}

export function selectOwnerEmail(academyId: Sql): Sql {
  return sql`(
    SELECT email FROM academy_accounts AS account
    JOIN academy_members AS member ON member.account_id = account.id AND member.role = 'owner'
    JOIN users ON users.id = member.user_id
    WHERE account.academy_id = ${academyId})`;
}

export function listAccountSummaries(db: Database, nameText: string) {
  return queryRows<{
    accountId: string;
    academyId: string;
    name: string;
    address: string;
    owner: string | null;
    closedAt: string | null;
  }>(
    db,
    sql`
      SELECT academy.id AS "academyId", academy_accounts.id AS "accountId", name, address,
        CASE WHEN closed_at IS NULL THEN ${selectOwnerEmail(sql`academy.id`)} END AS owner,
        closed_at AS "closedAt"
      FROM academy_accounts JOIN academies AS academy ON academy.id = academy_id
      WHERE strpos(lower(name), lower(${nameText})) > 0 ORDER BY name, opened_at`,
  );
}

export function listLinkedChildren(db: Database, accountId: string) {
  return queryRows<{ childId: string }>(
    db,
    sql`
      SELECT child_id AS "childId" FROM roster_entries
      WHERE account_id = ${accountId} AND child_id IS NOT NULL`,
  );
}
