import sql from "sql-template-tag";
import { queryOptionalRow, type Database } from "../../../db/query.ts";
import type { PageQuery } from "../../../http/pagination.ts";
import type { ThreadPreviewRow } from "../posts/schemas.ts";
import { selectBlockedPosts, selectThreadPreviews } from "../posts/sqlFragments.ts";

export function findQuestionPage(
  db: Database,
  academyId: string,
  viewerId: string | null,
  pageQuery: PageQuery,
) {
  return queryOptionalRow<{
    questions: ThreadPreviewRow[];
    isAcademyOpen: boolean;
    questionCount: number;
  }>(
    db,
    sql`
      SELECT ${selectThreadPreviews("question", viewerId, pageQuery)} AS questions,
        academy.status = 'open' AS "isAcademyOpen",
        coalesce(question_count, 0)
          - (SELECT count(*) FROM (${selectBlockedPosts("question", viewerId)}) AS blocked)
          AS "questionCount"
      FROM academies AS academy LEFT JOIN post_counts ON academy_id = academy.id
      WHERE academy.id = ${academyId} AND academy.status <> 'unpublished'`,
  );
}
