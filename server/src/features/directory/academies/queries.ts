import sql, { type Sql } from "sql-template-tag";
import { queryOptionalRow, type Database } from "../../../db/query.ts";
import { ACADEMY_DONG_KEY } from "../regions/areaKeys.ts";
import { selectAreaAverage } from "./averageQueries.ts";
import { selectDistanceM, type Origin } from "./distance.ts";
import type { Academy } from "./schemas.ts";
import { getSubjectKeys, matchGradeBandOrUnknown, matchTuitionRange } from "./searchFilters.ts";
import type { PriceSelection } from "./searchSchemas.ts";

/** The fields of a Course, from the courses row `course`. */
export const COURSE_COLUMNS = sql`
  course.id, course.name, course.subjects, course.grade_bands AS "gradeBands",
  course.monthly_fee_krw AS "monthlyFeeKRW", course.monthly_minutes AS "monthlyMinutes",
  course.are_minutes_estimated AS "areMinutesEstimated", course.extras,
  course.monthly_total_krw AS "monthlyTotalKRW", course.is_regular AS "isRegular"`;

const SUMMARY_COLUMNS = sql`
  academy.id, academy.name, academy.type, academy.status, academy.sido, academy.sigungu,
  academy.dong, academy.subjects, academy.grades, academy.capacity,
  owner.user_id IS NOT NULL AS "isVerified",
  round(academy.rating_sum::numeric / NULLIF(academy.review_count, 0), 1) AS rating,
  academy.review_count AS "reviewCount", to_json(price.*) AS price`;

/** With no subject selected, an art course is still compared with art, not with every subject. */
const PRICED_SUBJECT = sql`CASE
  WHEN representative.subject <> 'any' THEN representative.subject
  WHEN cardinality(course.subjects) = 1 THEN course.subjects[1]
  WHEN course.subjects = '{}' AND cardinality(academy.subjects) = 1 THEN academy.subjects[1]
END`;

const PRICED_GRADE_BAND = sql`
  CASE WHEN representative.grade_band NOT IN ('any', 'unknown') THEN representative.grade_band END`;

/** Of the selected subjects, selects the cheapest academy_prices row inside the tuition range. */
function selectRepresentative(selection: PriceSelection): Sql {
  const subjectKeys = getSubjectKeys(selection);
  const prices = sql`
    SELECT course_id, subject, grade_band FROM academy_prices
    WHERE academy_id = academy.id AND ${matchGradeBandOrUnknown(selection)}`;
  if (subjectKeys.length === 1) return sql`${prices} AND subject = ${subjectKeys[0]} LIMIT 1`;
  return sql`
    ${prices} AND subject = ANY(${subjectKeys})
    ORDER BY ${matchTuitionRange(sql`monthly_total_krw`, selection)} DESC, monthly_total_krw, subject
    LIMIT 1`;
}

const COURSE_AVERAGE = selectAreaAverage({
  sido: sql`academy.sido`,
  sigungu: sql`academy.sigungu`,
  dong: sql`academy.dong`,
  subject: sql`priced.subject`,
  gradeBand: sql`priced."gradeBand"`,
});

/** Selects an AcademyPrice. */
function selectPrice(selection: PriceSelection): Sql {
  return sql`
    SELECT priced.*, (SELECT fields FROM (${COURSE_AVERAGE}) AS fields) AS average
    FROM (
      SELECT ${PRICED_SUBJECT} AS subject, ${PRICED_GRADE_BAND} AS "gradeBand",
        (SELECT fields FROM (SELECT ${COURSE_COLUMNS}) AS fields) AS course
      FROM (${selectRepresentative(selection)}) AS representative
      JOIN courses AS course ON course.id = representative.course_id
      LIMIT 1
    ) AS priced`;
}

function joinSummaryTables(selection: PriceSelection): Sql {
  return sql`
    academies AS academy
    LEFT JOIN academy_owners AS owner ON owner.academy_id = academy.id
    LEFT JOIN LATERAL (${selectPrice(selection)}) AS price ON TRUE`;
}

/**
 * A JSON expression for the AcademyCard of `academyId`, a column of the enclosing query. It is NULL
 * for an unpublished academy. That column's table must not have the alias academy, owner or price.
 */
export function selectAcademyCard(academyId: Sql, options: PriceSelection & Origin = {}): Sql {
  const position = sql`COALESCE(
    project_position(academy.lat, academy.lng),
    (SELECT position FROM areas WHERE area_key = ${ACADEMY_DONG_KEY} AND name <> '')
  )`;
  return sql`(
    SELECT to_json(card.*) FROM (
      SELECT ${SUMMARY_COLUMNS},
        ${options.lat === undefined ? sql`NULL` : selectDistanceM(position, options)} AS "distanceM",
        academy.lat IS NULL AS "isDistanceApproximate"
      FROM ${joinSummaryTables(options)}
      WHERE academy.id = ${academyId} AND academy.status <> 'unpublished'
    ) AS card
  )`;
}

export type AcademyRow = Omit<Academy, "hourlyRateKRW" | "monthlyHours" | "extras">;

export function findPublishedAcademy(
  db: Database,
  academyId: string,
  selection: PriceSelection,
): Promise<AcademyRow | null> {
  return queryOptionalRow<AcademyRow>(
    db,
    sql`
      SELECT ${SUMMARY_COLUMNS},
        academy.source_id AS "sourceId", academy.source_date AS "sourceDate",
        academy.registration_number AS "registrationNumber", academy.address, academy.phone,
        academy.introduction,
        COALESCE(academy.lat, dong.lat) AS lat, COALESCE(academy.lng, dong.lng) AS lng,
        COALESCE(academy.position_precision, CASE WHEN dong.lat IS NOT NULL THEN 'dong' END)
          AS "positionPrecision",
        academy.course_source AS "courseSource", academy.course_source_date AS "courseSourceDate",
        owner.user_id AS "verifiedOwnerId", academy.updated_at AS "updatedAt",
        (SELECT COALESCE(json_agg(course.*), '[]') FROM (
          SELECT ${COURSE_COLUMNS} FROM courses AS course
          WHERE course.academy_id = academy.id ORDER BY course.sort_index
        ) AS course) AS courses,
        (SELECT COALESCE(json_agg(instructor.*), '[]') FROM (
          SELECT id, name, subject FROM instructors WHERE academy_id = academy.id ORDER BY sort_index
        ) AS instructor) AS instructors,
        (SELECT COALESCE(json_agg(slot.*), '[]') FROM (
          SELECT slot.id, class.id AS "classId", class.name AS "className", slot.weekday,
            to_char(slot.start_time, 'HH24:MI') AS start, to_char(slot.end_time, 'HH24:MI') AS "end"
          FROM classes AS class JOIN timetable_slots AS slot ON slot.class_id = class.id
          WHERE class.academy_id = academy.id ORDER BY slot.weekday, slot.start_time, class.name
        ) AS slot) AS timetable
      FROM ${joinSummaryTables(selection)}
      LEFT JOIN areas AS dong ON dong.area_key = ${ACADEMY_DONG_KEY} AND dong.name <> ''
      WHERE academy.id = ${academyId} AND academy.status <> 'unpublished'`,
  );
}
