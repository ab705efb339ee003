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

/** Erases the parts of a public listing in which an owner names people or gives their own number. */
export async function eraseOwnerDetails(db: Database, academyId: string) {
  await executeStatement(db, sql`DELETE FROM instructors WHERE academy_id = ${academyId}`);
  await executeStatement(
    db,
    sql`
      UPDATE academies SET
        introduction = NULL,
        phone = CASE WHEN source_id IS NULL OR 'phone' = ANY(owner_edited_fields)
          THEN NULL ELSE phone END,
        owner_edited_fields = array_remove(array_remove(owner_edited_fields, 'phone'), 'introduction')
      WHERE id = ${academyId}`,
  );
}

/** A listing that a director added is a study room, whose address is usually their home. */
export async function withdrawAddedListing(db: Database, academyId: string) {
  await executeStatement(
    db,
    sql`
      UPDATE academies
      SET status = 'unpublished', address = '', lat = NULL, lng = NULL, position_precision = NULL
      WHERE id = ${academyId} AND source_id IS NULL`,
  );
}

export async function deleteUser(db: Database, userId: string) {
  await executeStatement(db, sql`DELETE FROM users WHERE id = ${userId}`);
}
