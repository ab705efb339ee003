// SQL conditions and expressions on the search_entries row `entry`, shared by the list and the map.
import sql, { join, raw, type Sql } from "sql-template-tag";
import { getArea } from "../regions/areaKeys.ts";
import { getPriceKey, type SubjectKey } from "../searchIndex/representativePrices.ts";
import type { PriceSelection, SearchFilters } from "./searchSchemas.ts";
import { parseSearchText } from "./searchText.ts";
import { matchWords } from "./textMatch.ts";

export function getSubjectKeys({ subject = [] }: PriceSelection): SubjectKey[] {
  return subject.length > 0 ? subject : ["any"];
}

export function matchTuitionRange(monthlyTotal: Sql, { min = 0, max }: PriceSelection): Sql {
  return sql`(${monthlyTotal} <@ ${`[${min},${max ?? ""}]`}::int8range)`;
}

function selectSubjectTotal(subject: SubjectKey, { grade }: PriceSelection): Sql {
  return sql`(entry.monthly_totals -> ${getPriceKey(subject, grade ?? "any")})::bigint`;
}

function hasTuitionRange({ min = 0, max }: PriceSelection): boolean {
  return min > 0 || max !== undefined;
}

/** The lowest monthly total of the selected subjects that is inside the tuition range. */
export function selectMonthlyTotal(selection: PriceSelection): Sql {
  const totals = getSubjectKeys(selection).map((subject) => {
    const total = selectSubjectTotal(subject, selection);
    if (!hasTuitionRange(selection)) return total;
    return sql`CASE WHEN ${matchTuitionRange(total, selection)} THEN ${total} END`;
  });
  return sql`LEAST(${join(totals)})`;
}

/** A subject that the academy does not teach is a mismatch, not an unknown price. */
function matchTuition(selection: PriceSelection): Sql {
  const conditions = getSubjectKeys(selection).map((subject) => {
    const isInRange = matchTuitionRange(selectSubjectTotal(subject, selection), selection);
    return subject === "any" ? isInRange : sql`(${subject} = ANY(entry.subjects) AND ${isInRange})`;
  });
  return sql`(${join(conditions, " OR ")})`;
}

function matchGradeBand(grade: string): Sql {
  return sql`CASE
    WHEN ${grade} = ANY(entry.grade_bands) THEN TRUE
    WHEN entry.has_unknown_grade_bands THEN NULL
    ELSE FALSE END`;
}

/**
 * Each condition is NULL when the academy's value is unknown. So `all` is NULL exactly when unknown
 * values are the only reason that the academy does not match.
 */
export function createNullableConditions(filters: SearchFilters) {
  const subject = filters.subject?.length ? sql`(entry.subjects && ${filters.subject})` : sql`TRUE`;
  const grade = filters.grade ? matchGradeBand(filters.grade) : sql`TRUE`;
  const tuition = hasTuitionRange(filters) ? matchTuition(filters) : sql`TRUE`;
  const capacity = filters.cap ? sql`(entry.capacity >= ${filters.cap})` : sql`TRUE`;
  const all = sql`(${subject} AND ${grade} AND ${capacity} AND ${tuition})`;
  return { subject, grade, tuition, capacity, all };
}

/** Region and text, which are never unknown. */
export function matchRequiredFilters(filters: SearchFilters): Sql {
  const area = getArea(filters);
  const isInArea =
    area.level === "country" ? sql`TRUE` : sql`${raw(`entry.${area.level}_key`)} = ${area.key}`;
  return sql`${isInArea} AND ${matchWords(parseSearchText(filters.searchText))}`;
}

export function matchFilters(filters: SearchFilters): Sql {
  const { all } = createNullableConditions(filters);
  return sql`${matchRequiredFilters(filters)} AND COALESCE(${all}, ${filters.includeUnknown ?? false})`;
}
