import sql, { type Sql } from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { Post } from "../posts/schemas.ts";
import type { PostReportReason } from "./schemas.ts";

interface PostReport {
  postId: string;
  reporterId: string;
  reason: PostReportReason;
}

export type StoredReportReason = PostReportReason | "wordFilter";

interface ModeratedPost extends Pick<Post, "kind" | "rating" | "text"> {
  postId: string;
  academyName: string;
  authorEmail: string | null;
  hiddenAt: string | null;
  decisionDueAt: string | null;
  firstReportedAt: string | null;
  reasons: StoredReportReason[];
}

export interface LockedPost {
  academyId: string;
  academyName: string;
  authorId: string | null;
  hiddenAt: string | null;
  decisionDueAt: string | null;
}

/** A repeated report reopens a resolved one only if the post was edited since. */
export async function upsertPostReport(db: Database, report: PostReport, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO post_reports (post_id, reporter_id, reason, created_at)
      VALUES (${report.postId}, ${report.reporterId}, ${report.reason}, ${now})
      ON CONFLICT (post_id, reporter_id) DO UPDATE
      SET reason = excluded.reason, created_at = excluded.created_at, resolved_at = NULL
      WHERE post_reports.resolved_at < (SELECT edited_at FROM posts WHERE id = excluded.post_id)`,
  );
}

/** The reports of the relation `posts` that are unresolved, or that its current hiding resolved. */
const CURRENT_REPORTS = sql`
  post_reports WHERE post_id = posts.id AND (resolved_at IS NULL OR resolved_at >= hidden_at)`;

function listPosts(db: Database, condition: Sql) {
  return queryRows<ModeratedPost>(
    db,
    sql`
      SELECT posts.id AS "postId", kind, rating, text, academies.name AS "academyName",
        users.email AS "authorEmail", hidden_at AS "hiddenAt", decision_due_at AS "decisionDueAt",
        (SELECT min(created_at) FROM ${CURRENT_REPORTS}) AS "firstReportedAt",
        ARRAY(SELECT reason FROM ${CURRENT_REPORTS} ORDER BY reason) AS reasons
      FROM posts JOIN academies ON academies.id = academy_id LEFT JOIN users ON users.id = author_id
      WHERE ${condition}
      ORDER BY "hiddenAt", "firstReportedAt", posts.created_at`,
  );
}

/** Lists the posts that have an unresolved report, or the hidden posts, oldest first. */
export function listModeratedPosts(db: Database, status: "reported" | "hidden") {
  return listPosts(
    db,
    status === "hidden"
      ? sql`hidden_at IS NOT NULL`
      : sql`posts.id IN (SELECT post_id FROM post_reports WHERE resolved_at IS NULL)`,
  );
}

export function listPostsDueBy(db: Database, cutoff: Date) {
  return listPosts(db, sql`decision_due_at <= ${cutoff}`);
}

/** Lists the posts that contain `searchText`, or whose author has it as their mail address. */
export function searchPosts(db: Database, searchText: string) {
  return listPosts(db, sql`strpos(text, ${searchText}) > 0 OR users.email = lower(${searchText})`);
}

export function resolvePostReports(db: Database, postId: string, now: Date) {
  return queryRows<{ reporterId: string | null; reason: StoredReportReason }>(
    db,
    sql`
      UPDATE post_reports SET resolved_at = ${now} WHERE post_id = ${postId} AND resolved_at IS NULL
      RETURNING reporter_id AS "reporterId", reason`,
  );
}

/** The reports that the post's current hiding resolved. */
export function listHidingReports(db: Database, postId: string) {
  return queryRows<{ reporterId: string | null }>(
    db,
    sql`
      SELECT reporter_id AS "reporterId" FROM post_reports JOIN posts ON posts.id = post_id
      WHERE post_id = ${postId} AND resolved_at >= hidden_at`,
  );
}

export function findPostForUpdate(db: Database, postId: string) {
  return queryOptionalRow<LockedPost>(
    db,
    sql`
      SELECT academy_id AS "academyId", academies.name AS "academyName", author_id AS "authorId",
        hidden_at AS "hiddenAt", decision_due_at AS "decisionDueAt"
      FROM posts JOIN academies ON academies.id = academy_id
      WHERE posts.id = ${postId} FOR NO KEY UPDATE OF posts`,
  );
}

export async function updateVisibility(
  db: Database,
  postId: string,
  { hiddenAt, decisionDueAt }: { hiddenAt: Date | string | null; decisionDueAt: Date | null },
) {
  await executeStatement(
    db,
    sql`UPDATE posts SET hidden_at = ${hiddenAt}, decision_due_at = ${decisionDueAt} WHERE id = ${postId}`,
  );
}
