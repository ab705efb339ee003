// A count group is a row (has_grade, has_tuition, has_capacity, academy_count). Each condition is
// TRUE or, for an unknown value, NULL; academies that fail a condition are in no group.
import sql, { type Sql } from "sql-template-tag";
import { getArea, matchDongKey } from "../regions/areaKeys.ts";
import {
  getGradeBandKeys,
  getSubjectKeys,
  hasStoredCounts,
  hasTuitionFilter,
  matchSubjects,
  matchTuitionRange,
} from "./searchFilters.ts";
import type { SearchFilters } from "./searchSchemas.ts";

export interface SearchCounts {
  knownCount: number;
  unknownCount: number;
  unknownGradeCount: number;
  unknownTuitionCount: number;
  unknownCapacityCount: number;
}

function sumGroups(condition: Sql): Sql {
  return sql`COALESCE(sum(academy_count) FILTER (WHERE ${condition}), 0)`;
}

/** The fields of SearchCounts, aggregated from count groups. */
export const COUNT_COLUMNS = sql`
  ${sumGroups(sql`has_grade AND has_tuition AND has_capacity`)} AS "knownCount",
  ${sumGroups(sql`(has_grade AND has_tuition AND has_capacity) IS NULL`)} AS "unknownCount",
  ${sumGroups(sql`has_grade IS NULL`)} AS "unknownGradeCount",
  ${sumGroups(sql`has_tuition IS NULL`)} AS "unknownTuitionCount",
  ${sumGroups(sql`has_capacity IS NULL`)} AS "unknownCapacityCount"`;

/** With several subjects, academy_prices would count an academy once for each. */
export function hasIndexedCounts(filters: SearchFilters): boolean {
  if (getSubjectKeys(filters).length > 1) return hasStoredCounts(filters);
  return hasStoredCounts({ ...filters, min: undefined, max: undefined });
}

/** Selects count groups without reading search_entries. `filters` must satisfy `hasIndexedCounts`. */
export function selectIndexedCountGroups(filters: SearchFilters): Sql {
  const area = getArea(filters);
  const gradeBands = sql`
    SELECT grade_band, NULLIF(grade_band <> 'unknown', FALSE) AS has_grade, TRUE AS has_capacity,
      sum(academy_count) AS band_count
    FROM area_counts
    WHERE area_key = ${area.key} AND ${matchSubjects(sql`subject_mask`, filters.subject)}
      AND grade_band = ANY(${getGradeBandKeys({ grade: filters.grade, includeUnknown: true })})
    GROUP BY grade_band`;
  if (!hasTuitionFilter(filters)) {
    return sql`SELECT *, TRUE AS has_tuition, band_count AS academy_count FROM (${gradeBands}) AS band`;
  }
  return sql`
    SELECT * FROM (${gradeBands}) AS band,
      LATERAL (
        SELECT count(*) AS priced_count,
          count(*) FILTER (WHERE ${matchTuitionRange(sql`monthly_total_krw`, filters)}) AS in_range_count
        FROM academy_prices
        WHERE subject = ${getSubjectKeys(filters)[0]} AND grade_band = band.grade_band
          AND ${matchDongKey(area)}
      ) AS price,
      LATERAL (
        VALUES (TRUE, in_range_count), (NULL, band_count - priced_count)
      ) AS tuition (has_tuition, academy_count)`;
}
