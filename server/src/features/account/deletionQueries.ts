import sql from "sql-template-tag";
import { executeStatement, type Database } from "../../db/query.ts";

/** If `userId` is the primary guardian, gives that position to the earliest other guardian. */
export async function transferPrimaryGuardian(db: Database, childId: string, userId: string) {
  await executeStatement(
    db,
    sql`
      UPDATE children SET parent_id = successor.user_id
      FROM (
        SELECT user_id FROM guardians WHERE child_id = ${childId} AND user_id <> ${userId}
        ORDER BY created_at, user_id LIMIT 1
      ) AS successor
      WHERE id = ${childId} AND parent_id = ${userId}`,
  );
}

export async function deleteUser(db: Database, userId: string) {
  await executeStatement(db, sql`DELETE FROM users WHERE id = ${userId}`);
}
