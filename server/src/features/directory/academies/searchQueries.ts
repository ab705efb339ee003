import sql, { join, type Sql } from "sql-template-tag";
import { queryUnpreparedRow, type Database } from "../../../db/query.ts";
import { matchBounds, matchRadius, selectDistanceM } from "./distance.ts";
import {
  createNullableConditions,
  matchFilters,
  matchRequiredFilters,
  selectMonthlyTotal,
} from "./searchFilters.ts";
import type { SearchFilters, SearchQuery, SearchResult } from "./searchSchemas.ts";
import { parseSearchText } from "./searchText.ts";
import { selectTextScore } from "./textMatch.ts";

/** Every list is in ascending order of this key, which is also its cursor. */
export type SortKey = [sortGroup: number, sortValue: number, plainName: string, academyId: string];

/** Exceeds every price and distance, so academies without one sort last, by their listing's score. */
const UNKNOWN_SORT_VALUE = sql`1e15::float8 - entry.listing_score`;

/** By relevance, the best text match comes first. Among equal matches, study halls come last. */
function selectSortGroup({ sort, searchText }: SearchQuery): Sql {
  if (sort !== "relevance") return sql`0`;
  return sql`entry.is_ranked_last::integer - 2 * ${selectTextScore(parseSearchText(searchText))}`;
}

/** NULL when the entry has no value, as no entry has a distance without an origin. */
function selectSortValue(query: SearchQuery): Sql {
  switch (query.sort) {
    case "relevance":
    case "distance":
      return selectDistanceM(sql`entry.position`, sql`entry.dong_key`, query);
    case "tuition":
      return selectMonthlyTotal(query);
    case "rating":
      return sql`-entry.rating_score`;
    case "name":
      return sql`0`;
  }
}

/** Limits the list to the academies of one map marker. */
function matchMarker(query: SearchQuery): Sql {
  const { buildingLat: lat, buildingLng: lng } = query;
  const { clusterSouth: south, clusterWest: west, clusterNorth: north, clusterEast: east } = query;
  if (query.precision === "dong") return sql`entry.position IS NULL`;
  if (lat !== undefined) {
    return matchBounds(sql`entry.position`, { south: lat, west: lng, north: lat, east: lng });
  }
  if (south !== undefined) return matchBounds(sql`entry.position`, { south, west, north, east });
  return sql`TRUE`;
}

/** An academy with no position of its own is as near as its dong's point. */
function matchNearby({ radiusM, lat, lng }: SearchQuery): Sql {
  if (radiusM === undefined) return sql`TRUE`;
  const nearbyDongKeys = sql`SELECT area_key FROM areas WHERE ${matchRadius(sql`position`, { lat, lng }, radiusM)}`;
  return sql`(${matchRadius(sql`entry.position`, { lat, lng }, radiusM)}
    OR entry.position IS NULL AND entry.dong_key = ANY(ARRAY(${nearbyDongKeys})))`;
}

function matchKeysAfter(cursor: SortKey | null): Sql {
  if (!cursor) return sql`TRUE`;
  return sql`(sort_group, sort_value, plain_name, academy_id) > (${join(cursor)})`;
}

interface Matches extends Pick<SearchResult, "totalCount" | "unknownCounts"> {
  /** Up to `limit + 1` keys after the cursor; the extra key shows that another page exists. */
  sortKeys: SortKey[];
}

/** A candidate matches every filter, or fails only those for which its value is unknown. */
export function findMatches(db: Database, query: SearchQuery, cursor: SortKey | null) {
  const conditions = createNullableConditions(query);
  const isMatch = sql`(has_subject AND has_grade AND has_tuition AND has_capacity)`;
  const isListed = query.includeUnknown ? sql`TRUE` : isMatch;
  return queryUnpreparedRow<Matches>(
    db,
    sql`
      WITH candidate AS (
        SELECT ${selectSortGroup(query)} AS sort_group,
          COALESCE(${selectSortValue(query)}, ${UNKNOWN_SORT_VALUE}) AS sort_value,
          entry.plain_name, entry.academy_id,
          ${conditions.subject} AS has_subject, ${conditions.grade} AS has_grade,
          ${conditions.tuition} AS has_tuition, ${conditions.capacity} AS has_capacity
        FROM search_entries AS entry
        WHERE ${matchRequiredFilters(query)} AND ${matchMarker(query)} AND ${matchNearby(query)}
          AND ${conditions.all} IS NOT FALSE
      ), page AS (
        SELECT sort_group, sort_value, plain_name, academy_id FROM candidate
        WHERE ${isListed} AND ${matchKeysAfter(cursor)}
        ORDER BY sort_group, sort_value, plain_name, academy_id LIMIT ${query.limit + 1}
      )
      SELECT
        to_json(ARRAY(SELECT json_build_array(sort_group, sort_value, plain_name, academy_id) FROM page))
          AS "sortKeys",
        count(*) FILTER (WHERE ${isListed}) AS "totalCount",
        json_build_object(
          'total', count(*) FILTER (WHERE ${isMatch} IS NULL),
          'subject', count(*) FILTER (WHERE has_subject IS NULL),
          'grade', count(*) FILTER (WHERE has_grade IS NULL),
          'tuition', count(*) FILTER (WHERE has_tuition IS NULL),
          'capacity', count(*) FILTER (WHERE has_capacity IS NULL)
        ) AS "unknownCounts"
      FROM candidate`,
  );
}

export async function countMatches(db: Database, filters: SearchFilters): Promise<number> {
  const { count } = await queryUnpreparedRow<{ count: number }>(
    db,
    sql`SELECT count(*) FROM search_entries AS entry WHERE ${matchFilters(filters)}`,
  );
  return count;
}
