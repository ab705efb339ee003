// SQL conditions and expressions on the search_entries row `entry`, shared by the list and the map.
import sql, { join, raw, type Sql } from "sql-template-tag";
import type { Subject } from "../../../domain/enums.ts";
import { getArea } from "../regions/areaKeys.ts";
import { createGradeMask, createSubjectMask } from "../searchIndex/bitMasks.ts";
import { getPriceKey, type CoursePrice } from "../searchIndex/representativePrices.ts";
import { parseNameQuery } from "./nameSearch.ts";
import type { PriceSelection, SearchFilters } from "./searchSchemas.ts";

type SubjectKey = Subject | "any";

export function getSubjectKeys({ subject = [] }: PriceSelection): SubjectKey[] {
  return subject.length > 0 ? subject : ["any"];
}

export function getGradeBandKeys(
  filters: Pick<SearchFilters, "grade" | "includeUnknown">,
): string[] {
  if (!filters.grade) return ["any"];
  return filters.includeUnknown ? [filters.grade, "unknown"] : [filters.grade];
}

/** A condition on the grade_band column of a derived table. */
export function matchGradeBandOrUnknown({ grade }: PriceSelection): Sql {
  if (!grade) return sql`grade_band = 'any'`;
  return sql`grade_band IN (${grade}, 'unknown')`;
}

export function hasTuitionFilter({ min = 0, max }: PriceSelection): boolean {
  return min > 0 || max !== undefined;
}

/** The area_counts table covers the region, subject and grade filters. */
export function hasAreaCounts(filters: SearchFilters): boolean {
  return !hasTuitionFilter(filters) && !filters.cap && !parseNameQuery(filters.nameQuery);
}

export function matchSubjects(maskColumn: Sql, subjects: Subject[] = []): Sql {
  if (subjects.length === 0) return sql`TRUE`;
  return sql`${maskColumn} & ${createSubjectMask(subjects)} <> 0`;
}

export function getTuitionRange({ min = 0, max = Number.MAX_SAFE_INTEGER }: PriceSelection) {
  return { min, max };
}

/** Unlike BETWEEN, evaluates `monthlyTotal` once. */
export function matchTuitionRange(monthlyTotal: Sql, selection: PriceSelection): Sql {
  const { min, max } = getTuitionRange(selection);
  return sql`(${monthlyTotal} <@ ${`[${min},${max}]`}::int8range)`;
}

function selectSubjectTotal(subjectKey: SubjectKey, { grade }: PriceSelection): Sql {
  const selectTotal = (gradeBand: CoursePrice["gradeBand"]) =>
    sql`(entry.monthly_totals -> ${getPriceKey({ subject: subjectKey, gradeBand })})::bigint`;
  return grade
    ? sql`COALESCE(${selectTotal(grade)}, ${selectTotal("unknown")})`
    : selectTotal("any");
}

/** The lowest monthly total of the selected subjects that is inside the tuition range. */
export function selectMonthlyTotal(selection: PriceSelection): Sql {
  const totals = getSubjectKeys(selection).map((subjectKey) => {
    const total = selectSubjectTotal(subjectKey, selection);
    if (!hasTuitionFilter(selection)) return total;
    return sql`CASE WHEN ${matchTuitionRange(total, selection)} THEN ${total} END`;
  });
  return sql`LEAST(${join(totals)})`;
}

function matchTuition(selection: PriceSelection): Sql {
  const conditions = getSubjectKeys(selection).map((subjectKey) => {
    const isInRange = matchTuitionRange(selectSubjectTotal(subjectKey, selection), selection);
    if (subjectKey === "any") return isInRange;
    return sql`(${matchSubjects(sql`entry.subject_mask`, [subjectKey])} AND ${isInRange})`;
  });
  return sql`(${join(conditions, " OR ")})`;
}

/**
 * Each condition is NULL when the academy's value is unknown. So `all` is NULL exactly when unknown
 * values are the only reason that the academy does not match.
 */
export function createNullableConditions(filters: SearchFilters) {
  const grade = filters.grade
    ? sql`(entry.grade_mask & ${createGradeMask([filters.grade])} <> 0)`
    : sql`TRUE`;
  const tuition = hasTuitionFilter(filters) ? matchTuition(filters) : sql`TRUE`;
  const capacity = filters.cap ? sql`(entry.capacity >= ${filters.cap})` : sql`TRUE`;
  return { grade, tuition, capacity, all: sql`(${grade} AND ${capacity} AND ${tuition})` };
}

/** Region, subject and name, which are never unknown. */
export function matchRequiredFilters(filters: SearchFilters): Sql {
  const area = getArea(filters);
  const isInArea =
    area.level === "country" ? sql`TRUE` : sql`${raw(`entry.${area.level}_key`)} = ${area.key}`;
  const hasName = parseNameQuery(filters.nameQuery)?.condition ?? sql`TRUE`;
  return sql`${isInArea} AND ${matchSubjects(sql`entry.subject_mask`, filters.subject)} AND ${hasName}`;
}

export function matchFilters(filters: SearchFilters): Sql {
  const { all } = createNullableConditions(filters);
  return sql`${matchRequiredFilters(filters)} AND COALESCE(${all}, ${filters.includeUnknown ?? false})`;
}

/** Lets a list in name order use an index of the few entries with a value. It excludes no match. */
export function matchKnownValue(filters: SearchFilters): Sql {
  if (filters.includeUnknown || filters.sigungu) return sql`TRUE`;
  if (hasTuitionFilter(filters)) return sql`entry.monthly_totals IS NOT NULL`;
  return filters.grade && !filters.sido ? sql`entry.grade_mask IS NOT NULL` : sql`TRUE`;
}

/** Lets a name search in a province or the country use the token index. It excludes no match. */
export function matchNameTokens(filters: SearchFilters): Sql {
  const tokens = parseNameQuery(filters.nameQuery)?.tokens ?? [];
  if (tokens.length === 0 || filters.sigungu || filters.dong) return sql`TRUE`;
  return sql`entry.name_tokens @> ${tokens}::text[]`;
}
