import sql from "sql-template-tag";
import { queryOptionalRow, type Database } from "../../../db/query.ts";
import type { PageQuery } from "../../../http/pagination.ts";
import { IS_POST_PUBLIC } from "../../academy/postCounts/queries.ts";
import type { ThreadPreviewRow } from "../posts/schemas.ts";
import { selectBlockedPosts, selectThreadPreviews } from "../posts/sqlFragments.ts";
import type { ReviewBody, ReviewPage } from "./schemas.ts";

interface ReviewPageRow extends Pick<ReviewPage, "ownReview"> {
  reviews: ThreadPreviewRow[];
  isAcademyOpen: boolean;
  /** The number of reviews with each rating, from 1 to 5. Empty before the first post. */
  ratingCounts: number[];
  blockedRatings: number[];
}

interface AuthoredReview extends ReviewBody {
  academyId: string;
  authorId: string;
}

export function findReviewPage(
  db: Database,
  academyId: string,
  viewerId: string | null,
  pageQuery: PageQuery,
) {
  return queryOptionalRow<ReviewPageRow>(
    db,
    sql`
      SELECT ${selectThreadPreviews("review", viewerId, pageQuery)} AS reviews,
        academy.status = 'open' AS "isAcademyOpen",
        coalesce(rating_counts, '{}') AS "ratingCounts",
        ARRAY(${selectBlockedPosts("review", viewerId)}) AS "blockedRatings",
        (SELECT json_build_object('rating', rating, 'text', text, 'isHidden', NOT ${IS_POST_PUBLIC})
          FROM posts AS post
          WHERE author_id = ${viewerId} AND academy_id = academy.id AND kind = 'review'
        ) AS "ownReview"
      FROM academies AS academy LEFT JOIN post_counts ON academy_id = academy.id
      WHERE academy.id = ${academyId} AND academy.status <> 'unpublished'`,
  );
}

/** Returns null if the author already reviewed the academy. */
export function insertReview(db: Database, review: AuthoredReview, now: Date) {
  return queryOptionalRow<{ id: string }>(
    db,
    sql`
      INSERT INTO posts (academy_id, kind, author_id, rating, text, created_at)
      VALUES (${review.academyId}, 'review', ${review.authorId}, ${review.rating}, ${review.text}, ${now})
      ON CONFLICT DO NOTHING RETURNING id`,
  );
}

export function updateReviewContent(db: Database, review: AuthoredReview, now: Date) {
  return queryOptionalRow<{ id: string; isHidden: boolean }>(
    db,
    sql`
      UPDATE posts SET rating = ${review.rating}, text = ${review.text}, edited_at = ${now}
      WHERE author_id = ${review.authorId} AND academy_id = ${review.academyId} AND kind = 'review'
      RETURNING id, hidden_at IS NOT NULL AS "isHidden"`,
  );
}
