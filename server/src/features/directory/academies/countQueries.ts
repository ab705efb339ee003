// A count group is a row (has_grade, has_tuition, has_capacity, academy_count). A condition is
// NULL for an unknown value. Academies that fail a condition may be in no group.
import sql, { join, type Sql } from "sql-template-tag";
import { getArea, matchKeyPrefix } from "../regions/areaKeys.ts";
import { parseNameQuery } from "./nameSearch.ts";
import {
  createNullableConditions,
  getSubjectKeys,
  hasAreaCounts,
  hasTuitionFilter,
  matchGradeBandOrUnknown,
  matchNameTokens,
  matchRequiredFilters,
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

const IS_MATCH = sql`(has_grade AND has_tuition AND has_capacity)`;

/** The fields of SearchCounts, aggregated from count groups. */
export const COUNT_COLUMNS = sql`
  ${sumGroups(IS_MATCH)} AS "knownCount",
  ${sumGroups(sql`${IS_MATCH} IS NULL`)} AS "unknownCount",
  ${sumGroups(sql`has_grade IS NULL AND ${IS_MATCH} IS NULL`)} AS "unknownGradeCount",
  ${sumGroups(sql`has_tuition IS NULL AND ${IS_MATCH} IS NULL`)} AS "unknownTuitionCount",
  ${sumGroups(sql`has_capacity IS NULL AND ${IS_MATCH} IS NULL`)} AS "unknownCapacityCount"`;

/** The number of academies that the search lists, aggregated from count groups. */
export function sumMatches({ includeUnknown = false }: SearchFilters): Sql {
  return sumGroups(sql`COALESCE(${IS_MATCH}, ${includeUnknown})`);
}

const HAS_GRADE_BAND = sql`NULLIF(grade_band <> 'unknown', FALSE)`;

/** A bound value, or a column of the enclosing query. */
type AreaKey = Sql | string;

/** Applies the subject and grade filters. */
function selectAreaGroups(filters: SearchFilters, areaKey: AreaKey): Sql {
  return sql`
    SELECT ${HAS_GRADE_BAND} AS has_grade, TRUE AS has_tuition, TRUE AS has_capacity, academy_count
    FROM area_counts
    WHERE area_key = ${areaKey} AND ${matchGradeBandOrUnknown(filters)}
      AND ${matchSubjects(sql`subject_mask`, filters.subject)}`;
}

/** Applies the subject, grade and capacity filters. */
function selectCapacityGroups(filters: SearchFilters, areaKey: AreaKey): Sql {
  const { grade, capacity } = createNullableConditions(filters);
  return sql`
    SELECT ${grade} AS has_grade, TRUE AS has_tuition, ${capacity} AS has_capacity,
      sum(academy_count)::integer AS academy_count
    FROM (
      SELECT NULLIF(grade_mask, 0) AS grade_mask, NULLIF(capacity, 0) AS capacity, academy_count
      FROM capacity_counts
      WHERE area_key = ${areaKey} AND ${matchSubjects(sql`subject_mask`, filters.subject)}
    ) AS entry
    WHERE (${grade} AND ${capacity}) IS NOT FALSE
    GROUP BY has_grade, has_capacity`;
}

/** Applies the grade, tuition and capacity filters to each entry that meets `condition`. */
function selectEntryGroups(filters: SearchFilters, condition: Sql): Sql {
  const { grade, tuition, capacity } = createNullableConditions(filters);
  return sql`
    SELECT ${grade} AS has_grade, ${tuition} AS has_tuition, ${capacity} AS has_capacity,
      count(*)::integer AS academy_count
    FROM search_entries AS entry
    WHERE ${condition} AND (${grade} AND ${capacity}) IS NOT FALSE
    GROUP BY has_grade, has_tuition, has_capacity`;
}

/** Applies every filter but the name, to the academies that have a price. */
function selectPricedGroups(filters: SearchFilters, areaKey: AreaKey): Sql {
  const selectPricedEntries = (hasSeveralSubjects: Sql) =>
    selectEntryGroups(
      filters,
      sql`
        monthly_totals IS NOT NULL AND has_several_subjects(subject_mask) IN (${hasSeveralSubjects})
        AND ${matchKeyPrefix(sql`dong_key`, areaKey)}
        AND ${matchSubjects(sql`subject_mask`, filters.subject)}`,
    );
  // No table counts prices and capacities together: it would have a row for almost every academy.
  if (filters.cap) return selectPricedEntries(sql`TRUE, FALSE`);

  const subjectGroups = getSubjectKeys(filters).map(
    (subjectKey) => sql`
      SELECT ${HAS_GRADE_BAND} AS has_grade,
        ${matchTuitionRange(sql`monthly_total_krw`, filters)} AS has_tuition, TRUE AS has_capacity,
        academy_count
      FROM price_counts
      WHERE area_key = ${areaKey} AND subject = ${subjectKey} AND ${matchGradeBandOrUnknown(filters)}`,
  );
  if (subjectGroups.length === 1) return join(subjectGroups);

  // price_counts would count an academy with several subjects once for each.
  const groups = [
    ...subjectGroups.map((subjectGroup) => sql`${subjectGroup} AND NOT has_several_subjects`),
    selectPricedEntries(sql`TRUE`),
  ];
  return join(groups, " UNION ALL ");
}

/** Selects the count groups of the country, a province or a district, for a search without a name. */
export function selectStoredGroups(filters: SearchFilters, areaKey: AreaKey): Sql {
  const groupsAtAnyPrice = filters.cap
    ? selectCapacityGroups(filters, areaKey)
    : selectAreaGroups(filters, areaKey);
  if (!hasTuitionFilter(filters)) return groupsAtAnyPrice;

  // The academies with an unknown price are all academies minus those with a known one.
  return sql`
    WITH known_price AS (
      SELECT has_grade, has_tuition, has_capacity, sum(academy_count)::integer AS academy_count
      FROM (${selectPricedGroups(filters, areaKey)}) AS priced
      WHERE has_tuition IS NOT NULL
      GROUP BY has_grade, has_tuition, has_capacity
    )
    SELECT * FROM known_price
    UNION ALL SELECT has_grade, NULL, has_capacity, academy_count FROM (${groupsAtAnyPrice}) AS any_price
    UNION ALL SELECT has_grade, NULL, has_capacity, -academy_count FROM known_price`;
}

function hasOnlyNameFilter({ nameQuery, ...filters }: SearchFilters): boolean {
  return !filters.sido && !filters.subject && !filters.grade && hasAreaCounts(filters);
}

function selectNameTokenGroup(token: string): Sql {
  return sql`
    SELECT TRUE AS has_grade, TRUE AS has_tuition, TRUE AS has_capacity, academy_count
    FROM name_token_counts WHERE token = ${token}`;
}

/** Uses a stored count where one exists, because counting the matches costs more than the page. */
export function selectCountGroups(filters: SearchFilters): Sql {
  const area = getArea(filters);
  if (hasAreaCounts(filters)) return selectAreaGroups(filters, area.key);

  const nameSearch = parseNameQuery(filters.nameQuery);
  if (!nameSearch && area.level !== "dong") return selectStoredGroups(filters, area.key);
  if (nameSearch?.exactToken && hasOnlyNameFilter(filters)) {
    return selectNameTokenGroup(nameSearch.exactToken);
  }
  return selectEntryGroups(
    filters,
    sql`${matchRequiredFilters(filters)} AND ${matchNameTokens(filters)}`,
  );
}
