import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { type Database, executeStatement, queryOptionalRow, queryRow } from "../../../db/query.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { COURSE_COLUMNS } from "../../directory/academies/queries.ts";
import { selectLatestSlots } from "../classes/sqlFragments.ts";
import type { AcademyProfile, Listing } from "./schemas.ts";

const PROFILE_COLUMNS = sql`name, introduction, phone, subjects, grades, capacity`;

/** Each class with its newest timetable, and that timetable's start if it is after `today`. */
function selectClasses(accountId: string, today: string): Sql {
  const futureChangeDate = sql`
    SELECT max(change_date) FROM timetable_slots, unnest(ARRAY[from_date, until_date]) AS change_date
    WHERE class_id = classes.id AND isfinite(change_date) AND change_date > ${today}`;
  return sql`
    SELECT id, name, ${selectJsonArray(selectLatestSlots(sql`classes.id`))} AS slots,
      (${futureChangeDate}) AS "fromDate"
    FROM classes WHERE account_id = ${accountId} AND deleted_at IS NULL ORDER BY name COLLATE "C"`;
}

export function getListing(db: Database, { academyId, accountId }: AcademyMember, today: string) {
  const courses = sql`
    SELECT ${COURSE_COLUMNS} FROM courses AS course WHERE academy_id = academy.id ORDER BY sort_index`;
  const instructors = sql`
    SELECT id, name, subject FROM instructors WHERE academy_id = academy.id ORDER BY sort_index`;
  return queryRow<Listing>(
    db,
    sql`
      SELECT ${PROFILE_COLUMNS}, address, course_source AS "courseSource",
        (SELECT count(*) FROM favorites WHERE academy_id = academy.id) AS "favoriteCount",
        ${selectJsonArray(courses)} AS courses,
        ${selectJsonArray(instructors)} AS instructors,
        ${selectJsonArray(selectClasses(accountId, today))} AS classes
      FROM academies AS academy WHERE id = ${academyId}`,
  );
}

export function getAcademyProfileForUpdate(db: Database, academyId: string) {
  return queryRow<AcademyProfile>(
    db,
    sql`SELECT ${PROFILE_COLUMNS} FROM academies WHERE id = ${academyId} FOR NO KEY UPDATE`,
  );
}

export async function updateAcademyProfile(
  db: Database,
  academyId: string,
  profile: AcademyProfile,
  editedFields: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE academies SET introduction = ${profile.introduction},
        phone = ${profile.phone}, subjects = ${profile.subjects}, grades = ${profile.grades},
        capacity = ${profile.capacity},
        owner_edited_fields = ARRAY(
          SELECT DISTINCT unnest(owner_edited_fields || ${editedFields}::text[]) ORDER BY 1)
      WHERE id = ${academyId}`,
  );
}

export async function setUpdatedAt(db: Database, academyId: string, now: Date): Promise<void> {
  await executeStatement(db, sql`UPDATE academies SET updated_at = ${now} WHERE id = ${academyId}`);
}

export function findImportedListing(db: Database, academyId: string) {
  return queryOptionalRow<{ sido: string; registrationNumber: string }>(
    db,
    sql`
      SELECT sido, registration_number AS "registrationNumber" FROM academies
      WHERE id = ${academyId} AND source_id IS NOT NULL AND registration_number IS NOT NULL`,
  );
}

export async function eraseOwnerEdits(db: Database, academyId: string, now: Date): Promise<void> {
  const statements = [
    sql`
      UPDATE academies SET introduction = NULL, owner_edited_fields = '{}', updated_at = ${now},
        operator_edited_fields = ARRAY(
          SELECT unnest(operator_edited_fields) EXCEPT SELECT unnest(owner_edited_fields)),
        phone = CASE WHEN 'phone' = ANY(owner_edited_fields) THEN NULL ELSE phone END
      WHERE id = ${academyId}`,
    // A listing without public data is a study room, whose address is usually the owner's home.
    sql`
      UPDATE academies SET status = 'unpublished', address = '', registration_number = NULL
      WHERE id = ${academyId} AND source_id IS NULL`,
    sql`
      UPDATE academies SET lat = NULL, lng = NULL, position_precision = NULL
      WHERE id = ${academyId} AND position_precision = 'entrance'`,
    sql`
      WITH academy AS (
        UPDATE academies SET course_source = NULL, course_source_date = NULL
        WHERE id = ${academyId} AND course_source = 'owner' RETURNING id
      )
      DELETE FROM courses USING academy WHERE academy_id = academy.id`,
    sql`DELETE FROM instructors WHERE academy_id = ${academyId}`,
  ];
  for (const statement of statements) await executeStatement(db, statement);
}
