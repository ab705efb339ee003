import sql from "sql-template-tag";
import { queryOptionalRow, type Database } from "../../db/query.ts";
import type { Verification } from "./schemas.ts";

const VERIFICATION_COLUMNS = sql`
  academy_id AS "academyId", study_room AS "studyRoom",
  COALESCE((SELECT name FROM academies WHERE academies.id = academy_id), study_room ->> 'name')
    AS "academyName",
  business_no AS "businessNo", representative_name AS "representativeName",
  opening_date AS "openingDate", status, reason, operator_note AS "operatorNote",
  checked_at AS "checkedAt", created_at AS "createdAt"`;

export function findUserVerification(db: Database, userId: string) {
  return queryOptionalRow<Verification>(
    db,
    sql`SELECT ${VERIFICATION_COLUMNS} FROM verifications WHERE user_id = ${userId}`,
  );
}

export function findAcademyName(db: Database, academyId: string) {
  return queryOptionalRow<{ id: string; name: string }>(
    db,
    sql`SELECT id, name FROM academies WHERE id = ${academyId}`,
  );
}
