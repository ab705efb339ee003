import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { Post } from "../posts/schemas.ts";
import type { PostReportReason } from "./schemas.ts";

interface PostReport {
  postId: string;
  reporterId: string;
  reason: PostReportReason;
}

interface ModeratedPost extends Pick<Post, "kind" | "rating" | "text"> {
  postId: string;
  academyName: string;
  authorEmail: string | null;
  hiddenAt: string | null;
  firstReportedAt: string | null;
  reasons: PostReportReason[];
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

/** Lists the posts that have an unresolved report, or the hidden posts, oldest first. */
export function listModeratedPosts(db: Database, status: "reported" | "hidden") {
  const condition =
    status === "hidden"
      ? sql`hidden_at IS NOT NULL`
      : sql`posts.id IN (SELECT post_id FROM post_reports WHERE resolved_at IS NULL)`;
  return queryRows<ModeratedPost>(
    db,
    sql`
      SELECT posts.id AS "postId", kind, rating, text, academies.name AS "academyName",
        users.email AS "authorEmail", hidden_at AS "hiddenAt",
        (SELECT min(created_at) FROM post_reports WHERE post_id = posts.id) AS "firstReportedAt",
        ARRAY(SELECT reason FROM post_reports WHERE post_id = posts.id ORDER BY reason) AS reasons
      FROM posts JOIN academies ON academies.id = academy_id LEFT JOIN users ON users.id = author_id
      WHERE ${condition}
      ORDER BY "hiddenAt", "firstReportedAt"`,
  );
}

export function resolvePostReports(db: Database, postId: string, now: Date) {
  return queryRows<{ reporterId: string | null }>(
    db,
    sql`
      UPDATE post_reports SET resolved_at = ${now} WHERE post_id = ${postId} AND resolved_at IS NULL
      RETURNING reporter_id AS "reporterId"`,
  );
}

/** Returns null if the post does not exist or already has that visibility. */
export function updateHiddenAt(db: Database, postId: string, hiddenAt: Date | null) {
  return queryOptionalRow<{ academyId: string; academyName: string; authorId: string | null }>(
    db,
    sql`
      UPDATE posts SET hidden_at = ${hiddenAt} FROM academies
      WHERE posts.id = ${postId} AND academies.id = academy_id
        AND (hidden_at IS NULL) = ${hiddenAt !== null}
      RETURNING academy_id AS "academyId", academies.name AS "academyName", author_id AS "authorId"`,
  );
}
