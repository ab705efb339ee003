import sql from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray, selectJsonRow } from "../../../db/jsonArray.ts";
import { queryRow, queryRows, type Database } from "../../../db/query.ts";
import type { ChildGrade } from "../../../domain/enums.ts";
import { selectAreaAverage } from "../../directory/academies/averageQueries.ts";
import { ENROLLMENT_COLUMNS } from "../enrollments/queries.ts";
import type { Enrollment, Household, ListedFee } from "./schemas.ts";

interface StoredChild {
  id: string;
  name: string;
  grade: ChildGrade;
  gradeSchoolYear: number;
  phone: string | null;
  isPrimaryGuardian: boolean;
}

interface EnrollmentRow extends Omit<Enrollment, "listedFee" | "taxCertificateYears"> {
  /** The academy's courses that have the enrollment's courseId or courseName. */
  listedFees: ListedFee[];
}

export function getGuardianWithChildren(db: Database, userId: string) {
  const children = sql`
    SELECT children.id, name, grade, grade_school_year AS "gradeSchoolYear", children.phone,
      parent_id = users.id AS "isPrimaryGuardian"
    FROM guardians JOIN children ON children.id = guardians.child_id
    WHERE guardians.user_id = users.id
    ORDER BY children.created_at, children.id`;
  return queryRow<Omit<Household, "children"> & { children: StoredChild[] }>(
    db,
    sql`
      SELECT display_name AS "displayName", dong IS NOT NULL AS "hasNeighborhood",
        ${selectJsonArray(children)} AS children
      FROM users WHERE id = ${userId}`,
  );
}

// A free-text enrollment uses the primary guardian's neighborhood.
const ENROLLMENT_AVERAGE = selectAreaAverage({
  sido: sql`COALESCE(academies.sido, parent.sido)`,
  sigungu: sql`COALESCE(academies.sigungu, parent.sigungu)`,
  dong: sql`(CASE WHEN academies.id IS NULL THEN parent.dong ELSE academies.dong END)`,
  subject: sql`enrollments.subject`,
  gradeBand: sql`rtrim(current_grade.grade, '123456')`,
});

const LISTED_FEES = sql`
  SELECT courses.id AS "courseId", monthly_fee_krw AS "monthlyFeeKRW",
    monthly_total_krw AS "monthlyTotalKRW", academies.course_source AS source,
    academies.course_source_date AS "sourceDate"
  FROM courses
  WHERE courses.academy_id = academies.id AND academies.course_source IS NOT NULL
    AND (courses.id = enrollments.course_id OR courses.name = enrollments.course_name)`;

/** `children` hold their current grades, which select the averages. */
export function listHouseholdEnrollments(
  db: Database,
  userId: string,
  children: { id: string; grade: ChildGrade }[],
) {
  const childIds = children.map(({ id }) => id);
  const grades = children.map(({ grade }) => grade);
  const paidMonths = sql`
    SELECT month, paid_on AS "paidOn", payer.display_name AS "payerName",
      one_time_krw AS "oneTimeKRW"
    FROM paid_months LEFT JOIN users AS payer ON payer.id = user_id AND payer.id <> ${userId}
    WHERE enrollment_id = enrollments.id ORDER BY month`;
  return queryRows<EnrollmentRow>(
    db,
    sql`
      SELECT ${ENROLLMENT_COLUMNS}, ${selectJsonArray(paidMonths)} AS "paidMonths",
        ${selectJsonArray(LISTED_FEES)} AS "listedFees",
        ${selectJsonRow(ENROLLMENT_AVERAGE)} AS average
      FROM unnest(${bindArray(childIds)}, ${bindArray(grades, "text")})
        AS current_grade (child_id, grade)
      JOIN children ON children.id = current_grade.child_id
      JOIN users AS parent ON parent.id = children.parent_id
      JOIN enrollments ON enrollments.child_id = children.id
      LEFT JOIN academies ON academies.id = enrollments.academy_id
      ORDER BY enrollments.created_at, enrollments.id`,
  );
}
