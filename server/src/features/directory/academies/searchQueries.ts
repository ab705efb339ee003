import sql, { type Sql } from "sql-template-tag";
import { hasRows, queryRow, type Database } from "../../../db/query.ts";
import { createStatementNamer } from "../../../db/statementName.ts";
import { COUNT_COLUMNS, selectCountGroups, type SearchCounts } from "./countQueries.ts";
import { selectAcademyCard } from "./queries.ts";
import type { AcademyCard } from "./schemas.ts";
import {
  createNullableConditions,
  matchNameTokens,
  matchRequiredFilters,
} from "./searchFilters.ts";
import type { SearchQuery } from "./searchSchemas.ts";
import {
  limitToPage,
  matchKeysAfter,
  selectIndexedSortKeys,
  selectSortValue,
  UNKNOWN_SORT_VALUE,
  type SortKey,
} from "./sortQueries.ts";

/**
 * Each combination of filters is a statement whose plan takes about 0.6 MB on every connection.
 * Searches have a limit of their own, so they cannot use up the names of other statements.
 */
const getSearchStatementName = createStatementNamer("search", 300);

interface SearchRow extends SearchCounts {
  cards: AcademyCard[];
  /** The key of the page's last card; null when no page follows. */
  nextSortKey: SortKey | null;
}

/** Selects one row: cards and nextSortKey. */
function selectPage(sortKeys: Sql, query: SearchQuery): Sql {
  const orderedKeys = sql`
    SELECT * FROM (${sortKeys}) AS sort_key ORDER BY sort_value, search_name, academy_id`;
  const card = selectAcademyCard(sql`match.academy_id`, query);
  return sql`
    SELECT
      COALESCE(json_agg(${card}) FILTER (WHERE row_number <= ${query.limit}), '[]') AS cards,
      CASE WHEN count(*) > ${query.limit} THEN
        json_agg(json_build_array(sort_value, search_name, academy_id))
          FILTER (WHERE row_number = ${query.limit}) -> 0
      END AS "nextSortKey"
    FROM (SELECT *, row_number() OVER () FROM ${limitToPage(orderedKeys, query)} AS page_key) AS match`;
}

/** Reads only the page, from an index in its order, and counts the matches separately. */
export function searchWithIndexes(db: Database, query: SearchQuery, cursor: SortKey) {
  return queryRow<SearchRow>(
    db,
    sql`
      SELECT * FROM (${selectPage(selectIndexedSortKeys(query, cursor), query)}) AS page,
        (SELECT ${COUNT_COLUMNS} FROM (${selectCountGroups(query)}) AS count_group) AS counts`,
    getSearchStatementName,
  );
}

function matchBuilding({ buildingLat, buildingLng }: SearchQuery): Sql {
  // The indexed operator ~= has a tolerance of several meters.
  return sql`entry.position ~= project_position(${buildingLat}, ${buildingLng})
    AND entry.lat = ${buildingLat} AND entry.lng = ${buildingLng}`;
}

/** Includes the edges, on which a cluster's outermost academies lie. */
function matchCluster({ clusterSouth, clusterWest, clusterNorth, clusterEast }: SearchQuery): Sql {
  return sql`entry.position <@ box(
    project_position(${clusterSouth}, ${clusterWest}), project_position(${clusterNorth}, ${clusterEast}))`;
}

function matchMarker(query: SearchQuery): Sql {
  if (query.precision === "dong") return sql`entry.position IS NULL`;
  if (query.buildingLat !== undefined) return matchBuilding(query);
  if (query.clusterSouth !== undefined) return matchCluster(query);
  return sql`TRUE`;
}

/** Answers any search by counting and sorting every entry of the region or the name's tokens. */
export function searchWithScan(db: Database, query: SearchQuery, cursor: SortKey) {
  const conditions = createNullableConditions(query);
  const sortKeys = sql`
    SELECT sort_value, search_name, academy_id FROM candidate
    WHERE COALESCE(has_grade AND has_tuition AND has_capacity, ${query.includeUnknown ?? false})
      AND ${matchKeysAfter(sql`sort_value`, cursor)}`;
  return queryRow<SearchRow>(
    db,
    sql`
      WITH candidate AS (
        SELECT COALESCE(${selectSortValue(query)}, ${UNKNOWN_SORT_VALUE}) AS sort_value,
          search_name, academy_id, ${conditions.grade} AS has_grade,
          ${conditions.tuition} AS has_tuition, ${conditions.capacity} AS has_capacity, 1 AS academy_count
        FROM search_entries AS entry
        WHERE ${matchRequiredFilters(query)} AND ${matchNameTokens(query)} AND ${matchMarker(query)}
          AND ${conditions.all} IS NOT FALSE
      )
      SELECT * FROM (${selectPage(sortKeys, query)}) AS page,
        (SELECT ${COUNT_COLUMNS} FROM candidate) AS counts`,
    getSearchStatementName,
  );
}

/**
 * Whether finding a page in the name index, at (all entries / matches) rows for each card, costs
 * less than sorting all matches. The two costs are equal at about 4 times the root of all entries.
 */
export async function areNameTokensFrequent(db: Database, tokens: string[]): Promise<boolean> {
  // A single letter has no token, so a scan for it would read every entry.
  if (tokens.length === 0) return true;

  return hasRows(
    db,
    sql`
      SELECT FROM name_token_counts
      WHERE token = ANY(${tokens})
        AND academy_count >= 4 * sqrt((SELECT sum(academy_count) FROM areas WHERE level = 'sido'))
      HAVING count(*) = ${new Set(tokens).size}`,
  );
}
