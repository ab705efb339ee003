// Every list is ordered by (sort_value, search_name, academy_id), which is also its cursor.
import sql, { empty, type Sql } from "sql-template-tag";
import { getArea, matchDongKeyRange, matchKeyPrefix, type Area } from "../regions/areaKeys.ts";
import { selectProjectedDistance } from "./distance.ts";
import {
  getGradeBandKeys,
  getSubjectKeys,
  getTuitionRange,
  hasTuitionFilter,
  matchFilters,
  matchKnownValue,
  selectMonthlyTotal,
} from "./searchFilters.ts";
import type { SearchQuery } from "./searchSchemas.ts";

export type SortKey = [sortValue: number, searchName: string, academyId: string];

/** Exceeds every price and distance, so that academies without one sort last. */
export const UNKNOWN_SORT_VALUE = 1e15;

export const FIRST_SORT_KEY: SortKey = [
  -UNKNOWN_SORT_VALUE,
  "",
  "00000000-0000-0000-0000-000000000000",
];

export function matchKeysAfter(sortValue: Sql, [value, name, academyId]: SortKey): Sql {
  return sql`(${sortValue}, search_name, academy_id) > (${value}, ${name}, ${academyId})`;
}

/**
 * PostgreSQL estimates a bound LIMIT as a tenth of all rows. The constant LIMIT of the largest page
 * makes it choose an index in the sort order.
 */
export function limitToPage(orderedRows: Sql, query: SearchQuery): Sql {
  return sql`(SELECT * FROM (${orderedRows} LIMIT 101) AS largest_page LIMIT ${query.limit + 1})`;
}

/** The sort value of the search_entries row `entry`; NULL when it has none. */
export function selectSortValue(query: SearchQuery): Sql {
  switch (query.sort) {
    case "name":
      return sql`NULL::float8`;
    case "tuition":
      return sql`${selectMonthlyTotal(query)}::float8`;
    case "rating":
      return sql`entry.rating_rank`;
    case "distance": {
      const dongPosition = sql`SELECT position FROM areas WHERE area_key = entry.dong_key AND name <> ''`;
      return selectProjectedDistance(sql`COALESCE(entry.position, (${dongPosition}))`, query);
    }
  }
}

function selectKeysByName(query: SearchQuery, cursor: SortKey): Sql {
  const [, name, academyId] = cursor[0] === UNKNOWN_SORT_VALUE ? cursor : FIRST_SORT_KEY;
  return limitToPage(
    sql`
      SELECT ${UNKNOWN_SORT_VALUE}::float8 AS sort_value, search_name, academy_id
      FROM search_entries AS entry
      WHERE ${matchFilters(query)} AND ${matchKnownValue(query)}
        AND num_nulls(${selectSortValue(query)}) <> 0
        AND (search_name, academy_id) > (${name}, ${academyId})
      ORDER BY search_name, academy_id`,
    query,
  );
}

function selectKeysByRating(query: SearchQuery, cursor: SortKey): Sql {
  return limitToPage(
    sql`
      SELECT rating_rank AS sort_value, search_name, academy_id FROM search_entries AS entry
      WHERE ${matchFilters(query)} AND rating_rank IS NOT NULL
        AND ${matchKeysAfter(sql`rating_rank`, cursor)}
      ORDER BY rating_rank, search_name, academy_id`,
    query,
  );
}

/**
 * A district's prices are few enough to sort, and OFFSET 0 makes the planner select them first. A
 * wider area's come from the country's index order. A closed academy's NULL dong_key matches neither.
 */
function selectPriceKeys({ level, key }: Area): Sql {
  const prices = sql`
    SELECT monthly_total_krw AS sort_value, search_name, academy_id FROM academy_prices
    WHERE subject = subject_key AND grade_band = grade_band_key`;
  return level === "country" || level === "sido"
    ? sql`${prices} AND starts_with(dong_key, ${key})`
    : sql`${prices} AND ${matchKeyPrefix(sql`dong_key`, key)} OFFSET 0`;
}

