import sql, { type Sql } from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { selectJsonArray, selectJsonRow } from "../../../db/jsonArray.ts";
import { matchKeysBefore } from "../../../db/keyset.ts";
import { decodeCursor, instantSortKeySchema, type PageQuery } from "../../../http/pagination.ts";
import { IS_POST_PUBLIC } from "../../academy/postCounts/queries.ts";

// Each fragment reads the innermost relation named `post`. A null `viewerId` is a guest.

/** With EXISTS, PostgreSQL ignores the page's LIMIT and may hash every guardian. */
const HAS_CHILD_ON_ROSTER = sql`(
  SELECT count(*) > 0 FROM guardians JOIN roster_entries USING (child_id)
  JOIN academy_accounts AS account ON account.id = roster_entries.account_id
  WHERE guardians.user_id = post.author_id AND account.academy_id = post.academy_id)`;

export function filterVisiblePosts(viewerId: string | null): Sql {
  if (viewerId === null) return IS_POST_PUBLIC;
  return sql`
    ${IS_POST_PUBLIC} AND NOT EXISTS (
      SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = post.author_id)`;
}

export function selectPostColumns(viewerId: string | null): Sql {
  return sql`
    post.id, post.kind, post.rating, post.text,
    (SELECT display_name FROM users WHERE id = post.author_id) AS "authorName",
    (post.author_id = ${viewerId}) IS TRUE AS "isOwn",
    EXISTS (SELECT FROM academy_accounts WHERE id = post.account_id AND closed_at IS NULL)
      AS "isByOwner",
    post.kind = 'review' AND ${HAS_CHILD_ON_ROSTER} AS "hasChildOnRoster",
    ${formatInstantColumn(sql`post.created_at`)} AS "createdAt",
    post.edited_at IS NOT NULL AS "isEdited"`;
}

/** A JSON array of up to `limit + 1` ThreadPreviewRows of the relation `academy`, newest first. */
export function selectThreadPreviews(
  kind: "review" | "question",
  viewerId: string | null,
  { cursor, limit }: PageQuery,
): Sql {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const threads = sql`
    SELECT ${selectPostColumns(viewerId)} FROM posts AS post
    WHERE post.academy_id = academy.id AND post.kind = ${kind} AND ${filterVisiblePosts(viewerId)}
      AND ${matchKeysBefore(sql`post.created_at, post.id`, sortKey)}
    ORDER BY post.created_at DESC, post.id DESC LIMIT ${limit + 1}`;
  const isVisibleReply = sql`post.parent_post_id = thread.id AND ${filterVisiblePosts(viewerId)}`;
  const topReply = sql`
    SELECT ${selectPostColumns(viewerId)} FROM posts AS post WHERE ${isVisibleReply}
    ORDER BY "isByOwner" DESC, post.created_at, post.id LIMIT 1`;
  return selectJsonArray(sql`
    SELECT thread.*, ${selectJsonRow(topReply)} AS "topReply",
      (SELECT count(*) FROM posts AS post WHERE ${isVisibleReply}) AS "replyCount"
    FROM (${threads}) AS thread ORDER BY "createdAt" DESC, id DESC`);
}

/** Selects the posts of the relation `academy` that post_counts includes and the viewer blocked. */
export function selectBlockedPosts(kind: "review" | "question", viewerId: string | null): Sql {
  const blockedIds = sql`ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId})`;
  return sql`
    SELECT post.rating FROM posts AS post
    WHERE post.academy_id = academy.id AND post.author_id = ANY (${blockedIds})
      AND post.kind = ${kind} AND ${IS_POST_PUBLIC}`;
}
