import sql, { type Sql } from "sql-template-tag";
import { executeStatement, type Database } from "../../db/query.ts";
import { ACADEMY_DONG_KEY } from "../regions/areaKeys.ts";
import { selectSearchName } from "./nameSearch.ts";

/**
 * A course without a subject takes the academy's only subject. Courses take the academy's grade
 * bands only when none of them states one; beside "초등반", an unlabelled course has no known band.
 */
function selectRegularCourses(academyIds: Sql): Sql {
  return sql`
    SELECT course.id, course.academy_id, course.sort_index, course.monthly_total_krw,
      CASE WHEN course.subjects = '{}' AND cardinality(academy.subjects) = 1
        THEN academy.subjects ELSE course.subjects END AS subjects,
      CASE
        WHEN bool_or(course.grade_bands <> '{}') OVER (PARTITION BY course.academy_id)
          THEN course.grade_bands
        WHEN academy.grades <> '{}' THEN academy.grades
        ELSE '{unknown}'
      END AS grade_bands
    FROM academies AS academy
    JOIN courses AS course ON course.academy_id = academy.id
    WHERE academy.id IN (${academyIds}) AND academy.status <> 'unpublished' AND course.is_regular`;
}

/** The representative course is the median by monthly total, and the lower of two medians. */
export async function replaceAcademyPrices(db: Database, academyIds: Sql): Promise<void> {
  await executeStatement(db, sql`DELETE FROM academy_prices WHERE academy_id IN (${academyIds})`);
  await executeStatement(
    db,
    sql`
      INSERT INTO academy_prices
        (academy_id, subject, grade_band, course_id, monthly_total_krw, search_name, dong_key)
      SELECT median.*, ${selectSearchName(sql`academy.name`)},
        CASE WHEN academy.status = 'open' THEN ${ACADEMY_DONG_KEY} END
      FROM (
        SELECT course.academy_id, subject, grade_band,
          (array_agg(course.id ORDER BY monthly_total_krw, sort_index))[(count(*) + 1) / 2],
          percentile_disc(0.5) WITHIN GROUP (ORDER BY monthly_total_krw)
        FROM (${selectRegularCourses(academyIds)}) AS course,
          unnest(course.subjects || '{any}') AS subject,
          unnest(course.grade_bands || '{any}') AS grade_band
        GROUP BY course.academy_id, subject, grade_band
      ) AS median
      JOIN academies AS academy ON academy.id = median.academy_id`,
  );
}
