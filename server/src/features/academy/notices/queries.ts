import sql from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { matchKeysBefore } from "../../../db/keyset.ts";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import {
  createPage,
  decodeCursor,
  instantSortKeySchema,
  type PageQuery,
} from "../../../http/pagination.ts";
import { IS_READ_BY_FAMILY } from "../inboxDelivery/sqlFragments.ts";
import type { Notice, NoticeInput, NoticeSummary } from "./schemas.ts";

interface NoticeKey {
  academyId: string;
  noticeId: string;
}

export function insertNotice(
  db: Database,
  academyId: string,
  { title, body }: NoticeInput,
  sentAt: Date,
) {
  return queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO notices (academy_id, title, body, sent_at)
      VALUES (${academyId}, ${title}, ${body}, ${sentAt})
      RETURNING id`,
  );
}

export async function listNotices(db: Database, academyId: string, { cursor, limit }: PageQuery) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const rows = await queryRows<NoticeSummary>(
    db,
    sql`
      SELECT notice.*, counts.*
      FROM (
        SELECT id, title, body, sent_at AS "sentAt" FROM notices
        WHERE academy_id = ${academyId}
          AND ${matchKeysBefore(sql`sent_at, id`, sortKey)}
        ORDER BY sent_at DESC, id DESC
        LIMIT ${limit + 1}
      ) AS notice
      CROSS JOIN LATERAL (
        SELECT count(*) AS "recipientCount", count(*) FILTER (WHERE ${IS_READ_BY_FAMILY}) AS "readCount"
        FROM inbox_items AS item WHERE item.notice_id = notice.id
      ) AS counts
      ORDER BY "sentAt" DESC, id DESC`,
  );
  return createPage(rows, limit, (row) => [row.sentAt, row.id]);
}

export function findNotice(
  db: Database,
  { academyId, noticeId }: NoticeKey,
): Promise<Notice | null> {
  const recipients = sql`
    SELECT entry.id AS "rosterEntryId", entry.name, entry.child_id IS NOT NULL AS "isLinked",
      ${IS_READ_BY_FAMILY} AS "isRead"
    FROM inbox_items AS item
    JOIN roster_entries AS entry ON entry.id = item.roster_entry_id
    WHERE item.notice_id = notices.id
    ORDER BY "isRead", name COLLATE "C"`;
  return queryOptionalRow<Notice>(
    db,
    sql`
      SELECT id, title, body, sent_at AS "sentAt", ${selectJsonArray(recipients)} AS recipients
      FROM notices WHERE id = ${noticeId} AND academy_id = ${academyId}`,
  );
}

/** Also deletes its notifications, which quote the title. */
export async function deleteNotice(
  db: Database,
  { academyId, noticeId }: NoticeKey,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH notice AS (
        DELETE FROM notices WHERE id = ${noticeId} AND academy_id = ${academyId} RETURNING id
      )
      DELETE FROM notifications USING notice, inbox_items AS item
      WHERE notifications.academy_id = ${academyId} AND item.notice_id = notice.id AND record_id = item.id`,
  );
}
