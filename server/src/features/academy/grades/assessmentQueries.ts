import sql from "sql-template-tag";
import { z } from "zod";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { matchKeysBefore } from "../../../db/keyset.ts";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import { dateSchema, idSchema } from "../../../domain/fields.ts";
import { createPage, decodeCursor, type PageQuery } from "../../../http/pagination.ts";
import type { AddressedRecord } from "../inboxDelivery/queries.ts";
import type { Assessment, AssessmentInput } from "./schemas.ts";

export interface AssessmentKey {
  academyId: string;
  assessmentId: string;
}

const sortKeySchema = z.tuple([dateSchema, idSchema]);

export async function listAssessments(
  db: Database,
  academyId: string,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const grades = sql`
    SELECT roster_entry_id AS "rosterEntryId", score, comment
    FROM grades WHERE assessment_id = assessments.id`;
  const rows = await queryRows<Assessment>(
    db,
    sql`
      SELECT id, title, subject, date, max_score AS max, ${selectJsonArray(grades)} AS grades
      FROM assessments
      WHERE academy_id = ${academyId} AND ${matchKeysBefore(sql`date, id`, sortKey)}
      ORDER BY date DESC, id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (row) => [row.date, row.id]);
}

/** Returns false when `assessmentId` belongs to another academy. */
export async function upsertAssessment(
  db: Database,
  { academyId, assessmentId }: AssessmentKey,
  { title, subject, date, max }: AssessmentInput,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO assessments (id, academy_id, title, subject, date, max_score)
      VALUES (${assessmentId}, ${academyId}, ${title}, ${subject}, ${date}, ${max})
      ON CONFLICT (id) DO UPDATE SET title = excluded.title, subject = excluded.subject,
        date = excluded.date, max_score = excluded.max_score
      WHERE assessments.academy_id = excluded.academy_id`,
  );
  return rowCount === 1;
}

/** Makes `grades` the assessment's only grades. Returns those that are in no inbox yet. */
export function replaceGrades(
  db: Database,
  { academyId, assessmentId }: AssessmentKey,
  { grades, max }: AssessmentInput,
) {
  return queryRows<AddressedRecord>(
    db,
    sql`
      WITH saved AS (
        INSERT INTO grades (academy_id, assessment_id, roster_entry_id, score, max_score, comment)
        SELECT ${academyId}, ${assessmentId}, "rosterEntryId", score, ${max}, comment
        FROM json_to_recordset(${JSON.stringify(grades)})
          AS grade ("rosterEntryId" uuid, score numeric, comment text)
        ON CONFLICT (assessment_id, roster_entry_id) DO UPDATE
          SET score = excluded.score, max_score = excluded.max_score, comment = excluded.comment
        RETURNING id, roster_entry_id
      ), deleted AS (
        DELETE FROM grades WHERE assessment_id = ${assessmentId} AND id NOT IN (SELECT id FROM saved)
      )
      SELECT id AS "recordId", roster_entry_id AS "rosterEntryId" FROM saved
      WHERE NOT EXISTS (SELECT FROM inbox_items WHERE grade_id = saved.id)`,
  );
}

export async function deleteAssessment(
  db: Database,
  { academyId, assessmentId }: AssessmentKey,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM assessments WHERE id = ${assessmentId} AND academy_id = ${academyId}`,
  );
}
