import sql from "sql-template-tag";
import { queryOptionalRow, queryRow, queryRows, type Database } from "../../../db/query.ts";
import { IS_FAMILY_ITEM } from "../inboxDelivery/sqlFragments.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import { JOIN_ENTRY_ACADEMY, matchEntriesInScope } from "../rosterEntries/sqlFragments.ts";
import type { Grade } from "./schemas.ts";

export const TREND_SCORE_COUNT = 6;
export const MAX_STUDENT_GRADE_COUNT = 100;

/** A Grade as JSON, from the rows `grade`, `assessment` and `academy`. */
export const GRADE_OBJECT = sql`
  json_build_object('id', grade.id, 'academyId', academy.id, 'academyName', academy.name,
    'title', assessment.title, 'subject', assessment.subject, 'date', assessment.date,
    'score', grade.score, 'max', grade.max_score, 'comment', grade.comment)`;

export function listRecentScores(db: Database, childId: string) {
  return queryRow<{ items: Grade[] }>(
    db,
    sql`
      SELECT coalesce(json_agg(content ORDER BY date DESC, recency_rank), '[]') AS items
      FROM (
        SELECT ${GRADE_OBJECT} AS content, assessment.date, row_number() OVER (
          PARTITION BY entry.id, assessment.subject
          ORDER BY assessment.date DESC, item.created_at DESC) AS recency_rank
        FROM roster_entries AS entry
        ${JOIN_ENTRY_ACADEMY}
        JOIN inbox_items AS item ON ${IS_FAMILY_ITEM}
        JOIN grades AS grade ON grade.id = item.grade_id
        JOIN assessments AS assessment ON assessment.id = grade.assessment_id
        WHERE entry.child_id = ${childId} AND grade.score IS NOT NULL
      ) AS ranked
      WHERE recency_rank <= ${TREND_SCORE_COUNT}`,
  );
}

/** Returns null when the entry is not on the roster. */
export function findStudentGrades(db: Database, key: RosterEntryKey) {
  return queryOptionalRow<{ items: Grade[] }>(
    db,
    sql`
      SELECT to_json(ARRAY(
        SELECT ${GRADE_OBJECT}
        FROM grades AS grade
        JOIN assessments AS assessment ON assessment.id = grade.assessment_id
        JOIN inbox_items AS item ON item.grade_id = grade.id
        WHERE grade.roster_entry_id = entry.id
        ORDER BY assessment.date DESC, item.created_at DESC
        LIMIT ${MAX_STUDENT_GRADE_COUNT}
      )) AS items
      FROM roster_entries AS entry
      ${JOIN_ENTRY_ACADEMY}
      WHERE ${matchEntriesInScope(key)} AND entry.id = ${key.rosterEntryId}`,
  );
}

export async function listGradeIds(db: Database, assessmentId: string, rosterEntryIds: string[]) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`SELECT id FROM grades WHERE assessment_id = ${assessmentId} AND roster_entry_id = ANY (${rosterEntryIds})`,
  );
  return rows.map(({ id }) => id);
}
