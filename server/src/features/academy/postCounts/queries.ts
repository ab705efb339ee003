// The counts depend on memberships, so this module reads the posts of the domain above this one.
import sql, { join, type Sql } from "sql-template-tag";
import { executeStatement, type Database } from "../../../db/query.ts";
import { lockAcademies } from "../../directory/searchIndex/queries.ts";
import { refreshAcademyRows } from "../../directory/searchIndex/refreshSearchIndex.ts";

export const RATINGS = [1, 2, 3, 4, 5];

/** Whether the row aliased `post` is shown and counted. A member's review of their academy is not. */
export const IS_POST_PUBLIC = sql`(
  post.hidden_at IS NULL AND NOT EXISTS (
    SELECT FROM academy_members AS member
    JOIN academy_accounts AS account ON account.id = member.account_id
    WHERE post.kind = 'review' AND member.user_id = post.author_id
      AND account.academy_id = post.academy_id))`;

const RATING_COUNTS = join(
  RATINGS.map((rating) => sql`count(*) FILTER (WHERE rating = ${rating})`),
);

/** One row for each academy, also when it has no public post. */
function selectPostTotals(academyIds: string[]): Sql {
  return sql`
    SELECT academy.id AS academy_id, count(rating) AS review_count,
      coalesce(sum(rating), 0) AS rating_sum, ARRAY[${RATING_COUNTS}] AS rating_counts,
      count(*) FILTER (WHERE kind = 'question') AS question_count
    FROM academies AS academy
    LEFT JOIN posts AS post ON post.academy_id = academy.id AND ${IS_POST_PUBLIC}
    WHERE academy.id = ANY(${academyIds})
    GROUP BY academy.id`;
}

/**
 * Recomputes post_counts, each academy's rating and its search index. Like refreshSearchIndex, call
 * it once and last in the transaction.
 */
export async function refreshPostCounts(db: Database, academyIds: string[]): Promise<void> {
  if (academyIds.length === 0) return;

  // The lock is a separate statement, so that the count's snapshot includes the posts of the
  // transaction that held the lock before.
  await lockAcademies(db, academyIds);
  await executeStatement(
    db,
    sql`
      INSERT INTO post_counts (academy_id, rating_counts, question_count)
      SELECT academy_id, rating_counts, question_count FROM (${selectPostTotals(academyIds)}) AS totals
      ON CONFLICT (academy_id) DO UPDATE
      SET rating_counts = excluded.rating_counts, question_count = excluded.question_count`,
  );
  await executeStatement(
    db,
    sql`
      UPDATE academies SET review_count = totals.review_count, rating_sum = totals.rating_sum
      FROM (${selectPostTotals(academyIds)}) AS totals WHERE id = totals.academy_id`,
  );
  await refreshAcademyRows(db, academyIds);
}
