import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { matchEntriesInScope } from "../rosterEntries/sqlFragments.ts";
import type { RecordKey } from "./recordQueries.ts";
import type { AbsenceReport, AbsenceReportInput } from "./sessionSchemas.ts";

interface NewReport extends RecordKey, AbsenceReportInput {
  userId: string;
  childId: string;
}

function matchReport({ rosterEntryId, date, classSessionId }: RecordKey) {
  return sql`roster_entry_id = ${rosterEntryId} AND date = ${date} AND class_session_id = ${classSessionId}`;
}

/** Serializes a child's reports with each other and with the academies' decisions. */
export async function lockChildEntries(db: Database, childId: string) {
  await executeStatement(
    db,
    sql`SELECT FROM roster_entries WHERE child_id = ${childId} ORDER BY id FOR NO KEY UPDATE`,
  );
}

export async function insertReport(db: Database, report: NewReport, now: Date) {
  await executeStatement(
    db,
    sql`
      WITH report AS (
        INSERT INTO absence_reports (roster_entry_id, date, class_session_id, kind, reason, reported_at)
        VALUES (${report.rosterEntryId}, ${report.date}, ${report.classSessionId}, ${report.kind},
          ${report.reason}, ${now})
        RETURNING id
      )
      INSERT INTO absence_report_notes (report_id, user_id, child_id, note)
      SELECT id, ${report.userId}, ${report.childId}, ${report.note} FROM report`,
  );
}

export async function deleteReport(db: Database, key: RecordKey) {
  await executeStatement(db, sql`DELETE FROM absence_reports WHERE ${matchReport(key)}`);
}

export async function updateDecision(
  db: Database,
  key: RecordKey,
  decision: AbsenceReport["decision"],
) {
  await executeStatement(
    db,
    sql`UPDATE absence_reports SET decision = ${decision} WHERE ${matchReport(key)}`,
  );
}

export async function listReportedEntryIds(db: Database, scope: AccountScope, startDate: string) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM roster_entries AS entry
      WHERE ${matchEntriesInScope(scope)}
        AND EXISTS (SELECT FROM absence_reports WHERE roster_entry_id = entry.id AND date >= ${startDate})`,
  );
  return rows.map(({ id }) => id);
}
