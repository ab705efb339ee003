import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { hasRows, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { IS_FAMILY_ITEM, IS_READ_BY_FAMILY } from "../inboxDelivery/sqlFragments.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import { matchEntriesInScope } from "../rosterEntries/sqlFragments.ts";
import type { Report, ReportSummary } from "./schemas.ts";

export interface ReportKey extends AccountScope {
  reportId: string;
}

const SUMMARY_COLUMNS = sql`
  report.id, entry.id AS "rosterEntryId", entry.name AS "studentName", period, report.status, revision,
  is_edited AS "isEdited", is_ai_draft AS "isAiDraft", is_model_pending AS "isModelPending",
  entry.child_id IS NOT NULL AS "isLinked",
  EXISTS (SELECT FROM inbox_items AS item WHERE report_id = report.id AND ${IS_READ_BY_FAMILY}) AS "isRead"`;

const REPORT_TABLES = sql`
  reports AS report JOIN roster_entries AS entry ON entry.id = report.roster_entry_id`;

function matchReportsInScope(scope: AccountScope): Sql {
  return sql`report.account_id = ${scope.accountId} AND ${matchEntriesInScope(scope)}`;
}

function selectSummaries(scope: AccountScope, condition: Sql): Sql {
  return sql`
    SELECT ${SUMMARY_COLUMNS} FROM ${REPORT_TABLES}
    WHERE ${matchReportsInScope(scope)} AND ${condition}`;
}

export function listPeriodReports(db: Database, scope: AccountScope, period: string) {
  const summaries = selectSummaries(scope, sql`period = ${period}`);
  return queryRows<ReportSummary>(
    db,
    sql`${summaries} ORDER BY report.status, entry.name COLLATE "C", entry.id`,
  );
}

/** Returns null when the entry is not on the roster. */
export function findStudentReports(db: Database, key: RosterEntryKey) {
  const summaries = selectSummaries(key, sql`entry.id = ${key.rosterEntryId}`);
  return queryOptionalRow<{ items: ReportSummary[] }>(
    db,
    sql`
      SELECT ${selectJsonArray(sql`${summaries} ORDER BY period DESC`)} AS items
      FROM roster_entries AS entry WHERE ${matchEntriesInScope(key)} AND id = ${key.rosterEntryId}`,
  );
}

export function lockReports(db: Database, scope: AccountScope, reportIds: string[]) {
  const summaries = selectSummaries(scope, sql`report.id = ANY (${reportIds})`);
  return queryRows<ReportSummary>(
    db,
    sql`${summaries} ORDER BY entry.id, period FOR KEY SHARE OF entry FOR UPDATE OF report`,
  );
}

export function findReport(db: Database, key: ReportKey) {
  return queryOptionalRow<Report>(
    db,
    sql`
      SELECT ${SUMMARY_COLUMNS}, body, figures, language,
        (SELECT corrected_at FROM inbox_items WHERE report_id = report.id) AS "correctedAt"
      FROM ${REPORT_TABLES}
      WHERE ${matchReportsInScope(key)} AND report.id = ${key.reportId}`,
  );
}

export function countSendableDrafts(db: Database, scope: AccountScope) {
  return queryRows<{ period: string; draftCount: number }>(
    db,
    sql`
      SELECT period, count(*) AS "draftCount" FROM ${REPORT_TABLES}
      WHERE ${matchReportsInScope(scope)} AND report.status = 'draft' AND entry.child_id IS NOT NULL
        AND NOT report.has_family_changed
      GROUP BY period
      ORDER BY period DESC`,
  );
}

/** What a report's text was written from. */
export interface ReportSource extends Pick<
  Report,
  "id" | "rosterEntryId" | "period" | "language" | "figures"
> {
  comments: string[];
}

export function listReportSources(db: Database, reportIds: string[]) {
  return queryRows<ReportSource>(
    db,
    sql`
      SELECT id, roster_entry_id AS "rosterEntryId", period, language, figures, comments
      FROM reports WHERE id = ANY (${reportIds})`,
  );
}

export function isReadableByLinkedFamily(db: Database, reportId: string): Promise<boolean> {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM inbox_items AS item JOIN roster_entries AS entry ON ${IS_FAMILY_ITEM}
      WHERE item.report_id = ${reportId} AND entry.child_id IS NOT NULL`,
  );
}
