import sql, { raw } from "sql-template-tag";
import {
  type Database,
  executeStatement,
  hasRows,
  queryOptionalRow,
  queryRow,
  queryRows,
} from "../../../db/query.ts";
import type { StudyRoom } from "./schemas.ts";

export interface RequestedAcademy {
  id: string;
  sourceId: string | null;
  name: string;
  sido: string;
  sigungu: string;
  status: "open" | "closed" | "unpublished";
  ownerEmail: string | null;
  hasRevokedOwner: boolean;
}

export function findAcademyName(db: Database, academyId: string) {
  return queryOptionalRow<{ id: string; name: string }>(
    db,
    sql`SELECT id, name FROM academies WHERE id = ${academyId}`,
  );
}

export function findRequestedAcademy(db: Database, academyId: string) {
  return queryOptionalRow<RequestedAcademy>(
    db,
    sql`
      SELECT id, source_id AS "sourceId", name, sido, sigungu, status,
        (SELECT email FROM academy_owners JOIN users ON users.id = user_id
          WHERE academy_id = academies.id) AS "ownerEmail",
        EXISTS (SELECT FROM revoked_listings WHERE academy_id = academies.id) AS "hasRevokedOwner"
      FROM academies WHERE id = ${academyId}`,
  );
}

/** Whether another listing of the district has the same name, ignoring spaces and case. */
export function hasDuplicateName(db: Database, academy: RequestedAcademy): Promise<boolean> {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM academies
      WHERE sido = ${academy.sido} AND sigungu = ${academy.sigungu} AND id <> ${academy.id}
        AND status <> 'unpublished'
        AND lower(replace(name, ' ', '')) = lower(replace(${academy.name}, ' ', ''))
      LIMIT 1`,
  );
}

export async function insertStudyRoom(db: Database, studyRoom: StudyRoom, now: Date) {
  const { name, sido, sigungu, dong, roadAddress, registrationNumber } = studyRoom;
  const address = [sido, sigungu, roadAddress].filter(Boolean).join(" ");
  const { id } = await queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO academies (type, name, sido, sigungu, dong, address, registration_number, updated_at)
      VALUES ('studyRoom', ${name}, ${sido}, ${sigungu}, ${dong}, ${address}, ${registrationNumber}, ${now})
      RETURNING id`,
  );
  return id;
}

/** Returns false when the academy already has an owner. */
export async function insertOwner(db: Database, academyId: string, userId: string, now: Date) {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO academy_owners (academy_id, user_id, verified_at)
      VALUES (${academyId}, ${userId}, ${now}) ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

export async function deleteOwner(db: Database, academyId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM academy_owners WHERE academy_id = ${academyId}`);
}

export async function insertRevokedListing(db: Database, academyId: string): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO revoked_listings VALUES (${academyId}) ON CONFLICT DO NOTHING`,
  );
}

/** Counts the academy's rows in each table whose foreign key cascades from academy_owners. */
export async function countPrivateRecords(db: Database, academyId: string) {
  const foreignKeys = await queryRows<{ tableName: string; columnName: string }>(
    db,
    sql`
      SELECT conrelid::regclass::text AS "tableName", quote_ident(attname) AS "columnName"
      FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
      WHERE confrelid = 'academy_owners'::regclass AND confdeltype = 'c'
      ORDER BY 1`,
  );
  const counts: { tableName: string; rowCount: number }[] = [];
  for (const { tableName, columnName } of foreignKeys) {
    const { rowCount } = await queryRow<{ rowCount: number }>(
      db,
      sql`SELECT count(*) AS "rowCount" FROM ${raw(tableName)} WHERE ${raw(columnName)} = ${academyId}`,
    );
    counts.push({ tableName, rowCount });
  }
  return counts;
}

export function findOwnedAcademy(db: Database, userId: string) {
  return queryOptionalRow<{ id: string; name: string }>(
    db,
    sql`
      SELECT academies.id, name FROM academy_owners JOIN academies ON academies.id = academy_id
      WHERE user_id = ${userId}`,
  );
}
