import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { matchEntriesInScope } from "../rosterEntries/sqlFragments.ts";

export async function listEntryIdsInScope(
  db: Database,
  scope: AccountScope,
  rosterEntryIds: string[],
) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM roster_entries AS entry
      WHERE ${matchEntriesInScope(scope)} AND id = ANY (${rosterEntryIds})`,
  );
  return rows.map(({ id }) => id);
}

export async function listInstructorNames(db: Database, classId: string) {
  const rows = await queryRows<{ name: string }>(
    db,
    sql`
      SELECT coalesce(member.name, users.display_name) AS name
      FROM academy_member_classes JOIN academy_members AS member ON member.id = member_id
      JOIN users ON users.id = member.user_id
      WHERE class_id = ${classId} ORDER BY member.joined_at, member.id`,
  );
  return rows.map(({ name }) => name);
}
