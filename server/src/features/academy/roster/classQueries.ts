import sql from "sql-template-tag";
import { executeStatement, type Database } from "../../../db/query.ts";

interface MembershipChange {
  /** Lock these entries first. */
  rosterEntryIds: string[];
  classIds: string[];
  fromDate: string;
}

/** Ignores a class of another account, and a class that the entry is already in with no end. */
export async function insertMemberships(
  db: Database,
  accountId: string,
  entries: { id: string; classIds: string[] }[],
  fromDate = "-infinity",
  fromTime = "00:00",
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO roster_classes (roster_entry_id, class_id, from_date, from_time)
      SELECT entry.id, class.id, ${fromDate}, ${fromTime}
      FROM jsonb_to_recordset(${JSON.stringify(entries)}) AS entry (id uuid, "classIds" uuid[])
      JOIN classes AS class ON class.account_id = ${accountId} AND class.id = ANY (entry."classIds")
        AND class.deleted_at IS NULL
      FOR KEY SHARE OF class
      ON CONFLICT DO NOTHING`,
  );
}

function matchMemberships({ rosterEntryIds, classIds }: MembershipChange) {
  return sql`roster_entry_id = ANY (${rosterEntryIds}) AND class_id = ANY (${classIds})`;
}

/** Removes `fromDate` and every later date from the memberships. */
export async function endMemberships(db: Database, change: MembershipChange, fromTime: string) {
  const { fromDate } = change;
  await executeStatement(
    db,
    sql`DELETE FROM roster_classes WHERE ${matchMemberships(change)} AND from_date >= ${fromDate}`,
  );
  await executeStatement(
    db,
    sql`
      UPDATE roster_classes SET until_date = ${fromDate}, until_time = ${fromTime}
      WHERE ${matchMemberships(change)} AND until_date > ${fromDate}`,
  );
}

/** Continues each membership that ends on `fromDate`. */
export async function extendMemberships(db: Database, change: MembershipChange) {
  await executeStatement(
    db,
    sql`
      UPDATE roster_classes SET until_date = 'infinity', until_time = DEFAULT
      WHERE ${matchMemberships(change)} AND until_date = ${change.fromDate}`,
  );
}

/** Increases the Access-Version of each instructor whose class loses a student on `date`. */
export async function revokeAccessEndingOn(db: Database, date: string) {
  await executeStatement(
    db,
    sql`
      SELECT insert_access_revocations(ARRAY(
        SELECT DISTINCT member.user_id
        FROM roster_classes JOIN academy_member_classes USING (class_id)
        JOIN academy_members AS member ON member.id = member_id
        WHERE until_date = ${date}))`,
  );
}
