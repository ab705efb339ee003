import sql, { empty } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import { decodeCursor, instantSortKeySchema, type PageQuery } from "../../../http/pagination.ts";
import type { Post } from "./schemas.ts";
import { filterVisiblePosts, selectPostColumns } from "./sqlFragments.ts";

export interface PostedAcademy {
  id: string;
  name: string;
  isOpen: boolean;
  /** Null for an unverified academy. */
  owner: { userId: string; accountId: string } | null;
}

interface NewPost {
  academyId: string;
  kind: "question" | "reply";
  authorId: string;
  text: string;
  parentPostId?: string;
  /** Set on the owner's reply. */
  accountId?: string;
}

export function findPostedAcademy(db: Database, academyId: string) {
  return queryOptionalRow<PostedAcademy>(
    db,
    sql`
      SELECT id, name, status = 'open' AS "isOpen",
        (SELECT json_build_object('userId', user_id, 'accountId', account_id)
          FROM academy_accounts AS account JOIN academy_members ON account_id = account.id
          WHERE academy_id = academies.id AND role = 'owner') AS owner
      FROM academies
      WHERE id = ${academyId} AND status <> 'unpublished'`,
  );
}

export function findThread(
  db: Database,
  postId: string,
  viewerId: string | null,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const replies = sql`
    SELECT ${selectPostColumns(viewerId)} FROM posts AS post
    WHERE post.parent_post_id = ${postId} AND ${filterVisiblePosts(viewerId)}
      ${sortKey ? sql`AND (post.created_at, post.id) > (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY post.created_at, post.id LIMIT ${limit + 1}`;
  return queryOptionalRow<
    Post & { academy: { id: string; name: string }; isAcademyOpen: boolean; replies: Post[] }
  >(
    db,
    sql`
      SELECT ${selectPostColumns(viewerId)},
        json_build_object('id', academy.id, 'name', academy.name) AS academy,
        academy.status = 'open' AS "isAcademyOpen",
        ${selectJsonArray(replies)} AS replies
      FROM posts AS post JOIN academies AS academy ON academy.id = post.academy_id
      WHERE post.id = ${postId} AND post.kind <> 'reply' AND academy.status <> 'unpublished'
        AND ${filterVisiblePosts(viewerId)}`,
  );
}

/** The lock prevents the post's deletion until the transaction ends. */
export function lockVisiblePost(db: Database, postId: string, viewerId: string | null) {
  return queryOptionalRow<{ academyId: string; kind: Post["kind"]; authorId: string | null }>(
    db,
    sql`
      SELECT academy_id AS "academyId", kind, author_id AS "authorId" FROM posts AS post
      WHERE id = ${postId} AND ${filterVisiblePosts(viewerId)} FOR KEY SHARE`,
  );
}

export function insertPost(db: Database, post: NewPost, now: Date) {
  const { academyId, kind, authorId, text, parentPostId = null, accountId = null } = post;
  return queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO posts
        (academy_id, kind, author_id, text, parent_post_id, account_id, created_at)
      VALUES (${academyId}, ${kind}, ${authorId}, ${text}, ${parentPostId},
        ${accountId}, ${now})
      RETURNING id`,
  );
}

/** The other authors of the thread's visible posts, except those who blocked `replyAuthorId`. */
export async function listReplyRecipientIds(db: Database, threadId: string, replyAuthorId: string) {
  const rows = await queryRows<{ userId: string }>(
    db,
    sql`
      SELECT author_id AS "userId" FROM posts
      WHERE (id = ${threadId} OR parent_post_id = ${threadId})
        AND hidden_at IS NULL AND author_id <> ${replyAuthorId}
      EXCEPT
      SELECT blocker_id FROM blocks WHERE blocked_id = ${replyAuthorId}`,
  );
  return rows.map((row) => row.userId);
}

export async function upsertWordFilterReport(db: Database, postId: string, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO post_reports (post_id, reason, created_at) VALUES (${postId}, 'wordFilter', ${now})
      ON CONFLICT (post_id) WHERE reason = 'wordFilter'
      DO UPDATE SET created_at = excluded.created_at, resolved_at = NULL`,
  );
}

/** Skips a hidden post: deleting a hidden review would let its author publish it again. */
export function deleteVisiblePost(db: Database, postId: string, authorId: string) {
  return queryOptionalRow<{ academyId: string }>(
    db,
    sql`
      DELETE FROM posts WHERE id = ${postId} AND author_id = ${authorId} AND hidden_at IS NULL
      RETURNING academy_id AS "academyId"`,
  );
}

/** Returns the academyId of each deleted post. */
export async function deletePostsByAuthor(db: Database, authorId: string): Promise<string[]> {
  // Waits for the author's uncommitted posts, which the DELETE would not see.
  await executeStatement(db, sql`SELECT FROM users WHERE id = ${authorId} FOR UPDATE`);
  const rows = await queryRows<{ academyId: string }>(
    db,
    sql`DELETE FROM posts WHERE author_id = ${authorId} RETURNING academy_id AS "academyId"`,
  );
  return rows.map((row) => row.academyId);
}

export async function hideOwnerReplies(db: Database, accountId: string, now: Date): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE posts SET hidden_at = ${now} WHERE account_id = ${accountId} AND hidden_at IS NULL`,
  );
}
