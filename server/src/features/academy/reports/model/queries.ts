import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../../db/query.ts";
import { JOIN_ENTRY_ACADEMY } from "../../rosterEntries/sqlFragments.ts";
import type { ReportRevision } from "../schemas.ts";
import type { ReportInput } from "../text/reportText.ts";

/** Does not match a draft that the director has since edited, regenerated or sent. */
function matchPendingDraft({ id, revision }: ReportRevision) {
  return sql`reports.id = ${id} AND revision = ${revision} AND is_model_pending`;
}

export function findPendingDraft(db: Database, draft: ReportRevision) {
  return queryOptionalRow<ReportInput>(
    db,
    sql`
      SELECT academy.name AS "academyName", entry.name AS "studentName", period, language, figures, comments
      FROM reports
      JOIN roster_entries AS entry ON entry.id = reports.roster_entry_id
      ${JOIN_ENTRY_ACADEMY}
      WHERE ${matchPendingDraft(draft)}`,
  );
}

export async function saveModelBody(
  db: Database,
  draft: ReportRevision,
  body: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE reports
      SET body = ${body}, revision = revision + 1, is_ai_draft = true, is_model_pending = false
      WHERE ${matchPendingDraft(draft)}`,
  );
}

export async function keepBuiltInBody(db: Database, draft: ReportRevision): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE reports SET is_model_pending = false WHERE ${matchPendingDraft(draft)}`,
  );
}
