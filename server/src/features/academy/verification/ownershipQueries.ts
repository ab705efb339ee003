import sql, { type Sql } from "sql-template-tag";
import { type Database, hasRows, queryOptionalRow, queryRow } from "../../../db/query.ts";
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

export function selectOwnerEmail(academyId: Sql): Sql {
  return sql`(
    SELECT email FROM academy_accounts AS account
    JOIN academy_members AS member ON member.account_id = account.id AND member.role = 'owner'
    JOIN users ON users.id = member.user_id
    WHERE account.academy_id = ${academyId})`;
}

export function findRequestedAcademy(db: Database, academyId: string) {
  return queryOptionalRow<RequestedAcademy>(
    db,
    sql`
      SELECT id, source_id AS "sourceId", name, sido, sigungu, status,
        ${selectOwnerEmail(sql`academies.id`)} AS "ownerEmail",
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
