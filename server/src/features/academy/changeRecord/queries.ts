import sql from "sql-template-tag";
import { z } from "zod";
import { matchKeysBefore } from "../../../db/keyset.ts";
import { queryRows, type Database } from "../../../db/query.ts";
import { createPage, decodeCursor, type PageQuery } from "../../../http/pagination.ts";
import type { AuditEvent } from "../../identity/audit/events.ts";

export interface StoredAuditEvent {
  id: string;
  action: AuditEvent["action"];
  actorName: string | null;
  subjectName: string;
  details: unknown;
  createdAt: string;
}

const sortKeySchema = z.tuple([z.string().regex(/^\d{1,18}$/)]);

/** Newest first. */
export async function listAuditEventPage(
  db: Database,
  accountId: string,
  actions: string[],
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await queryRows<StoredAuditEvent>(
    db,
    sql`
      SELECT event.id::text, action, actor_name AS "actorName",
        coalesce(subject_name, '') AS "subjectName", details, created_at AS "createdAt"
      FROM audit_events AS event
      WHERE account_id = ${accountId} AND action = ANY (${actions})
        AND ${matchKeysBefore(sql`event.id`, sortKey)}
      ORDER BY event.id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, ({ id }) => [id]);
}
