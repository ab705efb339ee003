import sql, { empty } from "sql-template-tag";
import { z } from "zod";
import { formatInstantColumn } from "../../db/formatInstantColumn.ts";
import { queryRows, type Database } from "../../db/query.ts";
import { idSchema, instantSchema } from "../../domain/fields.ts";
import { createPage, decodeCursor, selectRowLimit, type PageQuery } from "../../http/pagination.ts";
import type { ShareRecord } from "./schemas.ts";

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export async function listShareRecords(
  db: Database,
  childId: string,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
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
        ${sortKey ? sql`AND (started_at, id) < (${new Date(sortKey[0])}, ${sortKey[1]})` : empty}
      ORDER BY started_at DESC, id DESC
      LIMIT ${selectRowLimit(limit)}`,
  );
  return createPage(rows, limit, (row) => [row.startedAt, row.id]);
}
