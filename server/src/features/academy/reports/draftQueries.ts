import sql from "sql-template-tag";
import { executeStatement, queryRow, queryRows, type Database } from "../../../db/query.ts";
import { shiftMonth } from "../../../time/seoulTime.ts";
import type { Grade } from "../grades/schemas.ts";
import { IS_FAMILY_ITEM } from "../inboxDelivery/sqlFragments.ts";
import type { DraftEdit, ReportRevision } from "./schemas.ts";
import type { ReportInput } from "./text/reportText.ts";

export type ReportGrade = Pick<Grade, "subject" | "date" | "score" | "max" | "comment">;

export interface NewDraft extends ReportInput {
  rosterEntryId: string;
  body: string;
}

/** Returns the grades that the family may read, of `period` and the month before, oldest first. */
export async function getGradesByEntryId(db: Database, rosterEntryIds: string[], period: string) {
  const startDate = `${shiftMonth(period, -1)}-01`;
  const endDate = `${shiftMonth(period, 1)}-01`;
  const rows = await queryRows<{ rosterEntryId: string; grades: ReportGrade[] }>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", json_agg(
        json_build_object('subject', subject, 'date', date, 'score', score, 'max', grades.max_score, 'comment', comment)
        ORDER BY date, assessments.id) AS grades
      FROM roster_entries AS entry
      JOIN inbox_items AS item ON ${IS_FAMILY_ITEM}
      JOIN grades ON grades.id = item.grade_id
      JOIN assessments ON assessments.id = assessment_id
      WHERE entry.id = ANY (${rosterEntryIds}) AND date >= ${startDate} AND date < ${endDate}
      GROUP BY entry.id`,
  );
  return new Map(rows.map((row) => [row.rosterEntryId, row.grades]));
}

/** Returns the drafts that were written. A sent report is never replaced. */
export function upsertDrafts(
  db: Database,
  accountId: string,
  drafts: NewDraft[],
  { overwritesEdits, isModelPending }: { overwritesEdits: boolean; isModelPending: boolean },
) {
  return queryRows<ReportRevision>(
    db,
    sql`
      INSERT INTO reports (account_id, roster_entry_id, period, language, figures, comments, body, is_model_pending)
      SELECT ${accountId}, "rosterEntryId", period, language, figures, comments, body, ${isModelPending}
      FROM jsonb_to_recordset(${JSON.stringify(drafts)}) AS draft (
        "rosterEntryId" uuid, period text, language text, figures jsonb, comments text[], body text)
      ON CONFLICT (roster_entry_id, period) DO UPDATE
      SET language = excluded.language, figures = excluded.figures, comments = excluded.comments,
        body = excluded.body, revision = reports.revision + 1, is_edited = false, is_ai_draft = false,
        is_model_pending = excluded.is_model_pending, has_family_changed = false
      WHERE reports.status = 'draft' AND (${overwritesEdits} OR NOT reports.is_edited)
      RETURNING id, revision`,
  );
}

/** An edit that started from the built-in text removes the label of a model text that it replaces. */
export function updateDraftBody(db: Database, reportId: string, { body, isAiDraft }: DraftEdit) {
  return queryRow<ReportRevision>(
    db,
    sql`
      UPDATE reports
      SET body = ${body}, revision = revision + 1, is_edited = true, is_model_pending = false,
        is_ai_draft = is_ai_draft AND ${isAiDraft}
      WHERE id = ${reportId}
      RETURNING id, revision`,
  );
}

export async function updateDraftFigures(
  db: Database,
  reportId: string,
  { figures, comments }: NewDraft,
) {
  await executeStatement(
    db,
    sql`UPDATE reports SET figures = ${JSON.stringify(figures)}, comments = ${comments} WHERE id = ${reportId}`,
  );
}

export async function markReportsSent(db: Database, reportIds: string[]): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE reports SET status = 'sent', is_model_pending = false WHERE id = ANY (${reportIds})`,
  );
}

export async function deleteReport(db: Database, reportId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM reports WHERE id = ${reportId}`);
}

/**
 * Call it when the entry is linked to a different family. An edited draft holds the director's own
 * text, so it is kept and marked. The other drafts are deleted.
 */
export async function invalidateDrafts(db: Database, rosterEntryId: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM reports WHERE roster_entry_id = ${rosterEntryId} AND status = 'draft' AND NOT is_edited`,
  );
  await executeStatement(
    db,
    sql`UPDATE reports SET has_family_changed = true WHERE roster_entry_id = ${rosterEntryId} AND status = 'draft'`,
  );
}

export async function listFamilyChangedReportIds(db: Database, reportIds: string[]) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`SELECT id FROM reports WHERE id = ANY (${reportIds}) AND has_family_changed`,
  );
  return rows.map(({ id }) => id);
}

export async function updateSentReport(
  db: Database,
  reportId: string,
  { body, figures, comments, isAiDraft }: NewDraft & DraftEdit,
) {
  await executeStatement(
    db,
    sql`
      UPDATE reports SET body = ${body}, figures = ${JSON.stringify(figures)}, comments = ${comments},
        is_ai_draft = ${isAiDraft}, revision = revision + 1
      WHERE id = ${reportId}`,
  );
}
