import sql, { empty, type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { matchKeysBefore } from "../../../db/keyset.ts";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import {
  createPage,
  decodeCursor,
  getCreationSortKey,
  instantSortKeySchema,
  type PageQuery,
} from "../../../http/pagination.ts";
import { GRADE_OBJECT } from "../grades/gradeQueries.ts";
import type { InboxKind } from "../inboxDelivery/schemas.ts";
import { IS_FAMILY_ITEM } from "../inboxDelivery/sqlFragments.ts";
import { JOIN_ENTRY_ACADEMY } from "../rosterEntries/sqlFragments.ts";
import type { InboxItem, UnreadCount } from "./schemas.ts";

/** A user, and the items that a request of that user covers. */
export interface InboxScope {
  userId: string;
  childIds: string[];
  kinds: InboxKind[];
  itemId?: string;
}

const ITEM_CONTENT = sql`
  CASE item.kind
    WHEN 'notice' THEN (
      SELECT json_build_object('title', title, 'body', body) FROM notices WHERE id = item.notice_id)
    WHEN 'grade' THEN (
      SELECT ${GRADE_OBJECT} FROM grades AS grade
      JOIN assessments AS assessment ON assessment.id = grade.assessment_id
      WHERE grade.id = item.grade_id)
    WHEN 'report' THEN (
      SELECT json_build_object('period', period, 'body', body, 'figures', figures, 'isAiDraft', is_ai_draft)
      FROM reports WHERE id = item.report_id)
  END`;

function matchItems({ kinds, itemId }: InboxScope): Sql {
  return sql`${IS_FAMILY_ITEM} AND item.kind = ANY (${kinds})
    ${itemId ? sql`AND item.id = ${itemId}` : empty}`;
}

function matchReadItems(userId: string): Sql {
  return sql`EXISTS (SELECT FROM inbox_reads WHERE user_id = ${userId} AND inbox_item_id = item.id)`;
}

export async function listInboxItems(
  db: Database,
  scope: InboxScope,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const rows = await queryRows<InboxItem>(
    db,
    sql`
      SELECT item.id, item.kind, child.id AS "childId", child.name AS "childName",
        academy.name AS "academyName", item.created_at AS "createdAt",
        item.corrected_at AS "correctedAt",
        EXISTS (SELECT FROM inbox_reads
          WHERE user_id = ${scope.userId} AND inbox_item_id = item.id AND is_opened) AS "isOpened",
        ${matchReadItems(scope.userId)} AS "isRead", ${ITEM_CONTENT} AS content
      FROM roster_entries AS entry
      JOIN children AS child ON child.id = entry.child_id
      ${JOIN_ENTRY_ACADEMY}
      CROSS JOIN LATERAL (
        SELECT * FROM inbox_items AS item
        WHERE ${matchItems(scope)}
          AND ${matchKeysBefore(sql`item.created_at, item.id`, sortKey)}
        ORDER BY item.created_at DESC, item.id DESC
        LIMIT ${limit + 1}
      ) AS item
      WHERE entry.child_id = ANY (${bindArray(scope.childIds)})
      ORDER BY item.created_at DESC, item.id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, getCreationSortKey);
}

export function countUnreadItems(db: Database, scope: InboxScope) {
  return queryRows<UnreadCount>(
    db,
    sql`
      SELECT entry.child_id AS "childId", count(*) AS "unreadCount"
      FROM roster_entries AS entry
      JOIN inbox_items AS item ON ${matchItems(scope)}
      WHERE entry.child_id = ANY (${bindArray(scope.childIds)}) AND NOT ${matchReadItems(scope.userId)}
      GROUP BY entry.child_id`,
  );
}

/** Matches `itemId` and the copies of its notice, which siblings each receive. */
function matchItemCopies(itemId: string): Sql {
  return sql`(item.id = ${itemId}
    OR item.notice_id = (SELECT notice_id FROM inbox_items WHERE id = ${itemId}))`;
}

/** Also marks the notifications that announced the items. Only `itemId` counts as opened. */
export async function markItemsRead(db: Database, { itemId, ...scope }: InboxScope): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH inserted AS (
        INSERT INTO inbox_reads (user_id, inbox_item_id, is_opened)
        SELECT ${scope.userId}, item.id, ${itemId !== undefined}
        FROM roster_entries AS entry
        JOIN inbox_items AS item ON ${matchItems(scope)}
        WHERE entry.child_id = ANY (${bindArray(scope.childIds)})
          ${itemId ? sql`AND ${matchItemCopies(itemId)}` : empty}
        ORDER BY item.id
        FOR KEY SHARE OF item
        ON CONFLICT (user_id, inbox_item_id) DO UPDATE SET is_opened = true WHERE excluded.is_opened
        RETURNING inbox_item_id
      )
      UPDATE notifications SET is_read = true FROM inserted
      WHERE user_id = ${scope.userId} AND NOT is_read AND record_id = inbox_item_id`,
  );
}
