import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { matchKeysBefore } from "../../../db/keyset.ts";
import {
  executeStatement,
  hasRows,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import {
  createPage,
  decodeCursor,
  instantSortKeySchema,
  type PageQuery,
} from "../../../http/pagination.ts";
import { IS_READ_BY_FAMILY } from "../inboxDelivery/sqlFragments.ts";
import { matchEntriesInScope } from "../rosterEntries/sqlFragments.ts";
import type { Notice, NoticeInput, NoticeSummary } from "./schemas.ts";

export interface NoticeKey extends AccountScope {
  noticeId: string;
}

const RECIPIENT_TABLES = sql`
  inbox_items AS item JOIN roster_entries AS entry ON entry.id = item.roster_entry_id`;

/** The FROM and WHERE clauses for the scope's recipients of the row aliased `notice`. */
function selectRecipientSource(scope: AccountScope): Sql {
  return sql`${RECIPIENT_TABLES} WHERE item.notice_id = notice.id AND ${matchEntriesInScope(scope)}`;
}

/** An instructor reads the notices that one of their students received. */
function matchNoticesInScope(scope: AccountScope): Sql {
  const isInAccount = sql`notice.account_id = ${scope.accountId}`;
  if (scope.classIds === null) return isInAccount;
  return sql`${isInAccount} AND EXISTS (SELECT FROM ${selectRecipientSource(scope)})`;
}

export function insertNotice(
  db: Database,
  accountId: string,
  { title, body }: NoticeInput,
  sentAt: Date,
) {
  return queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO notices (account_id, title, body, sent_at)
      VALUES (${accountId}, ${title}, ${body}, ${sentAt})
      RETURNING id`,
  );
}

export async function listNotices(db: Database, scope: AccountScope, { cursor, limit }: PageQuery) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const rows = await queryRows<NoticeSummary>(
    db,
    sql`
      SELECT notice.*, counts.*
      FROM (
        SELECT id, title, body, sent_at AS "sentAt" FROM notices AS notice
        WHERE ${matchNoticesInScope(scope)}
          AND ${matchKeysBefore(sql`sent_at, id`, sortKey)}
        ORDER BY sent_at DESC, id DESC
        LIMIT ${limit + 1}
      ) AS notice
      CROSS JOIN LATERAL (
        SELECT count(*) AS "recipientCount", count(*) FILTER (WHERE ${IS_READ_BY_FAMILY}) AS "readCount"
        FROM ${selectRecipientSource(scope)}
      ) AS counts
      ORDER BY "sentAt" DESC, id DESC`,
  );
  return createPage(rows, limit, (row) => [row.sentAt, row.id]);
}

function selectRecipientsOutsideScope(key: NoticeKey) {
  return sql`
    SELECT 1 FROM ${RECIPIENT_TABLES}
    WHERE item.notice_id = ${key.noticeId} AND entry.account_id = ${key.accountId}
      AND NOT ${matchEntriesInScope(key)}`;
}

export function findNotice(db: Database, key: NoticeKey): Promise<Notice | null> {
  const recipients = sql`
    SELECT entry.id AS "rosterEntryId", entry.name, entry.child_id IS NOT NULL AS "isLinked",
      ${IS_READ_BY_FAMILY} AS "isRead"
    FROM ${selectRecipientSource(key)}
    ORDER BY "isRead", name COLLATE "C"`;
  return queryOptionalRow<Notice>(
    db,
    sql`
      SELECT id, title, body, sent_at AS "sentAt", ${selectJsonArray(recipients)} AS recipients,
        EXISTS (${selectRecipientsOutsideScope(key)}) AS "isShared"
      FROM notices AS notice WHERE id = ${key.noticeId} AND ${matchNoticesInScope(key)}`,
  );
}

export function hasRecipientOutsideScope(db: Database, key: NoticeKey): Promise<boolean> {
  return hasRows(db, sql`${selectRecipientsOutsideScope(key)} LIMIT 1`);
}

/** Also deletes its notifications, which quote the title. */
export async function deleteNotice(
  db: Database,
  { accountId, noticeId }: NoticeKey,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH notice AS (
        DELETE FROM notices WHERE id = ${noticeId} AND account_id = ${accountId} RETURNING id
      )
      DELETE FROM notifications USING notice, inbox_items AS item
      WHERE academy_id = (SELECT academy_id FROM academy_accounts WHERE id = ${accountId})
        AND item.notice_id = notice.id AND record_id = item.id`,
  );
}
