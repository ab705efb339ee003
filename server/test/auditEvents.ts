import sql from "sql-template-tag";
import { queryRows } from "../src/db/query.ts";
import type { AuditEvent } from "../src/features/identity/audit/events.ts";
import type { TestApi } from "./testApi.ts";

export function listAuditEvents({ db }: TestApi, action: AuditEvent["action"]) {
  return queryRows(
    db,
    sql`
      SELECT account_id AS "accountId", actor_kind AS "actorKind", actor_user_id AS "actorUserId",
        actor_name AS "actorName", subject_id AS "subjectId", subject_name AS "subjectName", details,
        created_at AS "createdAt"
      FROM audit_events WHERE action = ${action} ORDER BY id`,
  );
}
