import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AuditActor, AuditEvent, KioskActor } from "./events.ts";

/** Records who made each change and when. Call it in the transaction that makes the changes. */
export async function recordAuditEvents(
  { db, clock }: DatabaseContext,
  actor: AuditActor | KioskActor,
  events: AuditEvent[],
): Promise<void> {
  const userId = actor === "operator" ? null : actor.userId;
  const kioskName = actor !== "operator" && actor.userId === null ? actor.kioskName : null;
  await executeStatement(
    db,
    sql`
      INSERT INTO audit_events (account_id, action, actor_kind, actor_user_id, actor_name,
        subject_id, subject_name, details, created_at)
      SELECT "accountId", action, ${actor === "operator" ? "operator" : "user"}, actor.id,
        coalesce(member.name, actor.display_name, ${kioskName}),
        "subjectId", "subjectName", coalesce(details, '{}'), ${clock.now()}
      FROM jsonb_to_recordset(${JSON.stringify(events)}) AS event (
        "accountId" uuid, action text, "subjectId" uuid, "subjectName" text, details jsonb)
      LEFT JOIN users AS actor ON actor.id = ${userId}
      LEFT JOIN academy_members AS member ON member.account_id = "accountId" AND member.user_id = actor.id`,
  );
}

/** `recordAuditEvents` for one change. */
export function recordAuditEvent(
  context: DatabaseContext,
  actor: AuditActor | KioskActor,
  event: AuditEvent,
): Promise<void> {
  return recordAuditEvents(context, actor, [event]);
}

export function listOperatorEvents(db: Database, since: Date) {
  return queryRows<AuditEvent & { createdAt: string }>(
    db,
    sql`
      SELECT created_at AS "createdAt", action, subject_id AS "subjectId",
        subject_name AS "subjectName", details
      FROM audit_events WHERE actor_kind = 'operator' AND created_at >= ${since} ORDER BY id`,
  );
}