/** Reads a page for each selected subject; an academy appears under its cheapest one in the range. */
function selectKeysByTuition(query: SearchQuery, [value, name, academyId]: SortKey): Sql {
  const subjectKeys = getSubjectKeys(query);
  const { min, max } = getTuitionRange(query);
  const isCheapestSubject = sql`
    subject_key = (
      SELECT subject FROM academy_prices
      WHERE academy_id = price.academy_id AND subject = ANY(${subjectKeys}) AND grade_band = grade_band_key
      ORDER BY monthly_total_krw < ${min}, monthly_total_krw, subject LIMIT 1
    )`;
  // academy_prices lacks the columns of the capacity and name filters.
  const hasMatchingEntry = sql`
    (SELECT ${matchFilters(query)} FROM search_entries AS entry WHERE academy_id = price.academy_id)`;
  const prices = sql`
    SELECT * FROM (
      SELECT * FROM (${selectPriceKeys(getArea(query))}) AS area_price
      WHERE sort_value BETWEEN ${min} AND ${max}
        AND ${matchKeysAfter(sql`sort_value`, [Math.floor(value), name, academyId])}
      ORDER BY sort_value, search_name, academy_id
    ) AS price
    WHERE ${subjectKeys.length > 1 ? isCheapestSubject : sql`TRUE`}
      AND ${query.cap || query.nameQuery ? hasMatchingEntry : sql`TRUE`}`;
  return sql`
    SELECT price.*
    FROM unnest(${subjectKeys}::text[]) AS subject_key,
      unnest(${getGradeBandKeys(query)}::text[]) AS grade_band_key,
      LATERAL ${limitToPage(prices, query)} AS price`;
}

/** Reads a page of the academies with a position of their own, and a page from the nearest dongs. */
function selectKeysByDistance(query: SearchQuery, cursor: SortKey): Sql {
  const entryDistance = selectProjectedDistance(sql`entry.position`, query);
  const dongDistance = selectProjectedDistance(sql`dong.position`, query);
  const isMatchInAnyArea = matchFilters({ ...query, sido: undefined });
  // The country's dongs come in order from their index. An area's are sorted before the join.
  const areaDongsInOrder = sql`AND ${matchKeyPrefix(sql`area_key`, getArea(query).key)} ORDER BY distance`;
  const nearestDongs = sql`
    SELECT area_key, ${dongDistance} AS distance FROM areas AS dong
    WHERE level = 'dong' AND name <> '' AND ${dongDistance} >= ${cursor[0]}
      ${query.sido ? areaDongsInOrder : empty}`;
  const dongEntries = sql`
    SELECT search_name, academy_id FROM search_entries AS entry
    WHERE entry.dong_key = dong.area_key AND entry.position IS NULL
      AND ${isMatchInAnyArea}
      AND ${matchKeysAfter(sql`dong.distance`, cursor)}
    ORDER BY search_name, academy_id`;
  return sql`
    (
      SELECT ${entryDistance} AS sort_value, search_name, academy_id FROM search_entries AS entry
      WHERE ${isMatchInAnyArea} AND entry.position IS NOT NULL
        AND ${query.sido ? matchDongKeyRange(getArea(query).key) : sql`TRUE`}
        AND ${matchKeysAfter(entryDistance, cursor)}
      ORDER BY sort_value FETCH FIRST ${query.limit + 1} ROWS WITH TIES
    ) UNION ALL (
      SELECT dong.distance AS sort_value, entry.*
      FROM (${nearestDongs}) AS dong, LATERAL ${limitToPage(dongEntries, query)} AS entry
      ORDER BY sort_value FETCH FIRST ${query.limit + 1} ROWS WITH TIES
    )`;
}

const KEY_SELECTORS = {
  tuition: selectKeysByTuition,
  rating: selectKeysByRating,
  distance: selectKeysByDistance,
};

/**
 * Selects an unordered superset of the page after `cursor` from indexes in the sort order, so the
 * cost depends on neither the number of matches nor the page number.
 */
export function selectIndexedSortKeys(query: SearchQuery, cursor: SortKey): Sql {
  const keysWithoutValue = selectKeysByName(query, cursor);
  if (query.sort === "name" || cursor[0] === UNKNOWN_SORT_VALUE) return keysWithoutValue;

  const keysWithValue = KEY_SELECTORS[query.sort](query, cursor);
  const isEveryMatchPriced = hasTuitionFilter(query) && !query.includeUnknown;
  if (query.sort === "tuition" && isEveryMatchPriced) return keysWithValue;
  return sql`
    WITH key_with_value AS (${keysWithValue})
    SELECT * FROM key_with_value
    UNION ALL
    SELECT * FROM ${keysWithoutValue} AS key_without_value
    WHERE (SELECT count(*) FROM key_with_value) <= ${query.limit}`;
}
