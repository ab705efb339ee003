import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { IS_READ_BY_FAMILY } from "../inboxDelivery/sqlFragments.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import type { Report, ReportSummary } from "./schemas.ts";

export interface ReportKey {
  academyId: string;
  reportId: string;
}

const SUMMARY_COLUMNS = sql`
  report.id, entry.id AS "rosterEntryId", entry.name AS "studentName", period, report.status, revision,
  is_edited AS "isEdited", is_ai_draft AS "isAiDraft", is_model_pending AS "isModelPending",
  entry.child_id IS NOT NULL AS "isLinked",
  EXISTS (SELECT FROM inbox_items AS item WHERE report_id = report.id AND ${IS_READ_BY_FAMILY}) AS "isRead"`;

const REPORT_TABLES = sql`
  reports AS report JOIN roster_entries AS entry ON entry.id = report.roster_entry_id`;

function selectSummaries(academyId: string, condition: Sql): Sql {
  return sql`
    SELECT ${SUMMARY_COLUMNS} FROM ${REPORT_TABLES}
    WHERE report.academy_id = ${academyId} AND ${condition}`;
}

export function listPeriodReports(db: Database, academyId: string, period: string) {
  const summaries = selectSummaries(academyId, sql`period = ${period}`);
  return queryRows<ReportSummary>(
    db,
    sql`${summaries} ORDER BY report.status, entry.name COLLATE "C", entry.id`,
  );
}

/** Returns null when the entry is not on the roster. */
export function findStudentReports(db: Database, { academyId, rosterEntryId }: RosterEntryKey) {
  const summaries = selectSummaries(academyId, sql`entry.id = ${rosterEntryId}`);
  return queryOptionalRow<{ items: ReportSummary[] }>(
    db,
    sql`
      SELECT ${selectJsonArray(sql`${summaries} ORDER BY period DESC`)} AS items
      FROM roster_entries WHERE academy_id = ${academyId} AND id = ${rosterEntryId}`,
  );
}

export function lockReports(db: Database, academyId: string, reportIds: string[]) {
  const summaries = selectSummaries(academyId, sql`report.id = ANY (${reportIds})`);
  return queryRows<ReportSummary>(
    db,
    sql`${summaries} ORDER BY entry.id, period FOR KEY SHARE OF entry FOR UPDATE OF report`,
  );
}

export function findReport(db: Database, { academyId, reportId }: ReportKey) {
  return queryOptionalRow<Report>(
    db,
    sql`
      SELECT ${SUMMARY_COLUMNS}, body, figures, language FROM ${REPORT_TABLES}
      WHERE report.academy_id = ${academyId} AND report.id = ${reportId}`,
  );
}

export function countSendableDrafts(db: Database, academyId: string) {
  return queryRows<{ period: string; draftCount: number }>(
    db,
    sql`
      SELECT period, count(*) AS "draftCount" FROM ${REPORT_TABLES}
      WHERE report.academy_id = ${academyId} AND report.status = 'draft' AND entry.child_id IS NOT NULL
        AND NOT report.has_family_changed
      GROUP BY period
      ORDER BY period DESC`,
  );
}
