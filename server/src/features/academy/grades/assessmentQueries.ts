import sql, { empty, type Sql } from "sql-template-tag";
import { z } from "zod";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { matchKeysBefore } from "../../../db/keyset.ts";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { dateSchema, idSchema } from "../../../domain/fields.ts";
import { createPage, decodeCursor, type PageQuery } from "../../../http/pagination.ts";
import type { AddressedRecord } from "../inboxDelivery/queries.ts";
import { matchEntriesInScope } from "../rosterEntries/sqlFragments.ts";
import type { Assessment, AssessmentInput } from "./schemas.ts";

export interface AssessmentKey extends AccountScope {
  assessmentId: string;
}

const sortKeySchema = z.tuple([dateSchema, idSchema]);

const GRADE_TABLES = sql`grades JOIN roster_entries AS entry ON entry.id = grades.roster_entry_id`;

function matchSharedAssessments(scope: AccountScope): Sql {
  return sql`EXISTS (
    SELECT FROM ${GRADE_TABLES}
    WHERE assessment_id = assessments.id AND NOT ${matchEntriesInScope(scope)})`;
}

/** An instructor gets the assessments of their students, with only those students' grades. */
function selectAssessments(scope: AccountScope, condition: Sql): Sql {
  const grades = sql`
    SELECT roster_entry_id AS "rosterEntryId", score, comment
    FROM ${GRADE_TABLES} WHERE assessment_id = assessments.id AND ${matchEntriesInScope(scope)}`;
  return sql`
    SELECT id, title, subject, date, max_score AS max, ${selectJsonArray(grades)} AS grades,
      ${matchSharedAssessments(scope)} AS "isShared"
    FROM assessments
    WHERE account_id = ${scope.accountId} AND ${condition}
      ${scope.classIds ? sql`AND EXISTS (${grades})` : empty}`;
}

/** Serializes the writes of an assessment, including one that has no row yet. */
export async function lockAssessment(db: Database, { assessmentId }: AssessmentKey) {
  await executeStatement(
    db,
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${assessmentId}, 0))`,
  );
}

export function findAssessment(db: Database, key: AssessmentKey) {
  return queryOptionalRow<Assessment>(db, selectAssessments(key, sql`id = ${key.assessmentId}`));
}

export async function listAssessments(
  db: Database,
  scope: AccountScope,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await queryRows<Assessment>(
    db,
    sql`
      ${selectAssessments(scope, matchKeysBefore(sql`date, id`, sortKey))}
      ORDER BY date DESC, id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (row) => [row.date, row.id]);
}

/** Returns the assessment if it has a grade of a student outside the scope. */
export function findSharedAssessment(db: Database, key: AssessmentKey) {
  return queryOptionalRow<Omit<AssessmentInput, "grades">>(
    db,
    sql`
      SELECT title, subject, date, max_score AS max FROM assessments
      WHERE id = ${key.assessmentId} AND account_id = ${key.accountId} AND ${matchSharedAssessments(key)}`,
  );
}

/** Returns false when `assessmentId` belongs to another academy. */
export async function upsertAssessment(
  db: Database,
  { accountId, assessmentId }: AssessmentKey,
  { title, subject, date, max }: AssessmentInput,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO assessments (id, account_id, title, subject, date, max_score)
      VALUES (${assessmentId}, ${accountId}, ${title}, ${subject}, ${date}, ${max})
      ON CONFLICT (id) DO UPDATE SET title = excluded.title, subject = excluded.subject,
        date = excluded.date, max_score = excluded.max_score
      WHERE assessments.account_id = excluded.account_id`,
  );
  return rowCount === 1;
}

export async function upsertGrades(
  db: Database,
  { accountId, assessmentId }: AssessmentKey,
  { grades, max }: AssessmentInput,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO grades (account_id, assessment_id, roster_entry_id, score, max_score, comment)
      SELECT ${accountId}, ${assessmentId}, "rosterEntryId", score, ${max}, comment
      FROM json_to_recordset(${JSON.stringify(grades)})
        AS grade ("rosterEntryId" uuid, score numeric, comment text)
      ON CONFLICT (assessment_id, roster_entry_id) DO UPDATE
        SET score = excluded.score, max_score = excluded.max_score, comment = excluded.comment`,
  );
}

export async function deleteGrades(db: Database, assessmentId: string, rosterEntryIds: string[]) {
  await executeStatement(
    db,
    sql`DELETE FROM grades WHERE assessment_id = ${assessmentId} AND roster_entry_id = ANY (${rosterEntryIds})`,
  );
}

/** The grades of `rosterEntryIds` that are in no inbox. */
export function listUndeliveredGrades(
  db: Database,
  assessmentId: string,
  rosterEntryIds: string[],
) {
  return queryRows<AddressedRecord>(
    db,
    sql`
      SELECT id AS "recordId", roster_entry_id AS "rosterEntryId" FROM grades
      WHERE assessment_id = ${assessmentId} AND roster_entry_id = ANY (${rosterEntryIds})
        AND NOT EXISTS (SELECT FROM inbox_items WHERE grade_id = grades.id)`,
  );
}

export async function deleteAssessment(
  db: Database,
  { accountId, assessmentId }: AssessmentKey,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM assessments WHERE id = ${assessmentId} AND account_id = ${accountId}`,
  );
}
