import sql, { join, raw, type Sql } from "sql-template-tag";
import { bindJson } from "../../db/bindJson.ts";
import { executeStatement, queryRows, type Database } from "../../db/query.ts";
import type { PublicAcademy } from "./listing.ts";

export interface StoredAcademy {
  id: string;
  sourceId: string;
  status: string;
  courseSource: string | null;
}

interface IncomingAcademy extends PublicAcademy {
  id: string;
  hasCourseChanges?: boolean;
}

const STORED_ACADEMY_COLUMNS = sql`
  stored.id, stored.source_id AS "sourceId", stored.status, stored.course_source AS "courseSource"`;

function isEdited(...columnNames: string[]): Sql {
  return sql`(stored.owner_edited_fields || stored.operator_edited_fields) && ${columnNames}::text[]`;
}

// The public building position belongs to the public address, not to an edited one.
const HAS_EDITED_POSITION = sql`stored.position_precision = 'entrance' OR ${isEdited("address")}`;
const HAS_EDITED_COURSES = sql`stored.course_source IN ('owner', 'operator')`;

/** Each column that a refresh updates, with the condition under which it keeps its stored value. */
const REFRESHED_COLUMNS = Object.entries({
  source_date: sql`false`,
  status: sql`stored.status = 'unpublished' OR ${isEdited("status")}`,
  name: isEdited("name"),
  type: isEdited("type"),
  sido: isEdited("address", "sido", "sigungu", "dong"),
  sigungu: isEdited("address", "sido", "sigungu", "dong"),
  dong: isEdited("address", "sido", "sigungu", "dong"),
  address: isEdited("address"),
  phone: isEdited("phone"),
  subjects: isEdited("subjects"),
  grades: isEdited("grades"),
  capacity: isEdited("capacity"),
  opened_on: sql`false`,
  instructor_count: sql`false`,
  building_name: isEdited("address"),
  category: sql`false`,
  lat: HAS_EDITED_POSITION,
  lng: HAS_EDITED_POSITION,
  position_precision: HAS_EDITED_POSITION,
  course_source: HAS_EDITED_COURSES,
  course_source_date: HAS_EDITED_COURSES,
}).map(([name, isKept]) => ({ name: raw(name), isKept }));

const COLUMN_NAMES = join(REFRESHED_COLUMNS.map(({ name }) => name));
const STORED_VALUES = join(REFRESHED_COLUMNS.map(({ name }) => sql`stored.${name}`));
const REFRESHED_VALUES = join(
  REFRESHED_COLUMNS.map(
    ({ name, isKept }) => sql`CASE WHEN ${isKept} THEN stored.${name} ELSE incoming.${name} END`,
  ),
);

function selectIncomingAcademies(academies: IncomingAcademy[]): Sql {
  return sql`
    SELECT *, "sourceDate" AS source_date, "positionPrecision" AS position_precision,
           "courseSource" AS course_source, "courseSourceDate" AS course_source_date,
           "openedOn" AS opened_on, "instructorCount" AS instructor_count,
           "buildingName" AS building_name
    FROM jsonb_to_recordset(${bindJson(academies)}) AS academy (
      id uuid, "sourceId" text, "registrationNumber" text, "sourceDate" date, status text,
      name text, type text, sido text, sigungu text, dong text, address text, phone text,
      subjects text[], grades text[], capacity integer, lat float8, lng float8,
      "positionPrecision" text, "courseSource" text, "courseSourceDate" date,
      "openedOn" date, "instructorCount" integer, "buildingName" text, category text,
      "hasCourseChanges" boolean)`;
}

export function listStoredAcademies(db: Database, sourceIds: string[]) {
  return queryRows<StoredAcademy>(
    db,
    sql`SELECT ${STORED_ACADEMY_COLUMNS} FROM academies AS stored
        WHERE source_id = ANY(${sourceIds})`,
  );
}

/** Returns the published listings that directors added. Public data has no study rooms. */
export function listAddedAcademies(db: Database, sido: string) {
  return queryRows<{ id: string; name: string; address: string }>(
    db,
    sql`SELECT id, name, address FROM academies
        WHERE source_id IS NULL AND sido = ${sido} AND status = 'open' AND type <> 'studyRoom'`,
  );
}

/** Does nothing when another academy has `sourceId`, or this one is no longer published. */
export async function assignSourceId(
  db: Database,
  academyId: string,
  { sourceId, registrationNumber }: PublicAcademy,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE academies SET source_id = ${sourceId}, registration_number = ${registrationNumber}
        WHERE id = ${academyId} AND status = 'open'
          AND NOT EXISTS (SELECT FROM academies WHERE source_id = ${sourceId})`,
  );
}

export function listOpenAccounts(db: Database, sourceIds: string[]) {
  return queryRows<{ accountId: string; academyId: string; academyName: string; sourceId: string }>(
    db,
    sql`SELECT account.id AS "accountId", academy.id AS "academyId", academy.name AS "academyName",
               academy.source_id AS "sourceId"
        FROM academy_accounts AS account
        JOIN academies AS academy ON academy.id = account.academy_id
        WHERE account.closed_at IS NULL AND academy.source_id = ANY(${sourceIds})`,
  );
}

export function createAcademyInsert(academies: IncomingAcademy[], updatedAt: Date): Sql {
  return sql`
    INSERT INTO academies (id, source_id, registration_number, updated_at, ${COLUMN_NAMES})
    SELECT id, "sourceId", "registrationNumber", ${updatedAt}, ${COLUMN_NAMES}
    FROM (${selectIncomingAcademies(academies)}) AS incoming`;
}

/**
 * Updates, locks and returns only the academies that change. Edited fields are checked here,
 * under the row lock, so an edit that commits during the import is kept too.
 */
export function updateAcademies(db: Database, academies: IncomingAcademy[], updatedAt: Date) {
  return queryRows<StoredAcademy>(
    db,
    sql`UPDATE academies AS stored
        SET (${COLUMN_NAMES}) = (${REFRESHED_VALUES}), updated_at = ${updatedAt}
        FROM (${selectIncomingAcademies(academies)}) AS incoming
        WHERE stored.id = incoming.id
          AND ((${STORED_VALUES}) IS DISTINCT FROM (${REFRESHED_VALUES})
               OR (incoming."hasCourseChanges" AND (${HAS_EDITED_COURSES}) IS NOT TRUE))
        RETURNING ${STORED_ACADEMY_COLUMNS}`,
  );
}
