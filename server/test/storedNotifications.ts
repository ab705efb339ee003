import sql from "sql-template-tag";
import { queryRows } from "../src/db/query.ts";
import type { NotificationKind } from "../src/features/notifications/kinds.ts";
import type { TestApi } from "./testApi.ts";

/** Returns the user of each stored notification of `kind`, sorted by id. */
export async function listNotifiedUserIds({ db }: TestApi, kind: NotificationKind) {
  const rows = await queryRows<{ userId: string }>(
    db,
    sql`SELECT user_id AS "userId" FROM notifications WHERE kind = ${kind} ORDER BY user_id`,
  );
  return rows.map(({ userId }) => userId);
}
