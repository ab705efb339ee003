import sql, { join, raw, type Sql } from "sql-template-tag";
import { executeStatement, type Database } from "../../../db/query.ts";
import type { NamedAccount } from "../accounts/queries.ts";

/** Call it while the account still has its owner. */
export async function insertListingSnapshot(db: Database, { accountId, academyId }: NamedAccount) {
  await executeStatement(
    db,
    sql`
      INSERT INTO listing_snapshots (account_id, owner_user_id, academy, courses, instructors)
      SELECT owner.account_id, owner.user_id, to_jsonb(academy),
        to_jsonb(ARRAY(
          SELECT courses FROM courses
          WHERE academy_id = academy.id AND academy.course_source = 'owner')),
        to_jsonb(ARRAY(SELECT instructors FROM instructors WHERE academy_id = academy.id))
      FROM academy_members AS owner, academies AS academy
      WHERE owner.account_id = ${accountId} AND owner.role = 'owner' AND academy.id = ${academyId}`,
  );
}

function matchEdited(field: string): Sql {
  return sql`${field} = ANY (saved.owner_edited_fields)`;
}

/** Columns of academies, with the condition under which the snapshot's values are the owner's. */
const RESTORED_COLUMNS: [columnNames: string[], isRestored: Sql][] = [
  [["owner_edited_fields", "introduction"], sql`true`],
  [["name"], matchEdited("name")],
  [["phone"], matchEdited("phone")],
  [["subjects"], matchEdited("subjects")],
  [["grades"], matchEdited("grades")],
  [["capacity"], matchEdited("capacity")],
  [["registration_number"], sql`saved.source_id IS NULL`],
  [
    ["address", "sido", "sigungu", "dong", "building_name"],
    sql`saved.source_id IS NULL OR ${matchEdited("address")}`,
  ],
  [
    ["lat", "lng", "position_precision"],
    sql`saved.position_precision = 'entrance' OR ${matchEdited("address")}`,
  ],
  [["course_source", "course_source_date"], sql`saved.course_source = 'owner'`],
];

const ASSIGNMENTS = join(
  RESTORED_COLUMNS.flatMap(([columnNames, isRestored]) =>
    columnNames.map((columnName) => {
      const column = raw(columnName);
      return sql`${column} = CASE WHEN ${isRestored} THEN saved.${column} ELSE stored.${column} END`;
    }),
  ),
);

const COURSE_COLUMNS = sql`
  id, academy_id, sort_index, name, subjects, grade_bands, monthly_fee_krw, monthly_minutes,
  are_minutes_estimated, extras, is_regular`;

/** Applies and deletes the snapshot. Does nothing when it was deleted with the owner's user. */
export async function restoreListingSnapshot(db: Database, { accountId, academyId }: NamedAccount) {
  const isSnapshot = sql`account_id = ${accountId}`;
  const statements = [
    sql`
      UPDATE academies AS stored SET ${ASSIGNMENTS}
      FROM listing_snapshots, jsonb_populate_record(NULL::academies, academy) AS saved
      WHERE ${isSnapshot} AND stored.id = ${academyId}`,
    sql`
      DELETE FROM courses USING listing_snapshots
      WHERE ${isSnapshot} AND academy ->> 'course_source' = 'owner' AND academy_id = ${academyId}`,
    sql`
      INSERT INTO courses (${COURSE_COLUMNS})
      SELECT ${COURSE_COLUMNS}
      FROM listing_snapshots, jsonb_populate_recordset(NULL::courses, courses) WHERE ${isSnapshot}`,
    sql`
      INSERT INTO instructors
      SELECT saved.*
      FROM listing_snapshots, jsonb_populate_recordset(NULL::instructors, instructors) AS saved
      WHERE ${isSnapshot}`,
    sql`DELETE FROM listing_snapshots WHERE ${isSnapshot}`,
  ];
  for (const statement of statements) await executeStatement(db, statement);
}

/** Publishes a listing that closing unpublished. Its address is the dong until one is restored. */
export async function republishListing(db: Database, academyId: string, now: Date): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE academies SET status = 'open', updated_at = ${now},
        address = concat_ws(' ', sido, nullif(sigungu, ''), dong)
      WHERE id = ${academyId} AND status = 'unpublished' AND source_id IS NULL`,
  );
}
