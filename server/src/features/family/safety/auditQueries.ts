import sql from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { matchKeysBefore } from "../../../db/keyset.ts";
import { queryRows, type Database } from "../../../db/query.ts";
import {
  createPage,
  decodeCursor,
  instantSortKeySchema,
  type PageQuery,
} from "../../../http/pagination.ts";
import type { ShareRecord } from "./schemas.ts";

export async function listShareRecords(
  db: Database,
  childId: string,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const rows = await queryRows<ShareRecord>(
    db,
    sql`
      SELECT id, started_at AS "startedAt", ended_at AS "endedAt",
        to_json(ARRAY(
          SELECT json_build_object(
            'displayName', users.display_name,
            'firstViewedAt', ${formatInstantColumn(sql`min(viewed_at)`)},
            'lastViewedAt', ${formatInstantColumn(sql`max(viewed_at)`)},
            'positionCount', count(*))
          FROM location_views LEFT JOIN users ON users.id = viewer_user_id
          WHERE share_id = share.id
          GROUP BY users.id
          ORDER BY min(viewed_at), users.id
        )) AS viewers
      FROM location_shares AS share
      WHERE child_id = ${childId}
        AND ${matchKeysBefore(sql`started_at, id`, sortKey)}
      ORDER BY started_at DESC, id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (row) => [row.startedAt, row.id]);
}
