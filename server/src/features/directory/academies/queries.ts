import sql, { type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray, selectJsonRow } from "../../../db/jsonArray.ts";
import { queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { Subject } from "../../../domain/enums.ts";
import { ACADEMY_DONG_KEY } from "../regions/areaKeys.ts";
import { VERIFIED_OWNER_ID } from "../searchIndex/queries.ts";
import { selectAreaStatistics, selectUsualRange } from "./averageQueries.ts";
import { selectDistanceM, type Origin } from "./distance.ts";
import type { Academy, AcademyCard, AreaStatistics, Course } from "./schemas.ts";
import { getSubjectKeys, matchTuitionRange } from "./searchFilters.ts";
import type { PriceSelection } from "./searchSchemas.ts";

export interface PriceRow {
  subject: Subject | null;
  course: Course;
  monthlyStatistics: AreaStatistics | null;
  hourlyStatistics: AreaStatistics | null;
}

/** `Fields` as the database returns them: the service derives the road and the price. */
type SummaryRow<Fields> = Omit<Fields, "road" | "price"> & {
  address: string;
  price: PriceRow | null;
};
type AcademyRow = SummaryRow<Omit<Academy, "floor" | "hourlyRateKRW" | "monthlyHours" | "extras">>;

/** The fields of a Course, from the courses row `course`. */
export const COURSE_COLUMNS = sql`
  course.id, course.name, course.subjects, course.grade_bands AS "gradeBands",
  course.monthly_fee_krw AS "monthlyFeeKRW", course.monthly_minutes AS "monthlyMinutes",
  course.are_minutes_estimated AS "areMinutesEstimated", course.extras,
  course.monthly_total_krw AS "monthlyTotalKRW", course.is_regular AS "isRegular"`;

const ACADEMY_REGION = {
  sido: sql`academy.sido`,
  sigungu: sql`academy.sigungu`,
  dong: sql`academy.dong`,
};

/** Selects the cheapest academy_prices row of the selected subjects, preferring the tuition range. */
function selectPrice(selection: PriceSelection): Sql {
  return sql`
    SELECT course_id, compared_subject, grade_band FROM academy_prices
    WHERE academy_id = academy.id AND subject = ANY(${getSubjectKeys(selection)})
      AND grade_band = ${selection.grade ?? "any"}
    ORDER BY ${matchTuitionRange(sql`monthly_total_krw`, selection)} DESC, monthly_total_krw, subject
    LIMIT 1`;
}

const PRICE_GROUP = {
  ...ACADEMY_REGION,
  subject: sql`price.compared_subject`,
  gradeBand: sql`price.grade_band`,
};

/** The PriceRow of the academy_prices row `price`. */
const PRICE_ROW = selectJsonRow(sql`
  SELECT NULLIF(price.compared_subject, 'any') AS subject,
    ${selectJsonRow(sql`SELECT ${COURSE_COLUMNS}`)} AS course,
    ${selectJsonRow(selectAreaStatistics(PRICE_GROUP, "monthly"))} AS "monthlyStatistics",
    CASE WHEN course.monthly_minutes IS NOT NULL
      THEN ${selectJsonRow(selectAreaStatistics(PRICE_GROUP, "hourly"))} END AS "hourlyStatistics"
  FROM courses AS course WHERE course.id = price.course_id`);

/** The range is for a selected subject, preferably one of the academy's, else for its only subject. */
function selectAcademyUsualRange({ subject = [], grade }: PriceSelection): Sql {
  const rangeSubject = sql`COALESCE(
    (SELECT selected FROM unnest(${subject}::text[]) AS selected
      ORDER BY selected = ANY(academy.subjects) DESC LIMIT 1),
    CASE WHEN cardinality(academy.subjects) = 1 THEN academy.subjects[1] END
  )`;
  const group = { ...ACADEMY_REGION, subject: rangeSubject, gradeBand: grade ?? null };
  return selectUsualRange(group, sql`academy.type`);
}

/** The columns that a card and the detail share, from `academy` and its `price`. */
function listSummaryColumns(selection: PriceSelection): Sql {
  return sql`
    academy.id, academy.name, academy.type, academy.category, academy.status, academy.sido,
    academy.sigungu, academy.dong, academy.address, academy.opened_on AS "openedOn",
    academy.subjects, academy.grades, academy.capacity, ${VERIFIED_OWNER_ID} IS NOT NULL AS "isVerified",
    round(academy.rating_sum::numeric / NULLIF(academy.review_count, 0), 1) AS rating,
    academy.review_count AS "reviewCount", ${PRICE_ROW} AS price,
    CASE WHEN price.course_id IS NULL AND academy.category IS NULL
      THEN ${selectJsonRow(selectAcademyUsualRange(selection))} END AS "usualRange"`;
}

/** Returns the published academies among `academyIds`, in that order. */
export function listCardRows(db: Database, academyIds: string[], options: PriceSelection & Origin) {
  const position = sql`project_position(academy.lat, academy.lng)`;
  const distanceM = selectDistanceM(position, ACADEMY_DONG_KEY, options);
  return queryRows<SummaryRow<AcademyCard>>(
    db,
    sql`
      SELECT ${listSummaryColumns(options)}, ${distanceM} AS "distanceM",
        academy.lat IS NULL AS "isDistanceApproximate"
      FROM unnest(${bindArray(academyIds)}) WITH ORDINALITY AS requested (id, sort_index)
      JOIN academies AS academy USING (id)
      LEFT JOIN LATERAL (${selectPrice(options)}) AS price ON TRUE
      WHERE academy.status <> 'unpublished'
      ORDER BY requested.sort_index`,
  );
}

export function findPublishedAcademy(
  db: Database,
  academyId: string,
  selection: PriceSelection,
  timetableDate: string,
): Promise<AcademyRow | null> {
  const courses = sql`
    SELECT ${COURSE_COLUMNS} FROM courses AS course WHERE academy_id = academy.id ORDER BY sort_index`;
  const instructors = sql`
    SELECT id, name, subject FROM instructors WHERE academy_id = academy.id ORDER BY sort_index`;
  const slots = sql`
    SELECT slot.id, class.id AS "classId", class.name AS "className", slot.weekday,
      to_char(slot.start_time, 'HH24:MI') AS start, to_char(slot.end_time, 'HH24:MI') AS "end"
    FROM classes AS class JOIN timetable_slots AS slot ON slot.class_id = class.id
    JOIN academy_accounts AS account ON account.id = class.account_id
    WHERE account.academy_id = academy.id AND account.closed_at IS NULL
      AND slot.from_date <= ${timetableDate} AND slot.until_date > ${timetableDate}
    ORDER BY slot.weekday, slot.start_time, class.name`;
  return queryOptionalRow<AcademyRow>(
    db,
    sql`
      SELECT ${listSummaryColumns(selection)},
        academy.source_id AS "sourceId", academy.source_date AS "sourceDate",
        academy.registration_number AS "registrationNumber", academy.phone,
        academy.introduction, academy.building_name AS "buildingName",
        academy.instructor_count AS "instructorCount",
        COALESCE(academy.lat, dong.lat) AS lat, COALESCE(academy.lng, dong.lng) AS lng,
        COALESCE(academy.position_precision, CASE WHEN dong.lat IS NOT NULL THEN 'dong' END)
          AS "positionPrecision",
        academy.course_source AS "courseSource", academy.course_source_date AS "courseSourceDate",
        ${VERIFIED_OWNER_ID} AS "verifiedOwnerId", academy.updated_at AS "updatedAt",
        ${selectJsonArray(courses)} AS courses, ${selectJsonArray(instructors)} AS instructors,
        ${selectJsonArray(slots)} AS timetable
      FROM academies AS academy
      LEFT JOIN LATERAL (${selectPrice(selection)}) AS price ON TRUE
      LEFT JOIN areas AS dong ON dong.area_key = ${ACADEMY_DONG_KEY} AND dong.name <> ''
      WHERE academy.id = ${academyId} AND academy.status <> 'unpublished'`,
  );
}
